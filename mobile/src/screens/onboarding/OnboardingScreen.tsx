import {
  findUnfinishedStep,
  isApplicationOpen,
  ONBOARDING_STEPS,
  type OnboardingStep,
  type Shop,
} from '@wirehand/core';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useShop } from '../../api/shop';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { AgreementStep } from './AgreementStep';
import { LicenseStep } from './LicenseStep';
import { PaymentStep } from './PaymentStep';
import { ProfileStep } from './ProfileStep';
import type { StepProps } from './step-props';
import { STEP_TEXTS, StepIndicator } from './StepIndicator';

const STEP_COMPONENTS: Record<OnboardingStep, ComponentType<StepProps>> = {
  profile: ProfileStep,
  license: LicenseStep,
  agreement: AgreementStep,
  payment: PaymentStep,
};

function OnboardingSteps({ shop }: { shop: Shop }): ReactElement {
  const unfinishedStep = findUnfinishedStep(shop);
  const finishedCount = unfinishedStep
    ? ONBOARDING_STEPS.indexOf(unfinishedStep)
    : ONBOARDING_STEPS.length;
  // A resubmission starts from the top, since any step may need the fix.
  const [stepIndex, setStepIndex] = useState(shop.status === 'onboarding' ? finishedCount : 0);
  const currentIndex = Math.min(stepIndex, finishedCount, ONBOARDING_STEPS.length - 1);
  const step = ONBOARDING_STEPS[currentIndex] ?? 'profile';
  const Step = STEP_COMPONENTS[step];
  const navigation = useAppNavigation();

  return (
    <Screen
      title={STEP_TEXTS[step].title}
      subtitle={`Step ${currentIndex + 1} of ${ONBOARDING_STEPS.length}`}
      actions={
        <IconButton
          isOnGradient
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      headerContent={
        <StepIndicator
          currentIndex={currentIndex}
          finishedCount={finishedCount}
          onSelect={setStepIndex}
        />
      }
    >
      <Step shop={shop} onContinue={() => setStepIndex(currentIndex + 1)} />
    </Screen>
  );
}

export function OnboardingScreen(): ReactElement {
  const shopQuery = useShop({});
  if (shopQuery.data && isApplicationOpen(shopQuery.data.status))
    return <OnboardingSteps shop={shopQuery.data} />;
  return (
    <Screen title="Your application">
      <QueryView query={shopQuery}>
        {() => (
          <EmptyState
            icon="checkmark-circle"
            tone="good"
            title="Application submitted"
            message="Home shows where it stands."
          />
        )}
      </QueryView>
    </Screen>
  );
}
