import type { Shop } from '@wirehand/core';

export interface StepProps {
  shop: Shop;
  onContinue: () => void;
}
