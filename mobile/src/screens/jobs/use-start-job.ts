import { type JobDetail, jobFieldsSchema } from '@wirehand/core';
import { randomUUID } from 'expo-crypto';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { setJobDraft } from '../../stores/drafts-store';

export const NO_JOBS: EmptyStateProps = {
  icon: 'briefcase',
  title: 'No jobs yet',
  message: 'Tell us where and when you need help, and an admin will look for a vetted trainee.',
};

/** Returns a function that opens the job form, empty or with the fields of `sourceJob` except its dates. */
export function useStartJob(): (sourceJob?: JobDetail) => void {
  const navigation = useAppNavigation();
  return (sourceJob) => {
    const draftId = randomUUID();
    if (sourceJob)
      setJobDraft(draftId, { ...jobFieldsSchema.parse(sourceJob), startDate: null, endDate: null });
    navigation.navigate('PostJob', { draftId });
  };
}
