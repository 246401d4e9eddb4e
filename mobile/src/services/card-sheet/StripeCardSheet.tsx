import {
  handleNextAction,
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  PaymentSheetError,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import { addEventListener, createURL } from 'expo-linking';
import { useEffect } from 'react';
import { UserFacingError } from '../../utils/errors';
import type { CardSheetProps, CardSheetRequest } from './card-sheet';

async function presentSheet({
  purpose,
  publishableKey,
  clientSecret,
}: CardSheetRequest): Promise<boolean> {
  const returnURL = createURL('stripe-redirect');
  await initStripe({ publishableKey });
  if (purpose === 'authentication') {
    // The server reads the outcome from the processor, so a failed challenge needs no handling here.
    await handleNextAction(clientSecret, returnURL);
    return true;
  }

  // No customer key is passed: with one, the sheet would let users remove their only card.
  const setup = await initPaymentSheet({
    setupIntentClientSecret: clientSecret,
    merchantDisplayName: 'Wirehand',
    returnURL,
  });
  const { error } = setup.error ? setup : await presentPaymentSheet();
  if (error?.code === PaymentSheetError.Canceled) return false;
  if (error) throw new UserFacingError(error.localizedMessage ?? error.message);
  return true;
}

export function StripeCardSheet({ request, onFinish, onError }: CardSheetProps): null {
  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => void handleURLCallback(url));
    presentSheet(request).then(onFinish, onError);
    return () => subscription.remove();
  }, [request, onFinish, onError]);
  return null;
}
