import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@growth-journal/contract';
import { deleteMoment } from '@growth-journal/journal';
import { readSettings, startServer } from '@growth-journal/server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { newPhone, syncInTurn, twoPhones } from './support/twoPhones';

describe("the server's folder is restored from yesterday's backup", () => {
  const root = mkdtempSync(join(tmpdir(), 'restore-'));
  const [data, backup] = [join(root, 'data'), join(root, 'backup')];
  const server = { url: '', time: Date.now() };
  let running;

  async function whileStopped(work = () => {}) {
    await running?.close();
    work();
    running = await startServer(readSettings({ PORT: '0', DATA_DIR: data }), { now: () => server.time });
    server.url = running.url;
  }
  const copy = (from, to) => () => (
    rmSync(to, { recursive: true, force: true }),
    cpSync(from, to, { recursive: true })
  );

  beforeAll(() => whileStopped());
  afterAll(() => running.close().then(() => rmSync(root, { recursive: true })));

  test("today's moments and deletes come back from the device, though another has pushed since", async () => {
    const { a, b, moment } = await twoPhones(server);
    await whileStopped(copy(data, backup));
    server.time += DAY_MS;
    await a.capture('today', moment.dimensionId);
    await deleteMoment(a.journal, moment.id);
    await a.sync();
    await whileStopped(copy(backup, data));

    server.time += 1000;
    await b.capture('after the restore', moment.dimensionId);
    await b.sync();
    const pushed = [];
    a.network = (send, { body }) => (pushed.push(...(body ? JSON.parse(body).records : [])), send());
    await syncInTurn(a, b);
    expect(pushed.map(({ text }) => text)).toEqual(['today', 'first']);
    expect(await b.texts()).toEqual(['after the restore', 'today']);
    expect(await a.records()).toEqual(await b.records());
  });

  test('an account newer than the backup is not taken for deleted, and comes back after signing in', async () => {
    await whileStopped(copy(data, backup));
    const { a } = await twoPhones(server);
    await whileStopped(copy(backup, data));
    await a.replicator.sync();
    expect(a.signedOutBecause).toBe('unauthorised');

    await a.signIn();
    const fresh = await newPhone(server, a.account);
    await syncInTurn(a, fresh);
    expect(await fresh.texts()).toEqual(['first']);
  });
});
