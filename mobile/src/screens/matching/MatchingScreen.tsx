import { formatCount, type JobSummary } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useMatchingJobs } from '../../api/matching';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import type { PillContent } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { JobCard } from '../jobs/JobCard';

function getSeatsPill(job: JobSummary & { offerCount: number }): PillContent {
  const unofferedSeatCount = job.traineesNeeded - job.filledSeatCount - job.offerCount;
  return unofferedSeatCount > 0
    ? { tone: 'waiting', label: `${formatCount(unofferedSeatCount, 'seat')} to offer` }
    : { tone: 'info', label: `${formatCount(job.offerCount, 'offer')} out` };
}

export function MatchingScreen(): ReactElement {
  const navigation = useAppNavigation();
  const jobsQuery = useMatchingJobs({});
  return (
    <Screen
      title="Matching"
      subtitle="Empty seats, soonest first"
      actions={
        <IconButton
          isOnGradient
          icon="school-outline"
          label="Trainees"
          onPress={() => navigation.navigate('Trainees')}
        />
      }
    >
      <PagedList
        query={jobsQuery}
        renderItem={(job) => <JobCard job={job} screen="JobMatching" pill={getSeatsPill(job)} />}
        empty={{
          icon: 'people',
          title: 'No empty seats',
          message: 'Newly posted jobs appear here.',
        }}
      />
    </Screen>
  );
}
