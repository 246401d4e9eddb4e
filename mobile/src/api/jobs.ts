import { createActionHook, createPagesHook, createQueryHook } from './hook-factories';

export const useJobs = createPagesHook('listJobs');
export const useJob = createQueryHook('getJob');
export const useAddressSearch = createQueryHook('searchAddresses');

export const useSaveJob = createActionHook('saveJob');
export const useDeleteDraftJob = createActionHook('deleteDraftJob', {
  successMessage: 'Draft deleted.',
  leavesScreen: true,
});
export const useCancelJob = createActionHook('cancelJob', { successMessage: 'Job canceled.' });
export const useReportNoShow = createActionHook('reportNoShow', {
  successMessage: 'Reported. An admin will follow up.',
});
export const useEndAssignment = createActionHook('endAssignment', {
  successMessage: 'Assignment ended.',
});
export const useSetTraineePreference = createActionHook('setTraineePreference');
