import { createActionHook, createPagesHook } from './hook-factories';

export const useMatchingJobs = createPagesHook('listMatchingJobs');
export const useCandidates = createPagesHook('listCandidates');

export const useOfferJob = createActionHook('offerJob', { successMessage: 'Offer sent.' });
export const useWithdrawOffer = createActionHook('withdrawOffer', {
  successMessage: 'Offer withdrawn.',
});
export const useRecordOfferAnswer = createActionHook('recordOfferAnswer', {
  successMessage: 'Answer recorded.',
});
