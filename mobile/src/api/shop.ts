import { createActionHook, createQueryHook } from './hook-factories';

export const useShop = createQueryHook('getShop');
export const useAgreement = createQueryHook('getAgreement');

export const useSaveShopProfile = createActionHook('saveShopProfile');
export const useUploadLicense = createActionHook('uploadLicense');
export const useSubmitLicenseRenewal = createActionHook('submitLicenseRenewal', {
  successMessage: 'Renewal sent for review.',
});
export const useSignAgreement = createActionHook('signAgreement');
export const useSubmitShop = createActionHook('submitShop');
