// Builds the installable command, with its libraries inside it. package.json's `files` adds the rest of what it serves.
import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

const SERVER = 'apps/server';
// As deep as src/db, so that the server finds its migrations by the same relative path.
const outdir = join(SERVER, 'dist/command');

rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints: { main: join(SERVER, 'src/main.ts'), 'growth-journal': 'scripts/growth-journal.mjs' },
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  nodePaths: [join(SERVER, 'node_modules')],
  // Fastify and pg are CommonJS, and ask for Node's own modules through `require`.
  banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
});

// PGlite loads these from beside its own code.
for (const name of ['pglite.wasm', 'pglite.data', 'initdb.wasm']) {
  copyFileSync(join(SERVER, 'node_modules/@electric-sql/pglite/dist', name), join(outdir, name));
}
