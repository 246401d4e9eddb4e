import type { Shop } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useHasAccess } from '../../api/session-context';
import { useShop } from '../../api/shop';
import { HeaderShortcuts } from '../../components/HeaderShortcuts';
import { MessageButton } from '../../components/MessageButton';
import { Button } from '../../components/ui/Button';
import { Card, RowsCard } from '../../components/ui/Card';
import { EmptyState, type EmptyStateProps } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useAppNavigation, useOpenTab } from '../../navigation/use-app-navigation';
import { CONTRACTOR_PILLS } from '../../utils/status-pills';
import { ReviewNote } from './ReviewNote';

function describeStatus({
  status,
  suspensionCause,
  renewal,
}: Shop): Omit<EmptyStateProps, 'action'> {
  const { label: title, tone } = CONTRACTOR_PILLS[status];
  if (status === 'changes_requested')
    return {
      title,
      tone,
      icon: 'create',
      message: 'Jobs stay locked until the owner fixes this and an admin approves the shop.',
    };
  if (status === 'approved')
    return {
      title: 'No card on file',
      tone: 'waiting',
      icon: 'card',
      message: 'Jobs stay locked until the owner adds a payment method in Settings.',
    };
  if (status !== 'suspended')
    return {
      title,
      tone,
      icon: 'hourglass',
      message:
        "An admin is checking your license. We'll email you the result. Jobs stay locked until then.",
    };
  if (suspensionCause === 'admin')
    return {
      title,
      tone,
      icon: 'lock-closed',
      message: 'An admin suspended this account. Hours already worked are still billed.',
    };
  return {
    title,
    tone,
    icon: 'ribbon',
    message: renewal
      ? 'Your license expired. An admin is checking the renewal.'
      : 'Your license expired. The account reopens when a renewal is approved.',
  };
}

function OwnerActions({ shop }: { shop: Shop }): ReactElement | null {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  if (shop.status === 'changes_requested')
    return <Button label="Fix and resubmit" onPress={() => navigation.navigate('Application')} />;
  if (shop.status !== 'suspended') return null;
  return (
    <RowsCard>
      <ListRow
        icon="ribbon"
        title="Renew your license"
        onPress={() => navigation.navigate('License')}
      />
      <ListRow icon="receipt" title="Pay invoices" onPress={() => openTab('Invoices')} />
      <ListRow
        icon="card"
        title="Replace your card"
        onPress={() => navigation.navigate('PaymentMethod')}
      />
    </RowsCard>
  );
}

/** Home for a submitted shop that the access gate keeps out. */
export function AccountStatusScreen(): ReactElement {
  const shopQuery = useShop({});
  const isOwner = useHasAccess('owner');
  return (
    <Screen title="Your account" subtitle={shopQuery.data?.legalName} actions={<HeaderShortcuts />}>
      <QueryView query={shopQuery}>
        {(shop) => (
          <ScrollBody>
            <Card style={{ padding: 0 }}>
              <EmptyState {...describeStatus(shop)} />
            </Card>
            <ReviewNote note={shop.reviewNote} />
            {isOwner && <OwnerActions shop={shop} />}
            <MessageButton label="Message support" contractorId={shop.id} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
