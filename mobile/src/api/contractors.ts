import { createActionHook, createPagesHook, createQueryHook } from './hook-factories';

export const useContractors = createPagesHook('listContractors');
export const useContractorCounts = createQueryHook('countContractors');
export const useContractor = createQueryHook('getContractor');

export const useApproveContractor = createActionHook('approveContractor', {
  successMessage: 'The account is active.',
});
export const useRequestContractorChanges = createActionHook('requestContractorChanges', {
  successMessage: 'The note was sent.',
});
export const useSuspendContractor = createActionHook('suspendContractor', {
  successMessage: 'The account is suspended.',
});
export const useApproveLicenseRenewal = createActionHook('approveLicenseRenewal', {
  successMessage: 'Renewal approved.',
});
export const useRejectLicenseRenewal = createActionHook('rejectLicenseRenewal', {
  successMessage: 'Renewal rejected.',
});
