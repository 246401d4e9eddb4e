import type { JobFilter } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useJobs } from '../../api/jobs';
import { useHasAccess } from '../../api/session-context';
import { Card } from '../../components/ui/Card';
import { CardHeading } from '../../components/ui/CardHeading';
import { type Choice, ChoiceChips } from '../../components/ui/choices';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { NO_SEARCH_RESULTS, useSearchInput } from '../../components/ui/use-search-input';
import type { ScreenParams } from '../../navigation/param-lists';
import { useAppNavigation, useOpenTab } from '../../navigation/use-app-navigation';
import { useDraftsStore } from '../../stores/drafts-store';
import { JobCard, UNTITLED_JOB } from './JobCard';
import { useStartJob } from './use-start-job';

const FILTERS: Choice<JobFilter>[] = [
  { value: 'live', label: 'Open' },
  { value: 'draft', label: 'Drafts' },
  { value: 'closed', label: 'Past' },
];

const EMPTY_STATES: Record<JobFilter, EmptyStateProps> = {
  live: {
    icon: 'briefcase',
    title: 'No open jobs',
    message: 'Posted jobs stay here until they end.',
  },
  draft: {
    icon: 'create',
    title: 'No drafts',
    message: 'Start a job and save it to finish later.',
  },
  closed: {
    icon: 'archive',
    title: 'No past jobs',
    message: 'Completed and canceled jobs appear here.',
  },
};

export function JobsScreen({ filter = 'live' }: ScreenParams<'Jobs'>): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const startJob = useStartJob();
  const canPost = useHasAccess('activeMember');
  const [search, searchInput] = useSearchInput('Search jobs');
  const jobsQuery = useJobs({ filter, search });
  const draftsById = useDraftsStore((state) => state.jobs);
  const localDrafts = filter === 'draft' ? Object.entries(draftsById) : [];

  const emptyState = search ? NO_SEARCH_RESULTS : EMPTY_STATES[filter];
  return (
    <Screen
      title="Jobs"
      actions={
        <IconButton
          isOnGradient
          icon="map-outline"
          label="Activity map"
          onPress={() => navigation.navigate('ActivityMap')}
        />
      }
    >
      <PagedList
        query={jobsQuery}
        renderItem={(job) => <JobCard job={job} />}
        empty={localDrafts.length > 0 ? null : emptyState}
        floatingAction={canPost ? { label: 'Post Job', onPress: () => startJob() } : undefined}
        header={
          <>
            {searchInput}
            <ChoiceChips
              label="Show"
              choices={FILTERS.filter(({ value }) => canPost || value !== 'draft')}
              value={filter}
              onChange={(value) => openTab('Jobs', { filter: value })}
            />
            {localDrafts.map(([draftId, fields]) => (
              <Card key={draftId} onPress={() => navigation.navigate('PostJob', { draftId })}>
                <CardHeading title={fields.title || UNTITLED_JOB} detail={fields.address}>
                  <Pill tone="neutral" label="On this device" />
                </CardHeading>
              </Card>
            ))}
          </>
        }
      />
    </Screen>
  );
}
