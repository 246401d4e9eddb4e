import { signUp } from '@wirehand/dev-server/seed/seed-accounts';
import { expect } from 'vitest';
import { it } from '../server-test.ts';

const INVITEE_EMAIL = 'invitee@example.com';

async function signUpInvitee(server) {
  const api = await signUp(server, INVITEE_EMAIL, 'Ira Lee');
  return api.call('getSession', {});
}

it('registers an invited email as staff of the shop', async ({ server, shop, owner }) => {
  await owner.api.call('inviteMember', { email: INVITEE_EMAIL });

  expect(await signUpInvitee(server)).toMatchObject({ role: 'staff', contractor: { id: shop.id } });
});

it('ignores an invite after seven days', async ({ server, owner }) => {
  await owner.api.call('inviteMember', { email: INVITEE_EMAIL });
  await server.advanceHours(7 * 24);

  expect(await signUpInvitee(server)).toMatchObject({ role: 'owner' });
});

it('ignores a revoked invite', async ({ server, owner }) => {
  await owner.api.call('inviteMember', { email: INVITEE_EMAIL });
  const { invites } = await owner.api.call('getTeam', {});
  await owner.api.call('revokeInvite', { inviteId: invites[0].id });

  expect(await signUpInvitee(server)).toMatchObject({ role: 'owner' });
});

it('lets a user who signed up first accept a later invite', async ({ server, shop, owner }) => {
  const api = await signUp(server, INVITEE_EMAIL, 'Ira Lee');
  await owner.api.call('inviteMember', { email: INVITEE_EMAIL });
  const [invite] = await api.call('listReceivedInvites', {});

  await api.call('acceptInvite', { inviteId: invite.id });

  expect(await api.call('getSession', {})).toMatchObject({
    role: 'staff',
    contractor: { id: shop.id },
  });
});

it("revokes a removed member's token immediately", async ({ owner, staff }) => {
  await owner.api.call('removeMember', { userId: staff.id });

  await expect(staff.api.call('getSession', {})).rejects.toMatchObject({ status: 401 });
});
