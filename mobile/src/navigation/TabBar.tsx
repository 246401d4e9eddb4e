import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBadgeCounts } from '../api/overview';
import { useSession } from '../api/session-context';
import { Logo } from '../components/Logo';
import { AppText } from '../components/ui/AppText';
import { CountBadge, formatLabelWithCount } from '../components/ui/CountBadge';
import { Icon, type IconName } from '../components/ui/Icon';
import { Row } from '../components/ui/layout';
import { Touchable } from '../components/ui/Touchable';
import { RADII } from '../theme/tokens';
import { createStylesHook } from '../theme/use-theme';
import { useOpenTab } from './use-app-navigation';
import { listVisibleTabs } from './visible-tabs';

interface TabBarProps {
  activeTab: string | undefined;
  isRail?: boolean;
}

/** The role's tabs: a bar at the bottom of a phone, or a rail at the side of a wide screen. */
export function TabBar({ activeTab, isRail }: TabBarProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openTab = useOpenTab();
  const tabs = listVisibleTabs(useSession());
  const { data: counts } = useBadgeCounts({});
  if (tabs.length === 0) return null;

  return (
    <View
      role="navigation"
      style={
        isRail
          ? [styles.rail, { paddingTop: insets.top + 16 }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {isRail && (
        <Row gap={10}>
          <Logo size={36} />
          <AppText variant="section">Wirehand</AppText>
        </Row>
      )}
      <View role="tablist" style={!isRail && styles.barTabs}>
        {tabs.map(({ name, icon, badge }) => {
          const isActive = name === activeTab;
          const count = badge && counts?.[badge];
          const color = isActive ? 'accent' : 'hint';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={formatLabelWithCount(name, count)}
              onPress={() => openTab(name)}
              style={isRail ? [styles.railTab, isActive && styles.activeRailTab] : styles.barTab}
            >
              <View style={styles.icon}>
                <Icon
                  name={isActive ? icon : (`${icon}-outline` as IconName)}
                  size={22}
                  color={color}
                />
                <CountBadge count={count} />
              </View>
              <AppText
                variant={isRail ? 'label' : 'caption'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {name}
              </AppText>
              {isActive && !isRail && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  barTabs: { flexDirection: 'row' },
  barTab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 9 },
  underline: {
    position: 'absolute',
    bottom: 0,
    width: 36,
    height: 3,
    borderRadius: 3,
    backgroundColor: colors.accents.brand.text,
  },
  icon: { width: 38, alignItems: 'center' },
  rail: {
    width: 220,
    gap: 20,
    padding: 16,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  railTab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 12,
    paddingHorizontal: 8,
    borderRadius: RADII.control,
  },
  activeRailTab: { backgroundColor: colors.accents.brand.tint },
}));
