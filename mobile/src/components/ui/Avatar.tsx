import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { GradientView } from './GradientView';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const initials = name
    .split(' ')
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
  return (
    <View aria-hidden>
      <GradientView
        style={{
          width: size,
          height: size,
          borderRadius: size / 2,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <AppText
          variant={size > 40 ? 'section' : 'label'}
          color="onGradient"
          maxFontSizeMultiplier={1.2}
        >
          {initials}
        </AppText>
      </GradientView>
    </View>
  );
}
