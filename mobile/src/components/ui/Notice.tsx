import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type Tone } from '../../theme/tokens';
import { useToneColors } from '../../theme/use-theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { type PressHandler, Touchable } from './Touchable';

const ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  waiting: 'time',
  bad: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: PressHandler };
}

export function Notice({
  tone,
  message,
  title,
  icon = ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: useToneColors(tone).tint }]}
    >
      <Icon name={icon} color={tone} />
      <Column fill gap={2} style={styles.text}>
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText color={tone}>{message}</AppText>
      </Column>
      {action && (
        <Touchable onPress={action.onPress}>
          <AppText variant="label" color={tone} align="right" style={styles.action}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
  },
  text: { paddingVertical: 10 },
  action: { textDecorationLine: 'underline' },
});
