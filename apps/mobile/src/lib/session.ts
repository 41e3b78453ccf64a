import { sessionSchema, STAND_IN_TOKEN, type ServerInfo, type Session } from '@growth-journal/contract';
import { createRemote, type Remote } from '@growth-journal/remote';
import { resetEndoStores, useSession } from '@/stores';
import { openAccount } from './account';
import { eraseJournal } from './database';
import { askGoogle } from './googleSignIn';
import { readServerAddress, saveServerAddress } from './preferences';
import { queryClient } from './queryClient';
import { forgetOfferedFile } from './saveFile';
import { secrets } from './secrets';
import { becomeSoleWindow } from './soleWindow';

const SESSION = 'session';
export const EXPORT_FILE = 'growth-journal.json';

let session: Session | null = null;

async function remember(next: Session | null): Promise<void> {
  session = next;
  await (next ? secrets.write(SESSION, JSON.stringify(next)) : secrets.remove(SESSION));
}

/** A connection carries only the session that it was made for, so work left over from one account cannot reach another. */
function connect(baseUrl: string, userId?: string): Remote {
  return createRemote({
    baseUrl,
    fetch: (url, init) => fetch(url, init),
    token: () => (session && session.user.id === userId ? session.token : null),
    onTokenRenewed: (token) => void remember(session && { ...session, token }),
    onSignedOut: (code) =>
      void (code === 'account_deleted'
        ? leave('erase', 'This account was deleted, so its journal has been cleared from this device.')
        : leave('keep', 'Your session ended. Sign in again; nothing you wrote is lost.')),
  });
}

async function enter(): Promise<void> {
  const address = await readServerAddress();
  const remote = connect(address, session?.user.id);
  if (!session) return useSession.setState({ phase: 'signedOut', address, remote });
  useSession.setState({
    phase: 'signedIn',
    address,
    remote,
    notice: null,
    account: await openAccount(session.user, remote),
  });
}

async function leave(journal: 'keep' | 'erase', notice: string | null): Promise<void> {
  const { account } = useSession.getState();
  if (!account) return;
  useSession.setState({ phase: 'opening', account: null, notice });
  resetEndoStores();
  forgetOfferedFile(EXPORT_FILE);
  try {
    await account.close();
    if (journal === 'erase') await eraseJournal(account.user.id);
  } catch {
    useSession.setState({ notice: 'You are signed out, but this device could not clear its copy of your journal.' });
  }
  await remember(null);
  queryClient.clear();
  await enter();
}

async function readStoredSession(): Promise<Session | null> {
  return sessionSchema.safeParse(JSON.parse((await secrets.read(SESSION)) ?? 'null')).data ?? null;
}

const waitForOtherTabs = (): Promise<void> => becomeSoleWindow(() => useSession.setState({ phase: 'otherTab' }));

/** Opens the stored session, if there is one. It needs no connection. */
export async function resumeSession(): Promise<void> {
  // Recovering from a rendering error mounts the app again, with the account still open.
  if (useSession.getState().account) return;
  if (await readStoredSession()) await waitForOtherTabs();
  // Read again: the tab that we waited for may have signed out.
  session = await readStoredSession();
  await enter();
}

export async function chooseServer(address: string): Promise<void> {
  await saveServerAddress(address);
  await enter();
  await queryClient.resetQueries();
}

export async function signIn(remote: Remote, { google }: ServerInfo): Promise<void> {
  const request = google ? await askGoogle(google) : { idToken: STAND_IN_TOKEN };
  if (!request) return;
  const signedIn = await remote.signIn(request);
  await waitForOtherTabs();
  await remember(signedIn);
  await enter();
}

/** Clears this device's copy. Offline, the server's session is left to expire. */
export async function signOut(remote: Remote): Promise<void> {
  // Not awaited: while it hung, the person could write something that leaving would then erase.
  remote.signOut().catch(() => undefined);
  await leave('erase', null);
}

/** The server goes first: if it refuses, nothing here is cleared. */
export async function deleteAccount(remote: Remote): Promise<void> {
  await remote.deleteAccount();
  await leave('erase', 'Your account and all its data have been deleted.');
}
