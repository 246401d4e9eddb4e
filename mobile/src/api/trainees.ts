import { createActionHook, createPagesHook, createQueryHook } from './hook-factories';

export const useTrainees = createPagesHook('listTrainees');
export const useTrainee = createQueryHook('getTrainee');
export const useTraineeCredentials = createQueryHook('getTraineeCredentials');

export const useCreateTrainee = createActionHook('createTrainee', {
  successMessage: 'Trainee added.',
});
export const useUpdateTrainee = createActionHook('updateTrainee', {
  successMessage: 'Trainee saved.',
});
export const useAddTimeOff = createActionHook('addTimeOff');
export const useRemoveTimeOff = createActionHook('removeTimeOff');
export const useUploadTraineeDocument = createActionHook('uploadTraineeDocument');
export const useVerifyTraineeDocument = createActionHook('verifyTraineeDocument');
export const useDeleteTraineeDocument = createActionHook('deleteTraineeDocument');
export const useIssueTraineeToken = createActionHook('issueTraineeToken');
export const useRevokeTraineeToken = createActionHook('revokeTraineeToken', {
  successMessage: 'Token revoked.',
});
