import { createHash } from 'node:crypto';
import { UnsecuredJWT } from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { call } from './support/client';
import { useServer } from './support/testServer';

describe('Google sign-in, against a mock provider', () => {
  const provider = new OAuth2Server();
  let address = '';
  beforeAll(async () => {
    await provider.issuer.keys.generate('RS256');
    await provider.start(0, '127.0.0.1');
    address = `http://127.0.0.1:${provider.address().port}`;
    provider.issuer.url = 'https://accounts.google.com';
  });
  afterAll(() => provider.stop());

  const server = useServer('PGlite', () => ({
    GOOGLE_WEB_CLIENT_ID: 'web-client',
    GOOGLE_IOS_CLIENT_ID: 'ios-client',
    GOOGLE_AUTHORIZATION_URL: `${address}/authorize`,
    GOOGLE_TOKEN_URL: `${address}/token`,
    GOOGLE_KEYS_URL: `${address}/jwks`,
  }));
  beforeEach(() => void (server.time = Date.now() + 1000));

  const person = { sub: '1001', email: 'ines@example.com', email_verified: true, name: 'Inês Carvalho' };
  const tokenWith = (claims = {}, issuer = provider.issuer) =>
    issuer.buildToken({
      scopesOrTransform: (_header, payload) =>
        Object.assign(payload, { ...person, iss: provider.issuer.url, aud: 'web-client', nonce: 'once', ...claims }),
    });
  const signIn = (idToken, nonce = 'once') => call(server.url, 'POST', '/auth/google', { body: { idToken, nonce } });

  test("a phone's code with PKCE, sent where /config says, ends in a session", async () => {
    const { signIn: mode, google } = (await call(server.url, 'GET', '/config')).body;
    expect([mode, google.clientIds]).toEqual(['google', { web: 'web-client', ios: 'ios-client' }]);
    provider.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, person));

    const verifier = 'v'.repeat(43);
    const app = { client_id: google.clientIds.ios, redirect_uri: 'app.growthjournal:/oauthredirect' };
    const query = new URLSearchParams({
      ...app,
      response_type: 'code',
      nonce: 'once',
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      code_challenge_method: 'S256',
    });
    const redirect = await fetch(`${google.authorizationEndpoint}?${query}`, { redirect: 'manual' });
    const code = new URL(redirect.headers.get('location')).searchParams.get('code');
    const body = new URLSearchParams({ ...app, grant_type: 'authorization_code', code, code_verifier: verifier });
    const tokens = await (await fetch(google.tokenEndpoint, { method: 'POST', body })).json();

    const { token, user } = (await signIn(tokens.id_token)).body;
    expect(user).toMatchObject({ email: person.email, displayName: person.name, activeQualityId: null });
    expect((await call(server.url, 'GET', '/sync/pull', { token })).status).toBe(200);
  });

  test('a user is keyed on sub, not on email, under either spelling of the issuer', async () => {
    const userFor = async (claims) => (await signIn(await tokenWith(claims))).body.user;
    const { id } = await userFor({});
    expect(await userFor({ email: 'new@example.com', iss: 'accounts.google.com' })).toMatchObject({
      id,
      email: 'new@example.com',
    });
    expect((await userFor({ sub: '1002' })).id).not.toBe(id);
  });

  test.each([
    ['has expired', { exp: 1 }],
    ['never expires', { exp: undefined }],
    ['is from another issuer', { iss: 'https://accounts.example.com' }],
    ['is for another app', { aud: 'android-client' }],
    ['has an unverified email', { email_verified: false }],
    ['says nothing of its email', { email_verified: undefined }],
    ['has another nonce', { nonce: 'twice' }],
    ['has no nonce', { nonce: undefined }],
    ['has no subject', { sub: undefined }],
  ])('a token that %s is refused', async (_what, claims) => {
    expect(await signIn(await tokenWith(claims))).toMatchObject({ status: 401, body: { code: 'unauthorised' } });
  });

  test("a stranger's key, no signature, a left-out nonce and the stand-in are refused", async () => {
    const stranger = new OAuth2Server().issuer;
    stranger.url = provider.issuer.url;
    const { kid } = provider.issuer.keys.toJSON()[0];
    await stranger.keys.generate('RS256', { kid });
    await stranger.keys.generate('RS256');
    const unsigned = new UnsecuredJWT({ ...person, aud: 'web-client', nonce: 'once' })
      .setIssuer(stranger.url)
      .setExpirationTime('1h');
    for (const idToken of [
      await tokenWith({}, stranger),
      await tokenWith({}, stranger),
      unsigned.encode(),
      'stand-in',
    ]) {
      expect((await signIn(idToken)).status).toBe(401);
    }
    expect((await call(server.url, 'POST', '/auth/google', { body: { idToken: await tokenWith() } })).status).toBe(401);
  });

  test('keys that cannot be fetched are a 503, not a 401', async () => {
    await server.restart({ GOOGLE_KEYS_URL: `${address}/gone` });
    onTestFinished(() => server.restart());
    expect(await signIn(await tokenWith())).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  });
});
