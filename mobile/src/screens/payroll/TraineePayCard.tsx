import {
  formatCount,
  formatDate,
  formatDay,
  formatHours,
  formatMoney,
  type MealViolation,
  type TraineePay,
} from '@wirehand/core';
import type { ReactElement } from 'react';
import { useAddMealPremium, useRemovePayAdjustment } from '../../api/payroll';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { DialogButton } from '../../components/ui/DialogButton';
import { AmountRow, FactBand } from '../../components/ui/facts';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Grid, Row } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { AdjustmentDialog } from './AdjustmentDialog';
import { listUnpaidPayouts, MarkPaidButton } from './MarkPaidButton';

const MEAL_LABELS: Record<MealViolation, string> = {
  first_missing: 'meal missing or short',
  first_late: 'meal started late',
  second_missing: 'second meal missing or short',
  second_late: 'second meal started late',
};

function PayNotices({ pay }: { pay: TraineePay }): ReactElement {
  const addMealPremium = useAddMealPremium();
  return (
    <>
      {pay.undecidedCardCount > 0 && (
        <Notice
          tone="waiting"
          message={`Wages still due: ${formatCount(pay.undecidedCardCount, 'undecided timecard')}, ${formatHours(pay.undecidedMinutes)}.`}
        />
      )}
      {pay.overpaidCents > 0 && (
        <Notice
          tone="bad"
          message={`Overpaid by ${formatMoney(pay.overpaidCents)}. It is not deducted from later pay.`}
        />
      )}
      {pay.mealFlags
        .filter(({ hasPremium }) => !hasPremium)
        .map(({ workDate, violation }) => (
          <Notice
            key={workDate}
            tone="waiting"
            icon="restaurant"
            message={`${formatDay(workDate)}: ${MEAL_LABELS[violation]}`}
            action={{
              label: 'Add premium',
              onPress: () => addMealPremium({ traineeId: pay.traineeId, workDate }),
            }}
          />
        ))}
    </>
  );
}

export function TraineePayCard({
  weekStart,
  pay,
}: {
  weekStart: string;
  pay: TraineePay;
}): ReactElement {
  const removeAdjustment = useRemovePayAdjustment();
  const unpaidPayouts = listUnpaidPayouts([pay]);
  const { regular, overtime, doubleTime } = pay.minutes;
  return (
    <Card>
      <ListRow
        leading={<Avatar name={pay.traineeName} />}
        title={pay.traineeName}
        detail={`${formatMoney(pay.dueCents)} to pay`}
        trailing={<AppText variant="cardTitle">{formatMoney(pay.grossCents)}</AppText>}
      />
      <FactBand
        facts={[
          { label: 'Regular', value: formatHours(regular) },
          { label: 'Overtime', value: formatHours(overtime) },
          { label: 'Double time', value: formatHours(doubleTime) },
        ]}
      />
      <PayNotices pay={pay} />
      {pay.adjustments.map(({ id, reason, amountCents, isPaid }) => (
        <Row key={id}>
          <Column fill>
            <AmountRow label={reason} value={formatMoney(amountCents)} />
          </Column>
          {!isPaid && (
            <IconButton
              icon="close"
              label={`Remove ${reason}`}
              onPress={() => removeAdjustment({ adjustmentId: id })}
            />
          )}
        </Row>
      ))}
      {pay.payouts.map(({ id, isTopUp, grossCents, paidAt, reference }) => (
        <ListRow
          key={id}
          title={`${isTopUp ? 'Top-up' : 'Payout'} of ${formatMoney(grossCents)}`}
          detail={paidAt && `${formatDate(paidAt)} · ${reference ?? ''}`}
          trailing={
            paidAt ? <Pill tone="good" label="Paid" /> : <Pill tone="waiting" label="Due" />
          }
        />
      ))}
      <Grid minWidth={110} gap={8}>
        <DialogButton label="Adjust" accessibilityLabel={`Adjust pay of ${pay.traineeName}`}>
          {(controls) => (
            <AdjustmentDialog {...controls} weekStart={weekStart} traineeId={pay.traineeId} />
          )}
        </DialogButton>
        {unpaidPayouts.length > 0 && <MarkPaidButton label="Mark paid" payouts={unpaidPayouts} />}
      </Grid>
    </Card>
  );
}
