import { createActionHook, createQueryHook } from './hook-factories';

export const useSessionQuery = createQueryHook('getSession');
export const useEmailPreferences = createQueryHook('getEmailPreferences');

export const useSetEmailPreference = createActionHook('setEmailPreference');
export const useUpdateUserName = createActionHook('updateUserName', {
  successMessage: 'Name saved.',
});
export const useChangePassword = createActionHook('changePassword', {
  successMessage: 'Password saved. Your other devices are signed out.',
});
export const useUpdatePlatformSettings = createActionHook('updatePlatformSettings', {
  successMessage: 'Settings saved.',
});
