import type { ReactElement } from 'react';
import { Image } from 'react-native';
import logoImage from '../../assets/logo.png';
import { GradientView } from './ui/GradientView';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <GradientView gradient="settings" style={{ padding: size * 0.15, borderRadius: size * 0.3 }}>
      <Image aria-hidden source={logoImage} style={{ width: size * 0.7, height: size * 0.7 }} />
    </GradientView>
  );
}
