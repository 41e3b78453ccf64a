import { STAND_IN_TOKEN } from '@growth-journal/contract';
import { createRemote, type Remote, type RemoteOptions } from '@growth-journal/remote';

/** A client of the server at `baseUrl`, signed in through the stand-in as `name`. */
export async function signedInRemote(
  baseUrl: string,
  name: string,
  send: RemoteOptions['fetch'] = fetch,
): Promise<Remote> {
  let token: string | null = null;
  const remote = createRemote({
    baseUrl,
    fetch: send,
    token: () => token,
    onTokenRenewed: () => {},
    onSignedOut: () => {},
  });
  ({ token } = await remote.signIn({ idToken: `${STAND_IN_TOKEN}:${name}` }));
  return remote;
}
