// Generates the iOS and Android projects from a copy of the app's config, and checks what they ask for.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ASIDE, ROOT, run } from './commands.mjs';

const APP = join(ROOT, 'apps/mobile');
const copy = mkdtempSync(join(tmpdir(), 'growth-journal-prebuild-'));
process.on('exit', () => rmSync(copy, { recursive: true }));

for (const name of ['app.json', 'package.json', 'assets'])
  cpSync(join(APP, name), join(copy, name), { recursive: true });
symlinkSync(join(APP, 'node_modules'), join(copy, 'node_modules'), 'junction');
await run(join(APP, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], { ...ASIDE, cwd: copy });

const read = (file) => readFileSync(join(copy, file), 'utf8');
const namesIn = (text, pattern) => new Set([...text.matchAll(pattern)].map(([, name]) => name));

// Gradle merges the libraries' manifests into the app's, less what the app removes.
const manifests = Object.keys(JSON.parse(read('package.json')).dependencies)
  .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter((file) => existsSync(join(copy, file)))
  .concat('android/app/src/main/AndroidManifest.xml')
  .map(read)
  .join();
const asked = namesIn(manifests, /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g);
const removed = namesIn(manifests, /\.(\w+)" tools:node="remove"/g);
const permissions = {
  android: [...asked.difference(removed)].sort(),
  ios: [...namesIn(read('ios/GrowthJournal/Info.plist'), /<key>(\w+UsageDescription)</g)],
};
assert.deepEqual(permissions, { android: ['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'], ios: [] });
console.log('The bundles are in apps/mobile/dist-phone. Permissions:', permissions);
