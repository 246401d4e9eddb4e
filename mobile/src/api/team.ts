import { createActionHook, createQueryHook } from './hook-factories';

export const useTeam = createQueryHook('getTeam');
export const useReceivedInvites = createQueryHook('listReceivedInvites');

export const useInviteMember = createActionHook('inviteMember', { successMessage: 'Invite sent.' });
export const useRevokeInvite = createActionHook('revokeInvite', {
  successMessage: 'Invite revoked.',
});
export const useRemoveMember = createActionHook('removeMember', {
  successMessage: 'Member removed.',
});
export const useAcceptInvite = createActionHook('acceptInvite');
