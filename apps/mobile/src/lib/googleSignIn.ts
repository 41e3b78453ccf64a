import type { ServerInfo, SignInRequest } from '@growth-journal/contract';
import { RuleError } from '@growth-journal/journal';
import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt, ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

type Google = NonNullable<ServerInfo['google']>;

const refused = (): RuleError => new RuleError('Google did not complete the sign-in. Try again.');

/** Runs Google's sign-in. Null if the person backs out. */
export async function askGoogle({ clientIds, ...endpoints }: Google): Promise<SignInRequest | null> {
  const clientId = clientIds[Platform.OS as keyof Google['clientIds']];
  if (!clientId) throw new RuleError(`This server has no Google client id for ${Platform.OS}.`);

  // Google exchanges a browser's code only against a client secret, so the browser asks for the ID token itself.
  const inBrowser = Platform.OS === 'web';
  const redirectUri = inBrowser ? `${location.origin}/oauthredirect` : `${applicationId}:/oauthredirect`;
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    responseType: inBrowser ? ResponseType.IdToken : ResponseType.Code,
    usePKCE: !inBrowser,
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });

  try {
    const result = await request.promptAsync(endpoints);
    if (result.type !== 'success' && result.type !== 'error') return null;
    if (result.error?.code === 'access_denied') return null;
    const { code, id_token: givenToken } = result.type === 'success' ? result.params : {};
    const extraParams = { code_verifier: request.codeVerifier ?? '' };
    const idToken = code
      ? (await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, endpoints)).idToken
      : givenToken;
    if (idToken) return { idToken, nonce };
  } catch {
    throw refused();
  }
  throw refused();
}
