import type { Stripe, StripeElements } from '@stripe/stripe-js';
import { loadStripe } from '@stripe/stripe-js/pure';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { useIsDarkTheme } from '../../theme/use-theme';
import { UserFacingError } from '../../utils/errors';
import type { CardSheetProps } from './card-sheet';

const ELEMENT_ID = 'stripe-payment-element';

async function loadStripeClient(publishableKey: string): Promise<Stripe> {
  const stripe = await loadStripe(publishableKey).catch(() => null);
  if (!stripe)
    throw new UserFacingError("The card form didn't load. Check your connection and try again.");
  return stripe;
}

function BankChallenge({ request, onFinish, onError }: CardSheetProps): null {
  useEffect(() => {
    loadStripeClient(request.publishableKey)
      .then((stripe) => stripe.handleNextAction({ clientSecret: request.clientSecret }))
      .then(() => onFinish(true), onError);
  }, [request, onFinish, onError]);
  return null;
}

function CardSetupDialog({ request, onFinish, onError }: CardSheetProps): ReactElement {
  const [theme] = useState<'night' | 'stripe'>(useIsDarkTheme() ? 'night' : 'stripe');
  const [client, setClient] = useState<{ stripe: Stripe; elements: StripeElements } | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    loadStripeClient(request.publishableKey)
      .then((stripe) => {
        const elements = stripe.elements({
          clientSecret: request.clientSecret,
          appearance: { theme },
        });
        elements.create('payment').mount(`#${ELEMENT_ID}`);
        setClient({ stripe, elements });
      })
      .catch(onError);
  }, [request, theme, onError]);

  async function saveCard(): Promise<void> {
    if (!client) return;
    const { error } = await client.stripe.confirmSetup({
      elements: client.elements,
      redirect: 'if_required',
    });
    if (error) setErrorMessage(error.message);
    else onFinish(true);
  }

  return (
    <Dialog
      title="Add a card"
      onClose={() => onFinish(false)}
      primaryAction={<Button label="Save card" isDisabled={!client} onPress={saveCard} />}
    >
      <View id={ELEMENT_ID} />
      {errorMessage ? <Notice tone="bad" message={errorMessage} /> : null}
    </Dialog>
  );
}

export function StripeCardSheet(props: CardSheetProps): ReactElement {
  return props.request.purpose === 'setup' ? (
    <CardSetupDialog {...props} />
  ) : (
    <BankChallenge {...props} />
  );
}
