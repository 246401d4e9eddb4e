import { type AssignmentView, LIVE_JOB_STATUSES } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useJob } from '../../api/jobs';
import { useCandidates } from '../../api/matching';
import { Card } from '../../components/ui/Card';
import { CardHeading } from '../../components/ui/CardHeading';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { FactBand } from '../../components/ui/facts';
import { PagedList } from '../../components/ui/PagedList';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { NO_SEARCH_RESULTS, useSearchInput } from '../../components/ui/use-search-input';
import type { ScreenParams } from '../../navigation/param-lists';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ASSIGNMENT_PILLS } from '../../utils/status-pills';
import { JobCard } from '../jobs/JobCard';
import { CandidateCard } from './CandidateCard';
import { OfferActions } from './OfferActions';

function AssignmentSummary({ assignment }: { assignment: AssignmentView }): ReactElement {
  const isOffer = assignment.status === 'offered';
  return (
    <Card isHighlighted={isOffer}>
      <CardHeading
        title={assignment.traineeName}
        detail={isOffer ? 'If the trainee answers you directly, record it here.' : null}
      >
        <Pill {...ASSIGNMENT_PILLS[assignment.status]} />
      </CardHeading>
      {isOffer && <OfferActions assignmentId={assignment.id} />}
    </Card>
  );
}

export function JobMatchingScreen({ jobId }: ScreenParams<'JobMatching'>): ReactElement {
  const navigation = useAppNavigation();
  const { data: job } = useJob({ jobId });
  const [search, searchInput] = useSearchInput('Search candidates');
  const candidatesQuery = useCandidates({ jobId, search });

  const offerCount = job?.assignments.filter(({ status }) => status === 'offered').length ?? 0;
  const openSeatCount =
    job && LIVE_JOB_STATUSES.includes(job.status)
      ? job.traineesNeeded - job.filledSeatCount - offerCount
      : 0;
  const seatFacts = [
    { label: 'Assigned', value: job?.filledSeatCount ?? 0 },
    { label: 'Offers out', value: offerCount },
    { label: 'Unassigned', value: openSeatCount },
  ];
  const noCandidates: EmptyStateProps = {
    icon: 'school',
    title: 'No candidates',
    message: 'Only eligible trainees who finished the safety course are listed.',
    action: { label: 'Open Trainees', onPress: () => navigation.navigate('Trainees') },
  };

  return (
    <Screen title="Matching" headerContent={<FactBand isOnGradient facts={seatFacts} />}>
      <PagedList
        query={candidatesQuery}
        renderItem={(candidate) => (
          <CandidateCard jobId={jobId} candidate={candidate} hasOpenSeat={openSeatCount > 0} />
        )}
        empty={search ? NO_SEARCH_RESULTS : noCandidates}
        header={
          job && (
            <>
              <JobCard job={job} />
              {job.assignments
                .filter(({ status }) => status !== 'cancelled')
                .map((assignment) => (
                  <AssignmentSummary key={assignment.id} assignment={assignment} />
                ))}
              <Section title="Candidates">{searchInput}</Section>
            </>
          )
        }
      />
    </Screen>
  );
}
