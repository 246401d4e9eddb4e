import { Button } from '@wirehand/mobile/src/components/ui/Button';
import { Dialog } from '@wirehand/mobile/src/components/ui/Dialog';
import { ListRow } from '@wirehand/mobile/src/components/ui/ListRow';
import { Notice } from '@wirehand/mobile/src/components/ui/Notice';
import { getServerUrl } from '@wirehand/mobile/src/services/app-services';
import type { CardSheetProps } from '@wirehand/mobile/src/services/card-sheet/card-sheet';
import type { ReactElement } from 'react';

const TEST_CARDS = [
  { cardName: 'pm_card_visa', title: 'Visa 4242', detail: 'Charges succeed' },
  { cardName: 'pm_card_mastercard', title: 'Mastercard 4444', detail: 'Charges succeed' },
  { cardName: 'pm_card_chargeCustomerFail', title: 'Visa 0341', detail: 'Charges are declined' },
  {
    cardName: 'pm_card_authenticationRequired',
    title: 'Visa 3184',
    detail: 'The bank asks to confirm',
  },
];

/** Replaces Stripe's sheet, acting on the loopback processor. */
export function TestCardSheet({
  request: { purpose, clientSecret },
  onFinish,
  onError,
}: CardSheetProps): ReactElement {
  async function sendChoice(route: string, choice: object): Promise<void> {
    await fetch(getServerUrl(`/dev/card-sheet/${route}`), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ clientSecret, ...choice }),
    }).then(() => onFinish(true), onError);
  }

  return (
    <Dialog
      title={purpose === 'setup' ? 'Test card sheet' : 'Test bank check'}
      onClose={() => onFinish(false)}
    >
      <Notice
        tone="waiting"
        icon="flask"
        message="This is a test. No real card or money is involved."
      />
      {purpose === 'setup' ? (
        TEST_CARDS.map(({ cardName, title, detail }) => (
          <ListRow
            key={cardName}
            icon="card"
            title={title}
            detail={detail}
            onPress={() => sendChoice('card', { cardName })}
          />
        ))
      ) : (
        <>
          <Button
            tone="good"
            label="Confirm the payment"
            onPress={() => sendChoice('authentication', { isApproved: true })}
          />
          <Button
            tone="bad"
            label="Fail the check"
            onPress={() => sendChoice('authentication', { isApproved: false })}
          />
        </>
      )}
    </Dialog>
  );
}
