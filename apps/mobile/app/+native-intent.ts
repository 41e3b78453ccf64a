const SIGN_IN_ANSWER = /^[\w.]+:\/+oauthredirect\b/;

/** Android delivers Google's answer as a link. Sign-in is waiting for it; following it too would cover that screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return SIGN_IN_ANSWER.test(path) ? null : path;
}
