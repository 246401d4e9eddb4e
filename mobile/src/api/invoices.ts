import { createActionHook, createPagesHook, createQueryHook } from './hook-factories';

export const useInvoices = createPagesHook('listInvoices');
export const useSpending = createQueryHook('getSpending');
export const useInvoice = createQueryHook('getInvoice');
export const usePaymentMethod = createQueryHook('getPaymentMethod');

export const usePayInvoice = createActionHook('payInvoice');
export const useRefreshPayment = createActionHook('refreshPayment');
export const useSettleInvoice = createActionHook('settleInvoice', {
  successMessage: 'Invoice settled.',
});
export const useStartCardSetup = createActionHook('startCardSetup');
export const useCompleteCardSetup = createActionHook('completeCardSetup', {
  successMessage: 'Card saved.',
});
