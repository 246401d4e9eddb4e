import { getWeekEnd } from '@wirehand/core';
import { renderCsv } from '../../platform/documents/csv.ts';
import { listPayouts, type TraineeWeek } from './trainee-weeks.ts';

export function renderPayrollCsv(weeks: TraineeWeek[]): Buffer {
  const rows = weeks.flatMap((week) =>
    listPayouts(week).map((payout) => [
      week.traineeId,
      week.traineeName,
      week.weekStart,
      getWeekEnd(week.weekStart),
      payout.sequence > 1 ? 'Top-up' : 'Regular',
      payout.regularMinutes / 60,
      payout.overtimeMinutes / 60,
      payout.doubleTimeMinutes / 60,
      payout.averageWageCents / 100,
      payout.adjustmentCents / 100,
      payout.grossCents / 100,
      payout.paidAt ? 'Paid' : 'Due',
      payout.reference ?? '',
    ]),
  );
  return renderCsv([
    [
      'Trainee ID',
      'Trainee',
      'Week start',
      'Week end',
      'Type',
      'Regular hours',
      'Overtime hours',
      'Double-time hours',
      'Hourly wage',
      'Adjustments',
      'Gross pay',
      'Status',
      'Reference',
    ],
    ...rows,
  ]);
}
