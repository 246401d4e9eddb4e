import {
  MANDATORY_EMAIL_CATEGORIES,
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '@wirehand/core';
import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { useEmailPreferences, useSetEmailPreference } from '../../api/accounts';
import { AppText } from '../../components/ui/AppText';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useGuardedPress } from '../../components/ui/Touchable';
import { useIsOnline } from '../../stores/connectivity-store';
import { CATEGORY_DETAILS } from '../notifications/category-details';

function CategoryRow({
  category,
  isEnabled,
}: {
  category: NotificationCategory;
  isEnabled: boolean;
}): ReactElement {
  const { label, icon } = CATEGORY_DETAILS[category];
  const setEmailPreference = useSetEmailPreference();
  const isOnline = useIsOnline();
  const { handlePress: toggleEmails, isBusy } = useGuardedPress(() =>
    setEmailPreference({ category, isEnabled: !isEnabled }),
  );
  const control = MANDATORY_EMAIL_CATEGORIES.includes(category) ? (
    <Pill tone="neutral" label="Always on" />
  ) : (
    <Switch
      aria-label={label}
      value={isEnabled}
      disabled={!isOnline || isBusy}
      onValueChange={toggleEmails}
    />
  );
  return <ListRow icon={icon} title={label} trailing={control} />;
}

export function EmailPreferencesScreen(): ReactElement {
  const preferencesQuery = useEmailPreferences({});
  return (
    <Screen title="Notifications">
      <QueryView query={preferencesQuery}>
        {({ mutedCategories }) => (
          <ScrollBody>
            <AppText color="secondary">
              Everything appears in the app. Choose what we also send by email.
            </AppText>
            <RowsCard>
              {NOTIFICATION_CATEGORIES.map((category) => (
                <CategoryRow
                  key={category}
                  category={category}
                  isEnabled={!mutedCategories.includes(category)}
                />
              ))}
            </RowsCard>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
