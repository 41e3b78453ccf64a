import { once } from 'node:events';
import { request } from 'node:http';
import { text as readAll } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import { call, clientOf, moment, signIn } from './support/client';
import { createDatabase, ENGINES } from './support/databases';
import { tempFolder } from './support/folders';
import { spawnServer } from './support/serverProcess';

function start(env, args = []) {
  const server = spawnServer(env, args);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

describe.each(ENGINES)('a server process on %s', (engine) => {
  async function lastingDatabase() {
    if (engine === 'PGlite') return { DATA_DIR: tempFolder() };
    const { env, drop } = await createDatabase(engine);
    onTestFinished(drop);
    return env;
  }

  test('killed mid-push, it keeps all that it accepted and no half of a push', { timeout: 180_000 }, async () => {
    const env = await lastingDatabase();
    let server = start(env);
    const { token } = await signIn(await server.url);
    const batches = [];

    for (const killAfterMs of [15, 40, 90]) {
      const client = clientOf(await server.url, token);
      const pushNext = async () => {
        const batch = { records: Array.from({ length: 1000 }, () => moment()), accepted: false };
        batches.push(batch);
        batch.accepted = (await client.push(batch.records)).accepted.length === 1000;
      };
      await pushNext();
      const pushing = (async () => {
        for (;;) await pushNext();
      })().catch(() => {});
      await sleep(killAfterMs);
      await server.stop('SIGKILL');
      await pushing;
      server = start(env);
    }

    const client = clientOf(await server.url, token);
    const kept = new Set((await client.pullAll()).map(({ id }) => id));
    for (const { records, accepted } of batches) {
      expect(accepted ? [1000] : [0, 1000]).toContain(records.filter(({ id }) => kept.has(id)).length);
      await client.push(records);
    }
    expect(await client.pullAll()).toHaveLength(batches.length * 1000);
  });

  test('told to stop, it finishes the push under way, and has logged no text or token', async () => {
    const server = start({ ...(await lastingDatabase()), LOG_LEVEL: 'info' });
    const url = await server.url;
    const client = await signIn(url);
    await client.push([moment({ text: 'a secret' }), moment({ kind: 'a secret' })]);
    await client.send('POST', '/sync/push', '{"records": a secret');
    await client.send('GET', `/secret?secret=${client.token}`);
    await call(url, 'POST', '/auth/google', { body: { idToken: 'a secret' } });

    const upload = request(`${url}/sync/push`, {
      method: 'POST',
      headers: { authorization: `Bearer ${client.token}`, 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(upload, 'continue');
    const exit = server.stop('SIGTERM');
    await sleep(200);
    upload.end(JSON.stringify({ records: [moment({ id: 'last' })] }));
    const [response] = await once(upload, 'response');
    expect(JSON.parse(await readAll(response)).accepted).toEqual(['last']);
    expect(response.headers.connection).toBe('close');
    expect(await exit).toBe(0);

    expect(server.output()).toContain('/sync/push');
    expect(server.output()).not.toContain('secret');
    expect(server.output()).not.toContain(client.token);
  });
});

test('a second process on one PGlite folder is refused, and the first carries on', async () => {
  const env = { DATA_DIR: tempFolder() };
  const url = await start(env).url;
  await expect(start(env).url).rejects.toThrow('Exit code 1: DATA_DIR is in use by another server');
  expect((await call(url, 'GET', '/health')).status).toBe(200);
});

test('a bad setting gets one line, and --help lists the settings', async () => {
  await expect(start({ PORT: 'eighty' }).url).rejects.toThrow(/^Exit code 1: PORT must be a whole number.*\n$/);
  await expect(start({}, ['--help']).url).rejects.toThrow(/^Exit code 0: .*DATA_DIR +Folder/s);
});
