import { useLinkTo } from '@react-navigation/native';
import { formatDateTime, type NotificationView } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMarkNotificationsRead, useNotifications } from '../../api/notifications';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { type Choice, ChoiceChips } from '../../components/ui/choices';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { useIsOnline } from '../../stores/connectivity-store';
import { GRADIENTS } from '../../theme/tokens';
import { CATEGORY_DETAILS } from './category-details';

const FILTERS: Choice<'all' | 'unread'>[] = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
];

function NotificationCard({ notification }: { notification: NotificationView }): ReactElement {
  const { id, category, title, body, link, createdAt, isRead } = notification;
  const linkTo = useLinkTo();
  const isOnline = useIsOnline();
  const markRead = useMarkNotificationsRead();

  async function openSubject(): Promise<void> {
    linkTo(link);
    if (!isRead && isOnline) await markRead({ notificationId: id });
  }
  return (
    <Card onPress={openSubject} style={!isRead && styles.unread}>
      <ListRow
        icon={CATEGORY_DETAILS[category].icon}
        title={title}
        detail={body}
        isDetailUnlimited={category !== 'messages'}
      >
        {!isRead && <Pill tone="info" label="New" />}
        <AppText variant="caption" color="hint">
          {formatDateTime(createdAt)}
        </AppText>
      </ListRow>
    </Card>
  );
}

export function NotificationsScreen(): ReactElement {
  const [filter, setFilter] = useState<'all' | 'unread'>('all');
  const notificationsQuery = useNotifications({ filter });
  const markRead = useMarkNotificationsRead();
  return (
    <Screen
      title="Notifications"
      actions={
        <IconButton
          isOnGradient
          icon="checkmark-done"
          label="Mark all as read"
          onPress={() => markRead({})}
        />
      }
    >
      <PagedList
        query={notificationsQuery}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        header={<ChoiceChips label="Show" choices={FILTERS} value={filter} onChange={setFilter} />}
        empty={{
          icon: 'notifications',
          title: 'Nothing new',
          message: 'News about your jobs, timecards and invoices appears here.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  unread: { borderLeftWidth: 4, borderLeftColor: GRADIENTS.jobs[0], paddingLeft: 12 },
});
