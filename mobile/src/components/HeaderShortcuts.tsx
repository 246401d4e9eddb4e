import type { ReactElement } from 'react';
import { useBadgeCounts } from '../api/overview';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { IconButton } from './ui/IconButton';

/** The notification and settings buttons in the header of Home. */
export function HeaderShortcuts(): ReactElement {
  const navigation = useAppNavigation();
  const { data: counts } = useBadgeCounts({});
  return (
    <>
      <IconButton
        isOnGradient
        icon="notifications-outline"
        label="Notifications"
        badgeCount={counts?.notifications}
        onPress={() => navigation.navigate('Notifications')}
      />
      <IconButton
        isOnGradient
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
