import type { IntentCredentials } from '@wirehand/core';

export interface CardSheetRequest extends IntentCredentials {
  /** `setup` saves a card. `authentication` runs the bank's challenge for a payment. */
  purpose: 'setup' | 'authentication';
}

/** The processor's sheet. It opens when mounted and calls exactly one of its callbacks. */
export interface CardSheetProps {
  request: CardSheetRequest;
  onFinish: (isCompleted: boolean) => void;
  onError: (error: unknown) => void;
}
