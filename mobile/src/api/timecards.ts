import { createActionHook, createPagesHook, createQueryHook } from './hook-factories';

export const useTimecards = createPagesHook('listTimecards');
export const useActivity = createPagesHook('listActivity');
export const useTimecardTotals = createQueryHook('getTimecardTotals');
export const useTimecard = createQueryHook('getTimecard');

export const useApproveTimecard = createActionHook('approveTimecard', {
  successMessage: 'Timecard approved.',
});
export const useApproveTimecards = createActionHook('approveTimecards');
export const useDisputeTimecard = createActionHook('disputeTimecard', {
  successMessage: 'The timecard is disputed.',
});
export const useResolveTimecard = createActionHook('resolveTimecard', {
  successMessage: 'Dispute resolved.',
});
export const useEnterPunches = createActionHook('enterPunches', {
  successMessage: 'Punches saved.',
});
