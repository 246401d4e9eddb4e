import {
  formatDate,
  formatHours,
  formatMoney,
  formatTime,
  roundToQuarterHour,
  type TimecardDetail,
  type TimecardHours,
} from '@wirehand/core';
import type { ReactElement } from 'react';
import { useTimecard } from '../../api/timecards';
import { HistorySection } from '../../components/HistorySection';
import { SiteMap } from '../../components/map/SiteMap';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Card, RowsCard } from '../../components/ui/Card';
import { CardHeading } from '../../components/ui/CardHeading';
import { AmountRow, FactGrid } from '../../components/ui/facts';
import { Grid } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';
import type { ScreenParams } from '../../navigation/param-lists';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { TIMECARD_PILLS } from '../../utils/status-pills';
import { DecisionFooter } from './DecisionFooter';
import { PunchRow, toMapPins } from './PunchRow';
import { RESOLUTION_TEXTS } from './ResolveDialog';
import { formatPunchTime, TimecardFlags } from './TimecardCard';

function TimeTile({
  label,
  timestamp,
  scheduledTime,
}: {
  label: string;
  timestamp: string | null;
  scheduledTime: string;
}): ReactElement {
  return (
    <Card style={{ alignItems: 'center', gap: 2, paddingHorizontal: 4 }}>
      <AppText variant="captionStrong" color="accent">
        {label}
      </AppText>
      <AppText variant="number" color={timestamp ? 'heading' : 'bad'}>
        {formatPunchTime(timestamp)}
      </AppText>
      <AppText variant="caption" color="hint">{`Scheduled ${formatTime(scheduledTime)}`}</AppText>
    </Card>
  );
}

function describeHours({
  clockInAt,
  clockOutAt,
  minutesWorked,
  amountCents,
}: TimecardHours): string {
  const total = `${formatHours(minutesWorked)}, ${formatMoney(amountCents)}`;
  return clockInAt || clockOutAt
    ? `${formatPunchTime(clockInAt)} – ${formatPunchTime(clockOutAt)}\n${total}`
    : total;
}

function DisputeOutcome({ card }: { card: TimecardDetail }): ReactElement | null {
  const { resolution, disputeReason } = card;
  if (card.status === 'disputed')
    return <Notice tone="bad" title="Waiting for an admin" message={disputeReason ?? ''} />;
  if (!resolution) return null;
  return (
    <Card>
      <CardHeading title={RESOLUTION_TEXTS[resolution.kind].outcome} detail={resolution.note} />
      <FactGrid
        facts={[
          { label: 'Before', value: describeHours(resolution.hoursBefore) },
          { label: 'After', value: describeHours(card) },
        ]}
      />
    </Card>
  );
}

function TimecardBody({ card }: { card: TimecardDetail }): ReactElement {
  const navigation = useAppNavigation();
  const pins = toMapPins(card.punches, card.traineeName);
  const billsRemainder =
    card.resolution?.kind !== 'waived' &&
    card.minutesWorked !== roundToQuarterHour(card.exactMinutes);
  return (
    <ScrollBody>
      <Card>
        <ListRow
          leading={<Avatar name={card.traineeName} />}
          title={card.traineeName}
          detail={card.jobTitle}
          onPress={() => navigation.navigate('Job', { jobId: card.job.id })}
        >
          <Pill {...TIMECARD_PILLS[card.status]} />
        </ListRow>
        <TimecardFlags card={card} />
      </Card>
      <DisputeOutcome card={card} />
      {card.resolution?.kind !== 'voided' && (
        <Grid>
          <TimeTile
            label="Clock-in"
            timestamp={card.clockInAt}
            scheduledTime={card.job.dailyStart}
          />
          <TimeTile
            label="Clock-out"
            timestamp={card.clockOutAt}
            scheduledTime={card.job.dailyEnd}
          />
        </Grid>
      )}
      <Card>
        <AmountRow label="Breaks" value={`${card.breakMinutes} min`} />
        <AmountRow label="Exact time worked" value={`${card.exactMinutes} min`} />
        <AmountRow
          label={
            billsRemainder ? "Billed: the rest of the day's total" : 'Billed, to the nearest 15'
          }
          value={`${card.minutesWorked} min`}
        />
        <AmountRow
          isTotal
          label={`${formatHours(card.minutesWorked)} × ${formatMoney(card.rateCents)}`}
          value={formatMoney(card.amountCents)}
        />
      </Card>
      {card.punches.length > 0 && (
        <Section title="Punches" icon="location">
          {pins.length > 0 && <SiteMap fences={[card.job]} pins={pins} height={180} />}
          <RowsCard>
            {card.punches.map((punch) => (
              <PunchRow key={punch.id} punch={punch} date={card.workDate} />
            ))}
          </RowsCard>
        </Section>
      )}
      <HistorySection entries={card.history} />
    </ScrollBody>
  );
}

export function TimecardScreen({ timecardId }: ScreenParams<'Timecard'>): ReactElement {
  const cardQuery = useTimecard({ timecardId });
  return (
    <Screen
      title="Timecard"
      subtitle={cardQuery.data && formatDate(cardQuery.data.workDate, 'EEEE, MMM d, yyyy')}
    >
      <QueryView query={cardQuery}>
        {(card) => (
          <>
            <TimecardBody card={card} />
            <DecisionFooter card={card} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
