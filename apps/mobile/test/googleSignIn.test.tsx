import { heading, launch, tap } from './support/app';
import { keychain, nodeFetch } from './support/nativeModules';
import { EventEmitter } from 'node:events';
import { screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { saveServerAddress } from '@/lib/preferences';
import { expo } from '../app.json';

/** The system browser: given Google's address, it answers with the address that it is sent back to. */
const mockBrowser = jest.fn();
const mockSystem = new EventEmitter();

jest.mock('../node_modules/expo-web-browser/build/ExpoWebBrowser', () => ({
  openAuthSessionAsync: async (address) => ({ type: 'success', url: await mockBrowser(address) }),
  // Android has no sign-in session: the answer comes as a link, which the router hears too.
  async openBrowserAsync(address) {
    void mockBrowser(address).then((url) => {
      mockSystem.emit('url', { url });
      mockSystem.emit('change', 'active');
    });
    return { type: 'opened' };
  },
}));

const approve = async (address) => (await nodeFetch(address, { redirect: 'manual' })).headers.get('location');

beforeEach(async () => {
  const listen = (event, listener) => {
    mockSystem.on(event, listener);
    return { remove: () => mockSystem.off(event, listener) };
  };
  AppState.addEventListener = Linking.addEventListener = jest.requireMock('expo-linking').addEventListener = listen;
  mockBrowser.mockReset().mockImplementation(approve);
  await saveServerAddress(process.env.GOOGLE_SERVER);
});

test('a code with PKCE and a nonce ends in a session', async () => {
  await launch();
  await tap('Continue with Google');
  await heading('Welcome');
  expect(JSON.parse(keychain.get('session')).user.email).toBe('ines@example.com');

  const asked = Object.fromEntries(new URL(mockBrowser.mock.lastCall[0]).searchParams);
  expect(asked).toMatchObject({
    client_id: `${Platform.OS}-client`,
    response_type: 'code',
    code_challenge_method: 'S256',
    nonce: expect.any(String),
  });
  expect(expo.scheme).toContain(asked.redirect_uri.split(':')[0]);
});

test.each([
  ['state', 'Google did not complete the sign-in. Try again.'],
  ['code_challenge', 'Google did not complete the sign-in. Try again.'],
  ['nonce', 'Google did not confirm this sign-in. Please try again.'],
])('an answer made for another %s is refused, and Retry works', async (parameter, message) => {
  mockBrowser.mockImplementationOnce((address) => approve(address.replace(`${parameter}=`, '$&other')));
  await launch();
  await tap('Continue with Google');
  await screen.findByText(message);
  expect(keychain.size).toBe(0);
  await tap('Retry');
  await heading('Welcome');
});

test("Cancel on Google's page is not an error", async () => {
  mockBrowser.mockImplementation(async (address) =>
    (await approve(address)).replace(/code=[^&]+/, 'error=access_denied'),
  );
  await launch();
  await tap('Continue with Google');
  await waitFor(() => expect(mockBrowser).toHaveReturned());
  await screen.findByRole('button', { name: /Continue with Google/, busy: false });
  expect(screen.queryByText('Retry', { includeHiddenElements: true })).toBeNull();
});

test('an answer that arrives after the app was killed leaves Sign-in working', async () => {
  await launch(`${expo.android.package}:/oauthredirect?code=late`);
  await tap('Continue with Google');
  await heading('Welcome');
});
