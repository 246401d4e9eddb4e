import { formatMoney } from '@wirehand/core';
import { lazy, type ReactElement, useState } from 'react';
import { useInvoices, useSpending } from '../../api/invoices';
import { useHasAccess } from '../../api/session-context';
import { Card } from '../../components/ui/Card';
import { CardHeading } from '../../components/ui/CardHeading';
import { type Choice, ChoiceChips } from '../../components/ui/choices';
import { LazyContent } from '../../components/ui/LazyContent';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { InvoiceCard } from './InvoiceCard';

const SpendingChart = lazy(() => import('./SpendingChart'));

const FILTERS: Choice<'all' | 'unpaid'>[] = [
  { value: 'all', label: 'All' },
  { value: 'unpaid', label: 'To pay' },
];

export function InvoicesScreen(): ReactElement {
  const isAdmin = useHasAccess('admin');
  const [filter, setFilter] = useState<'all' | 'unpaid'>('all');
  const invoicesQuery = useInvoices({ filter });
  const { data: spending } = useSpending({});
  return (
    <Screen title="Invoices" subtitle={spending && `${formatMoney(spending.unpaidCents)} unpaid`}>
      <PagedList
        query={invoicesQuery}
        renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
        empty={{
          icon: 'receipt',
          title: filter === 'all' ? 'No invoices yet' : 'Nothing to pay',
          message: 'Approved hours are invoiced each Monday.',
        }}
        header={
          <>
            {spending?.weeks.some(({ totalCents }) => totalCents > 0) && (
              <Card>
                <CardHeading title={isAdmin ? 'Weekly billing' : 'Weekly spend'} />
                <LazyContent name="chart">
                  <SpendingChart weeks={spending.weeks} />
                </LazyContent>
              </Card>
            )}
            <ChoiceChips label="Show" choices={FILTERS} value={filter} onChange={setFilter} />
          </>
        }
      />
    </Screen>
  );
}
