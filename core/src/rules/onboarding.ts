import type { Shop } from '../contract/contractors.ts';
import type { ContractorStatus } from '../statuses.ts';

export const ONBOARDING_STEPS = ['profile', 'license', 'agreement', 'payment'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export function findUnfinishedStep(shop: Shop): OnboardingStep | null {
  if (!shop.legalName) return 'profile';
  if (!shop.licenseFile) return 'license';
  if (!shop.signature) return 'agreement';
  if (!shop.hasPaymentMethod) return 'payment';
  return null;
}

/** Whether the owner may change the license and submit, without going through a renewal. */
export function isApplicationOpen(status: ContractorStatus): boolean {
  return status === 'onboarding' || status === 'changes_requested';
}
