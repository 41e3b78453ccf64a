#!/usr/bin/env node
// The installed command. bundle.mjs puts it beside the bundled server, and the paths below start from there.
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { run } from './commands.mjs';
import { nodeIsRecent, provideNode } from './provideNode.mjs';

const server = new URL('main.mjs', import.meta.url);
process.env.WEB_DIR ||= fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

if (nodeIsRecent) {
  await import(server.href);
} else {
  await provideNode(join(envPaths('growth-journal', { suffix: '' }).cache, 'node'));
  await run('node', [fileURLToPath(server), ...process.argv.slice(2)], { cwd: process.cwd() });
}
