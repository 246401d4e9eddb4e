import { getLockReason } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useSession } from '../../api/session-context';
import { AccountStatusScreen } from '../onboarding/AccountStatusScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { AdminHome } from './AdminHome';
import { ContractorHome } from './ContractorHome';

export function HomeScreen(): ReactElement {
  const { contractor } = useSession();
  if (!contractor) return <AdminHome />;
  if (contractor.status === 'onboarding') return <OnboardingScreen />;
  return getLockReason(contractor) ? <AccountStatusScreen /> : <ContractorHome />;
}
