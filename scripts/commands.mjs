import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { delimiter } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

// On Windows, npm's commands are batch files that only a shell can start.
const shell = process.platform === 'win32';

/** Runs a command to its end, passing signals on. If it fails, so does this process. */
export async function run(command, args, options = {}) {
  const child = spawn(command, args, { cwd: ROOT, stdio: 'inherit', shell, ...options });
  const signals = ['SIGINT', 'SIGTERM'];
  const pass = (signal) => child.kill(signal);
  for (const signal of signals) process.on(signal, pass);
  const [code] = await once(child, 'exit');
  for (const signal of signals) process.off(signal, pass);
  if (code !== 0) process.exit(code ?? 1);
}

/** For set-up, whose chatter must not mix with a command's results on standard output. */
export const ASIDE = { stdio: ['ignore', 2, 2] };

export function isInstalled(command) {
  return spawnSync(command, ['--version'], { stdio: 'ignore', shell }).status === 0;
}

export function putFirstOnPath(folder) {
  process.env.PATH = `${folder}${delimiter}${process.env.PATH}`;
}
