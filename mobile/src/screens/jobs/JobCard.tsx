import { formatDate, formatMoney, type JobSummary } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useHasAccess } from '../../api/session-context';
import { Card } from '../../components/ui/Card';
import { CardHeading } from '../../components/ui/CardHeading';
import { FactBand } from '../../components/ui/facts';
import { Pill, type PillContent } from '../../components/ui/Pill';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { getJobPill } from '../../utils/status-pills';

export const UNTITLED_JOB = 'Untitled job';

function formatJobDates({ startDate, endDate }: JobSummary): string {
  if (!startDate) return 'Not set';
  const start = formatDate(startDate, 'MMM d');
  if (!endDate || endDate === startDate) return start;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${start} – ${formatDate(endDate, isSameMonth ? 'd' : 'MMM d')}`;
}

export function formatRate(rateCents: number | null): string {
  return rateCents === null ? 'Not set' : `${formatMoney(rateCents)}/h`;
}

/** Opens Job Detail, or `screen` when given. */
export function JobCard({
  job,
  screen = 'Job',
  pill = getJobPill(job),
}: {
  job: JobSummary;
  screen?: 'Job' | 'JobMatching';
  pill?: PillContent;
}): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useHasAccess('admin');
  return (
    <Card onPress={() => navigation.navigate(screen, { jobId: job.id })}>
      <CardHeading
        title={job.title || UNTITLED_JOB}
        detail={isAdmin ? `${job.contractorName} · ${job.address}` : job.address}
      >
        <Pill {...pill} />
      </CardHeading>
      <FactBand
        facts={[
          { label: 'Dates', value: formatJobDates(job) },
          { label: 'Trainees', value: `${job.filledSeatCount} of ${job.traineesNeeded}` },
          { label: 'Rate', value: formatRate(job.rateCents) },
        ]}
      />
    </Card>
  );
}
