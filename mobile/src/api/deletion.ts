import { createActionHook, createQueryHook } from './hook-factories';

export const useDeletionRequest = createQueryHook('getDeletionRequest');

export const useRequestDeletion = createActionHook('requestDeletion');
export const useWithdrawDeletion = createActionHook('withdrawDeletion', {
  successMessage: 'Request withdrawn.',
});
export const useIssueFinalInvoice = createActionHook('issueFinalInvoice', {
  successMessage: 'Final invoice issued.',
});
export const useCompleteDeletion = createActionHook('completeDeletion', {
  successMessage: 'The data is erased.',
  leavesScreen: true,
});
