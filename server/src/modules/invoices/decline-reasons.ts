const REASONS_BY_CODE = new Map([
  ['insufficient_funds', "The card doesn't have enough funds."],
  ['expired_card', 'The card has expired.'],
  ['incorrect_cvc', "The card's security code is wrong."],
  ['incorrect_number', 'The card number is no longer valid.'],
  ['card_velocity_exceeded', 'The card is over its spending limit.'],
  ['processing_error', "The bank couldn't process the card."],
  ['authentication_required', 'Your bank wants you to confirm this payment. Press Pay to do that.'],
  ['payment_intent_authentication_failure', "Your bank couldn't confirm that it was you."],
]);

/** Codes such as `stolen_card` get the general wording on purpose, as the processor advises. */
export function describeDecline(declineCode: string | null): string {
  return REASONS_BY_CODE.get(declineCode ?? '') ?? 'Your bank declined the card.';
}
