import {
  formatDateRange,
  formatDistance,
  formatTimeRange,
  type JobDetail,
  MONDAY_TO_FRIDAY,
  resolveWorkDays,
} from '@wirehand/core';
import type { ReactElement } from 'react';
import { useJob } from '../../api/jobs';
import { useHasAccess } from '../../api/session-context';
import { HistorySection } from '../../components/HistorySection';
import { SiteMap } from '../../components/map/SiteMap';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { type Fact, FactGrid } from '../../components/ui/facts';
import { Column, layoutStyles, Row } from '../../components/ui/layout';
import { Pill } from '../../components/ui/Pill';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';
import type { ScreenParams } from '../../navigation/param-lists';
import { getJobPill } from '../../utils/status-pills';
import { WEEKDAY_NAMES } from '../job-form/ScheduleCard';
import { JobFooter, JobRemovalButton } from './job-actions';
import { formatRate, UNTITLED_JOB } from './JobCard';
import { SeatsSection } from './SeatsSection';

function formatWorkDays(workDays: number[]): string {
  if (workDays.join() === MONDAY_TO_FRIDAY.join()) return 'Mon – Fri';
  return workDays.map((weekday) => WEEKDAY_NAMES[weekday - 1]).join(', ');
}

function JobFacts({ job }: { job: JobDetail }): ReactElement {
  const { startDate, endDate, dailyStart, dailyEnd, lat, lng } = job;
  const facts: Fact[] = [
    {
      label: 'Dates',
      value: startDate && endDate ? formatDateRange(startDate, endDate) : 'Not set',
    },
    {
      label: 'Hours',
      value: dailyStart && dailyEnd ? formatTimeRange(dailyStart, dailyEnd) : 'Not set',
    },
    { label: 'Work days', value: formatWorkDays(resolveWorkDays(job)) },
    { label: 'Rate', value: formatRate(job.rateCents) },
    { label: 'Fence', value: formatDistance(job.geofenceM) },
    { label: 'PO number', value: job.poNumber || 'None' },
  ];
  return (
    <Card>
      <Row justify="space-between" align="flex-start">
        <AppText variant="label" selectable style={layoutStyles.fill}>
          {job.address || 'No address yet'}
        </AppText>
        <Pill {...getJobPill(job)} />
      </Row>
      {lat !== null && lng !== null && <SiteMap fences={[{ ...job, lat, lng }]} height={170} />}
      <FactGrid facts={facts} />
    </Card>
  );
}

function WorkSection({ job }: { job: JobDetail }): ReactElement | null {
  const entries = [
    ['Work details', job.details],
    ['Required PPE', job.ppe],
    ['Site contact', job.siteContact],
    ['Notes', job.notes],
  ].filter(([, text]) => text);
  if (entries.length === 0) return null;
  return (
    <Section title="The work" icon="construct">
      <Card>
        {entries.map(([label, text]) => (
          <Column key={label} gap={2}>
            <AppText variant="caption" color="hint">
              {label}
            </AppText>
            <AppText selectable>{text}</AppText>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

export function JobScreen({ jobId }: ScreenParams<'Job'>): ReactElement {
  const jobQuery = useJob({ jobId });
  const isAdmin = useHasAccess('admin');
  const { data } = jobQuery;
  return (
    <Screen
      title={data ? data.title || UNTITLED_JOB : 'Job'}
      subtitle={isAdmin ? data?.contractorName : null}
    >
      <QueryView query={jobQuery}>
        {(job) => (
          <>
            <ScrollBody>
              <JobFacts job={job} />
              {job.status !== 'draft' && <SeatsSection job={job} />}
              <WorkSection job={job} />
              <HistorySection entries={job.history} />
              <JobRemovalButton job={job} />
            </ScrollBody>
            <JobFooter job={job} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
