import { ONBOARDING_STEPS, type OnboardingStep } from '@wirehand/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/layout';
import { Touchable } from '../../components/ui/Touchable';
import { FIXED_COLORS } from '../../theme/tokens';

export const STEP_TEXTS: Record<OnboardingStep, { label: string; title: string }> = {
  profile: { label: 'Profile', title: 'Business profile' },
  license: { label: 'License', title: 'Your license' },
  agreement: { label: 'Agreement', title: 'Agreement' },
  payment: { label: 'Payment', title: 'Payment method' },
};

interface StepIndicatorProps {
  currentIndex: number;
  finishedCount: number;
  onSelect: (index: number) => void;
}

export function StepIndicator({
  currentIndex,
  finishedCount,
  onSelect,
}: StepIndicatorProps): ReactElement {
  return (
    <Column gap={10}>
      <View style={styles.progress}>
        <ProgressBar
          aria-label="Setup progress"
          progress={finishedCount / ONBOARDING_STEPS.length}
          color={FIXED_COLORS.onGradient}
          style={styles.track}
        />
      </View>
      <Row gap={0} justify="space-around">
        {ONBOARDING_STEPS.map((step, index) => (
          <Touchable
            key={step}
            aria-label={`Step ${index + 1}: ${STEP_TEXTS[step].label}`}
            disabled={index > finishedCount}
            onPress={() => onSelect(index)}
            style={styles.step}
          >
            <View style={[styles.circle, index === currentIndex && styles.currentCircle]}>
              {index < finishedCount ? (
                <Icon name="checkmark" size={16} color="onGradient" />
              ) : (
                <AppText variant="captionStrong" color="onGradient">
                  {index + 1}
                </AppText>
              )}
            </View>
            <AppText
              variant={index === currentIndex ? 'captionStrong' : 'caption'}
              color="onGradient"
              maxFontSizeMultiplier={1.2}
            >
              {STEP_TEXTS[step].label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { height: 4 },
  track: { borderRadius: 2, backgroundColor: FIXED_COLORS.gradientPanel },
  step: { alignItems: 'center', gap: 2 },
  circle: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.gradientPanel,
  },
  currentCircle: { borderWidth: 2, borderColor: FIXED_COLORS.onGradient },
});
