/** The Playwright storage state of a browser signed in as `user`, or signed out for null. */
export function createSignedInState(origin, user) {
  const value = JSON.stringify({
    version: 0,
    state: { credentials: user ? { token: user.token, userId: user.id } : null },
  });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'wirehand.auth', value }] }] };
}
