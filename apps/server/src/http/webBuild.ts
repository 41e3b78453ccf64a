import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { StartError } from '../StartError';
import { ApiError } from './ApiError';

/** Expo puts a hash of a file's content in its name. */
const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

/** Serves the browser build, if there is one, and answers whatever no route matched. */
export async function serveWebBuild(app: FastifyInstance, folder: string | undefined): Promise<void> {
  if (folder !== undefined) {
    if (!existsSync(join(folder, 'index.html'))) throw new StartError(`WEB_DIR has no index.html: ${folder}`);
    await app.register(files, {
      root: resolve(folder),
      // Assets from packages are exported under assets/**/.pnpm/.
      dotfiles: 'allow',
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (folder !== undefined && wantsPage) return reply.sendFile('index.html');
    throw new ApiError('not_found', 'There is nothing at this address.');
  });
}
