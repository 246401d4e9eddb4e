import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './layout';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText role="heading" aria-level={2} variant="section" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    paddingVertical: 24,
    paddingHorizontal: 16,
  },
  action: { minWidth: 160 },
});
