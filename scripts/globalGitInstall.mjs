import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './commands.mjs';

/**
 * `npm install --global <git URL>` links its temporary clone where the package belongs, unpacks through that link
 * and then deletes the clone, which leaves no command. An empty folder in the link's place gets the files.
 */
export function unlinkTemporaryClone() {
  const { npm_config_global_prefix: prefix, npm_package_name: name, _PACOTE_NO_PREPARE_: stillLinking } = process.env;
  if (stillLinking || !/_cacache.tmp.git-clone/.test(ROOT)) return;
  const installed = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
  if (!existsSync(installed) || realpathSync(installed) !== realpathSync(ROOT)) return;
  unlinkSync(installed);
  mkdirSync(installed);
}
