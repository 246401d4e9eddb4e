import { formatDate, formatMoney, formatTime, type Home } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useHome } from '../../api/overview';
import { useSession } from '../../api/session-context';
import { HeaderShortcuts } from '../../components/HeaderShortcuts';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { FactBand } from '../../components/ui/facts';
import { Grid } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';
import { useAppNavigation, useOpenTab } from '../../navigation/use-app-navigation';
import { ATTENDANCE_PILLS } from '../../utils/status-pills';
import { InvoiceCard } from '../invoices/InvoiceCard';
import { JobCard } from '../jobs/JobCard';
import { PostingBlockedNotice } from '../jobs/PostingBlockedNotice';
import { NO_JOBS, useStartJob } from '../jobs/use-start-job';
import { LauncherTile } from './LauncherTile';

function Figures({ home }: { home: Home }): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const onClockCount = home.todaysAssignments.filter(
    ({ attendance }) => attendance === 'on_clock',
  ).length;
  return (
    <Grid>
      <LauncherTile
        label="Timecards to approve"
        icon="time"
        gradient="timecards"
        figure={home.pendingTimecardCount}
        badgeCount={home.pendingTimecardCount}
        onPress={() => openTab('Timecards')}
      />
      <LauncherTile
        label="Unpaid"
        icon="receipt"
        gradient="money"
        figure={formatMoney(home.unpaidCents)}
        onPress={() => openTab('Invoices')}
      />
      <LauncherTile
        label="Open jobs"
        icon="briefcase"
        gradient="jobs"
        figure={home.liveJobCount}
        onPress={() => openTab('Jobs')}
      />
      <LauncherTile
        label="On the clock"
        icon="location"
        gradient="good"
        figure={onClockCount}
        onPress={() => navigation.navigate('ActivityMap')}
      />
    </Grid>
  );
}

function TodaySection({ assignments }: { assignments: Home['todaysAssignments'] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section
      title="Today"
      action={{
        label: 'Map',
        icon: 'map-outline',
        onPress: () => navigation.navigate('ActivityMap'),
      }}
    >
      <RowsCard>
        {assignments.length === 0 && (
          <AppText color="secondary">No one is scheduled today.</AppText>
        )}
        {assignments.map(
          ({ id, jobId, jobTitle, traineeName, dailyStart, onClockSince, attendance }) => (
            <ListRow
              key={id}
              leading={<Avatar name={traineeName} />}
              title={traineeName}
              detail={`${jobTitle} · ${onClockSince ? `in at ${formatTime(onClockSince)}` : `${formatTime(dailyStart)} start`}`}
              onPress={() => navigation.navigate('Job', { jobId })}
            >
              <Pill {...ATTENDANCE_PILLS[attendance]} />
            </ListRow>
          ),
        )}
      </RowsCard>
    </Section>
  );
}

function Dashboard({ home }: { home: Home }): ReactElement {
  const openTab = useOpenTab();
  const startJob = useStartJob();
  if (!home.hasJobs)
    return (
      <EmptyState
        {...NO_JOBS}
        action={{ label: 'Post Job', icon: 'add', onPress: () => startJob() }}
      />
    );
  return (
    <>
      <PostingBlockedNotice />
      <Figures home={home} />
      <Button label="Post Job" icon="add" onPress={() => startJob()} />
      <TodaySection assignments={home.todaysAssignments} />
      {home.liveJobs.length > 0 && (
        <Section
          title="Open jobs"
          action={{
            label: 'See all',
            accessibilityLabel: 'See all jobs',
            onPress: () => openTab('Jobs'),
          }}
        >
          {home.liveJobs.map((job) => (
            <JobCard key={job.id} job={job} />
          ))}
        </Section>
      )}
      {home.unpaidInvoices.length > 0 && (
        <Section
          title="Unpaid invoices"
          action={{
            label: 'See all',
            accessibilityLabel: 'See all invoices',
            onPress: () => openTab('Invoices'),
          }}
        >
          {home.unpaidInvoices.map((invoice) => (
            <InvoiceCard key={invoice.id} invoice={invoice} />
          ))}
        </Section>
      )}
    </>
  );
}

export function ContractorHome(): ReactElement {
  const { name, contractor, today } = useSession();
  const homeQuery = useHome({});
  const { data: home } = homeQuery;
  const facts = home?.hasJobs && [
    { label: 'Today', value: formatDate(today, 'MMM d') },
    { label: 'Scheduled', value: home.todaysAssignments.length },
    { label: 'Empty seats', value: home.emptySeatCount },
  ];
  return (
    <Screen
      title={name ? `Hi, ${name.replace(/ .*/, '')}` : 'Home'}
      subtitle={contractor?.legalName}
      actions={<HeaderShortcuts />}
      headerContent={facts && <FactBand isOnGradient facts={facts} />}
    >
      <QueryView query={homeQuery}>
        {(data) => (
          <ScrollBody>
            <Dashboard home={data} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
