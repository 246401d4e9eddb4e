import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, type Tone } from '../../theme/tokens';
import { useToneColors } from '../../theme/use-theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';

export interface PillContent {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillContent): ReactElement {
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: useToneColors(tone).tint }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.pill },
});
