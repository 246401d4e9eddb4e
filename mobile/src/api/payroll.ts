import { createActionHook, createQueryHook } from './hook-factories';

export const usePayrollWeek = createQueryHook('getPayrollWeek');

export const useBuildPayrollBatch = createActionHook('buildPayrollBatch', {
  successMessage: 'Batch built.',
});
export const useAddPayAdjustment = createActionHook('addPayAdjustment');
export const useAddMealPremium = createActionHook('addMealPremium');
export const useRemovePayAdjustment = createActionHook('removePayAdjustment');
export const useMarkPayoutsPaid = createActionHook('markPayoutsPaid', {
  successMessage: 'Marked as paid.',
});
