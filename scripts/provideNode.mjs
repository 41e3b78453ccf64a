import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ASIDE, isInstalled, putFirstOnPath, run } from './commands.mjs';

const [major, minor] = process.versions.node.split('.').map(Number);

/** Expo, the Gemini SDK, Vitest and the server's lock on its data need Node 22.13 or later. */
export const nodeIsRecent = major > 22 || (major === 22 && minor >= 13);

/** Puts a recent Node first on the path: this one, or else one kept in `folder`. */
export async function provideNode(folder) {
  if (nodeIsRecent) return putFirstOnPath(dirname(process.execPath));
  if (!existsSync(join(folder, 'bin', 'node'))) {
    if (!isInstalled('micromamba')) {
      console.error(
        `Install Node 24 from nodejs.org: this is Node ${process.versions.node}, and 22.13 or later is needed.`,
      );
      process.exit(1);
    }
    console.error(`Node ${process.versions.node} is too old; getting Node 24 into ${folder}`);
    await run(
      'micromamba',
      ['create', '--yes', '--quiet', '--prefix', folder, '--channel', 'conda-forge', 'nodejs=24'],
      ASIDE,
    );
  }
  putFirstOnPath(join(folder, 'bin'));
}
