import {
  addCalendarDays,
  formatMoney,
  formatWeek,
  getWeekStart,
  type InvoiceSummary,
  type PayrollWeek,
  type TraineePay,
} from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { usePayrollWeek } from '../../api/payroll';
import { useSession } from '../../api/session-context';
import { CardList } from '../../components/ui/CardList';
import { type Choice, ChoiceChips } from '../../components/ui/choices';
import { EmptyState } from '../../components/ui/EmptyState';
import { FactBand } from '../../components/ui/facts';
import { Column } from '../../components/ui/layout';
import { PeriodPicker } from '../../components/ui/PeriodPicker';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import type { ScreenParams } from '../../navigation/param-lists';
import { useOpenTab } from '../../navigation/use-app-navigation';
import { InvoiceCard } from '../invoices/InvoiceCard';
import { BatchCard } from './BatchCard';
import { TraineePayCard } from './TraineePayCard';

function WeekList({ week }: { week: PayrollWeek }): ReactElement {
  const [view, setView] = useState<'payouts' | 'invoices'>('payouts');
  const choices: Choice<typeof view>[] = [
    { value: 'payouts', label: `Payouts (${week.trainees.length})` },
    { value: 'invoices', label: `Invoices (${week.invoices.length})` },
  ];
  return (
    <CardList<TraineePay | InvoiceSummary>
      data={view === 'payouts' ? week.trainees : week.invoices}
      keyExtractor={(item) => ('traineeId' in item ? item.traineeId : item.id)}
      renderItem={({ item }) =>
        'traineeId' in item ? (
          <TraineePayCard weekStart={week.weekStart} pay={item} />
        ) : (
          <InvoiceCard invoice={item} />
        )
      }
      ListHeaderComponent={
        <Column>
          <BatchCard week={week} />
          <ChoiceChips label="Show" choices={choices} value={view} onChange={setView} />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="cash"
          title={`No ${view} for this week`}
          message="Use the arrows above to choose another week."
        />
      }
    />
  );
}

export function PayrollScreen(params: ScreenParams<'Payroll'>): ReactElement {
  const openTab = useOpenTab();
  const currentWeekStart = getWeekStart(useSession().today);
  const weekStart = params.weekStart ?? addCalendarDays(currentWeekStart, -7);
  const weekQuery = usePayrollWeek({ weekStart });
  const { billedCents, wagesCents, marginCents } = weekQuery.data ?? {};
  const facts = Object.entries({ Billed: billedCents, Wages: wagesCents, Margin: marginCents }).map(
    ([label, cents]) => ({ label, value: cents === undefined ? '–' : formatMoney(cents) }),
  );
  return (
    <Screen
      title="Payroll"
      headerContent={
        <>
          <PeriodPicker
            label={formatWeek(weekStart)}
            unit="week"
            isAtEnd={weekStart >= currentWeekStart}
            onStep={(direction) =>
              openTab('Payroll', { weekStart: addCalendarDays(weekStart, 7 * direction) })
            }
          />
          <FactBand isOnGradient facts={facts} />
        </>
      }
    >
      <QueryView query={weekQuery}>{(week) => <WeekList week={week} />}</QueryView>
    </Screen>
  );
}
