import { formatDate, formatInvoiceNumber, formatMoney, type InvoiceSummary } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useHasAccess } from '../../api/session-context';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { getInvoicePill } from '../../utils/status-pills';

export function InvoiceCard({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useHasAccess('admin');
  const number = formatInvoiceNumber(invoice.number);
  const week = `Week of ${formatDate(invoice.weekStart)}`;
  return (
    <Card onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}>
      <ListRow
        icon="receipt"
        title={isAdmin ? invoice.billToName : number}
        detail={isAdmin ? `${number} · ${week}` : week}
        trailing={
          <Column gap={2} align="flex-end">
            <AppText variant="cardTitle">{formatMoney(invoice.totalCents)}</AppText>
            <Pill {...getInvoicePill(invoice)} />
          </Column>
        }
      />
    </Card>
  );
}
