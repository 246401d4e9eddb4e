import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { CountBadge, formatLabelWithCount } from '../../components/ui/CountBadge';
import type { IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Column } from '../../components/ui/layout';
import type { GradientName } from '../../theme/tokens';

interface LauncherTileProps {
  label: string;
  icon: IconName;
  gradient: GradientName;
  figure?: string | number;
  badgeCount?: number;
  onPress: () => void;
}

export function LauncherTile({
  label,
  icon,
  gradient,
  figure,
  badgeCount,
  onPress,
}: LauncherTileProps): ReactElement {
  const isLauncher = figure === undefined;
  return (
    <Card
      accessibilityLabel={
        isLauncher ? formatLabelWithCount(label, badgeCount) : `${label}: ${figure}`
      }
      onPress={onPress}
      style={[styles.tile, isLauncher && styles.launcher]}
    >
      <View>
        <IconTile icon={icon} gradient={gradient} size={isLauncher ? 44 : 36} />
        <CountBadge count={badgeCount} />
      </View>
      <Column gap={0}>
        {!isLauncher && <AppText variant="section">{figure}</AppText>}
        <AppText variant="captionStrong" color="secondary">
          {label}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-start',
    gap: 8,
    padding: 12,
  },
  launcher: { alignItems: 'center', paddingHorizontal: 4 },
});
