import type { ReactElement } from 'react';
import { useCompleteCardSetup, usePaymentMethod, useStartCardSetup } from '../../api/invoices';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useCardSheet } from '../../services/card-sheet/use-card-sheet';

const BRAND_NAMES: Partial<Record<string, string>> = {
  visa: 'Visa',
  mastercard: 'Mastercard',
  amex: 'American Express',
  discover: 'Discover',
};

export function PaymentMethodCard(): ReactElement {
  const cardQuery = usePaymentMethod({});
  const startCardSetup = useStartCardSetup();
  const completeCardSetup = useCompleteCardSetup();
  const { openCardSheet, cardSheet } = useCardSheet();

  async function collectCard(): Promise<void> {
    const { setupId, ...credentials } = await startCardSetup({});
    if (await openCardSheet({ ...credentials, purpose: 'setup' }))
      await completeCardSetup({ setupId });
  }

  return (
    <QueryView query={cardQuery}>
      {({ card }) => (
        <Card>
          <ListRow
            icon="card"
            tone={card ? 'good' : 'neutral'}
            title={
              card
                ? `${BRAND_NAMES[card.brand] ?? 'Card'} ending in ${card.lastFour}`
                : 'No card on file'
            }
          />
          <AppText color="secondary">
            Your card is charged when you press Pay on an invoice, and retried once if that fails.
            Its number goes only to the card processor.
          </AppText>
          <Button
            variant={card ? 'tinted' : 'filled'}
            label={card ? 'Replace card' : 'Add a card'}
            requiresConnection
            onPress={collectCard}
          />
          {cardSheet}
        </Card>
      )}
    </QueryView>
  );
}

export function PaymentMethodScreen(): ReactElement {
  return (
    <Screen title="Payment method">
      <ScrollBody>
        <PaymentMethodCard />
      </ScrollBody>
    </Screen>
  );
}
