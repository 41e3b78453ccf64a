import { DAY_MS } from '@growth-journal/contract';
import { syncSummary } from '@growth-journal/journal';
import { describe, expect, test } from 'vitest';
import { clientOf } from '../../../apps/server/test/support/client';
import { ENGINES } from '../../../apps/server/test/support/databases';
import { useServer } from '../../../apps/server/test/support/testServer';
import { newPhone, syncInTurn, twoPhones } from './support/twoPhones';

describe.each(ENGINES)('accounts on %s', (engine) => {
  const server = useServer(engine);
  const onServer = (phone) => clientOf(server.url, phone.token).pullAll();

  test('A deletes the account: B uploads nothing back, even after signing in again', async () => {
    const { a, b, moment } = await twoPhones(server);
    await b.capture('unsent', moment.dimensionId);
    await a.remote.deleteAccount();
    await a.signIn();
    await expect(b.sync()).rejects.toThrow('This account has been deleted.');
    expect(b.signedOutBecause).toBe('account_deleted');

    const formerId = b.userId;
    await b.signIn();
    await syncInTurn(b, a);
    expect(b.userId).not.toBe(formerId);
    expect(await onServer(b)).toEqual([]);
  });

  test('a second account on the same phone sees nothing of the first, whose unsent work waits for it', async () => {
    const { a, b, moment } = await twoPhones(server);
    await b.capture('unsent', moment.dimensionId);
    await b.remote.signOut();
    await b.signIn('someone else');
    await b.sync();
    expect(await b.records()).toEqual({});
    expect(await onServer(b)).toEqual([]);

    await b.signIn(a.account);
    await syncInTurn(b, a);
    expect(await a.texts()).toEqual(['first', 'unsent']);
  });

  test('a phone in use stays signed in; an idle one is signed out and keeps its work', async () => {
    const { a, b, moment } = await twoPhones(server);
    await b.capture('unsent', moment.dimensionId);
    for (let month = 0; month < 3; month += 1) {
      server.time += 30 * DAY_MS;
      await a.sync();
    }
    await expect(b.sync()).rejects.toThrow('sign in again');
    expect(b.signedOutBecause).toBe('unauthorised');
    await b.signIn();
    await syncInTurn(b, a);
    expect(await a.texts()).toEqual(['first', 'unsent']);
  });

  test('a reinstall gets the whole journal', async () => {
    const { a } = await twoPhones(server);
    const fresh = await newPhone(server, a.account);
    expect((await syncSummary(fresh.journal)).lastSyncedAt).toBeNull();
    await fresh.sync();
    expect(await fresh.records()).toEqual(await a.records());
  });
});
