import {
  formatDay,
  formatHours,
  formatMoney,
  formatTime,
  type TimecardSummary,
} from '@wirehand/core';
import { memo, type ReactElement } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { FactBand } from '../../components/ui/facts';
import { Column, Row } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ATTENDANCE_PILLS, FLAG_PILLS, TIMECARD_PILLS } from '../../utils/status-pills';

export function formatPunchTime(timestamp: string | null): string {
  return timestamp ? formatTime(timestamp) : 'Missing';
}

function formatCountdown(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h`;
}

export function TimecardFlags({
  card: { flags, isOnClock, minutesUntilAutoApproval },
}: {
  card: TimecardSummary;
}): ReactElement | null {
  if (flags.length === 0 && !isOnClock && minutesUntilAutoApproval === null) return null;
  return (
    <Row wrap gap={6}>
      {flags.map((flag) => (
        <Pill key={flag} {...FLAG_PILLS[flag]} />
      ))}
      {isOnClock && <Pill {...ATTENDANCE_PILLS.on_clock} />}
      {minutesUntilAutoApproval !== null && (
        <AppText
          variant="caption"
          color="secondary"
        >{`Auto-approves in ${formatCountdown(minutesUntilAutoApproval)}`}</AppText>
      )}
    </Row>
  );
}

export const TimecardCard = memo(function TimecardCard({
  card,
}: {
  card: TimecardSummary;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card
      isHighlighted={card.status === 'pending'}
      onPress={() => navigation.navigate('Timecard', { timecardId: card.id })}
    >
      <ListRow
        leading={<Avatar name={card.traineeName} />}
        title={card.traineeName}
        detail={`${formatDay(card.workDate)} · ${card.jobTitle}`}
        trailing={
          <Column gap={2} align="flex-end">
            <AppText variant="cardTitle">{formatMoney(card.amountCents)}</AppText>
            <Pill {...TIMECARD_PILLS[card.status]} />
          </Column>
        }
      />
      <FactBand
        facts={[
          { label: 'In', value: formatPunchTime(card.clockInAt) },
          { label: 'Out', value: formatPunchTime(card.clockOutAt) },
          { label: 'Hours', value: formatHours(card.minutesWorked) },
        ]}
      />
      <TimecardFlags card={card} />
    </Card>
  );
});
