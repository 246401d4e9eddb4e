import {
  estimateJobCost,
  FEE_PERCENT,
  formatCount,
  formatHours,
  formatMoney,
  type JobFields,
} from '@wirehand/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { AmountRow } from '../../components/ui/facts';
import type { JobFormState } from './use-job-form';

export function CostEstimate({ form: { control } }: { form: JobFormState }): ReactElement | null {
  const job = useWatch({ control }) as JobFields;
  const estimate = estimateJobCost(job);
  if (!estimate) return null;
  return (
    <Card>
      <AmountRow
        label={`${formatCount(job.traineesNeeded, 'trainee')} × ${formatCount(estimate.workDateCount, 'day')} × ${formatHours(estimate.minutesPerDay)}`}
        value={formatMoney(estimate.subtotalCents)}
      />
      <AmountRow label={`Service fee (${FEE_PERCENT}%)`} value={formatMoney(estimate.feeCents)} />
      <AmountRow isTotal label="Estimated cost" value={formatMoney(estimate.totalCents)} />
      <AppText variant="caption" color="hint">
        You pay only for hours worked. Days over 5 hours assume a 30-minute meal.
      </AppText>
    </Card>
  );
}
