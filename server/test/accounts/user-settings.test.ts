import { signUp } from '@wirehand/dev-server/seed/seed-accounts';
import { SessionsService } from '@wirehand/server/modules/accounts/sessions.service';
import { createUniqueEmail } from '@wirehand/test/fixtures/accounts';
import { expect } from 'vitest';
import { countFulfilled, it } from '../server-test.ts';

it('requires the current password to change it', async ({ server }) => {
  const api = await signUp(server, createUniqueEmail(), 'Ira Lee');

  await expect(
    api.call('changePassword', { currentPassword: 'incorrect', newPassword: 'a new password' }),
  ).rejects.toHaveProperty('fieldErrors.currentPassword');
});

it.for([
  ['changePassword', { newPassword: 'a new password' }],
  ['signOut', { isEverywhere: true }],
])("revokes the user's other tokens on %s", async ([routeName, input], { server, owner }) => {
  const otherToken = await server.app.get(SessionsService).issueToken(server.manager, owner.id);

  await owner.api.call(routeName, input);

  await expect(server.createClient(otherToken).call('getSession', {})).rejects.toMatchObject({
    status: 401,
  });
});

it('refuses to turn off a mandatory email', async ({ owner }) => {
  await expect(
    owner.api.call('setEmailPreference', { category: 'auto_approval', isEnabled: false }),
  ).rejects.toMatchObject({ status: 400 });
});

it('limits failed sign-ins from one IP address across emails', async ({ server }) => {
  const attemptSignIn = () =>
    server.createClient().call('signInWithCode', { email: createUniqueEmail(), code: '123456' });
  await countFulfilled(Array.from({ length: 60 }, attemptSignIn));

  await expect(attemptSignIn()).rejects.toMatchObject({ status: 429 });
});
