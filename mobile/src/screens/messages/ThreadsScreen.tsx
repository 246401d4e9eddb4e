import { formatDate, formatTime, getShopName, type ThreadView } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useThreads } from '../../api/messages';
import { useSession } from '../../api/session-context';
import { MessageButton } from '../../components/MessageButton';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../navigation/use-app-navigation';

export const DELETED_MESSAGE_TEXT = 'Message deleted';

function ThreadCard({ thread }: { thread: ThreadView }): ReactElement {
  const navigation = useAppNavigation();
  const { today, role } = useSession();
  const { jobTitle, lastMessageAt, unreadCount } = thread;
  const subject = jobTitle ?? 'Support';
  const isAdmin = role === 'admin';
  return (
    <Card onPress={() => navigation.navigate('Thread', { threadId: thread.id })}>
      <ListRow
        icon={jobTitle ? 'briefcase' : 'help-buoy'}
        title={
          isAdmin ? `${getShopName({ legalName: thread.contractorName })} · ${subject}` : subject
        }
        detail={thread.preview?.replace(/\s+/g, ' ') ?? DELETED_MESSAGE_TEXT}
        trailing={
          <AppText variant="caption" color="hint">
            {lastMessageAt.startsWith(today)
              ? formatTime(lastMessageAt)
              : formatDate(lastMessageAt, 'MMM d')}
          </AppText>
        }
      >
        {unreadCount > 0 && <Pill tone="info" label={`${unreadCount} unread`} />}
        {isAdmin && thread.isAwaitingAdmin && <Pill tone="waiting" label="Unanswered" />}
      </ListRow>
    </Card>
  );
}

export function ThreadsScreen(): ReactElement {
  const { contractor } = useSession();
  const threadsQuery = useThreads({});
  return (
    <Screen title="Messages">
      <PagedList
        query={threadsQuery}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        header={
          contractor && <MessageButton label="Message support" contractorId={contractor.id} />
        }
        empty={{
          icon: 'chatbubbles',
          title: 'No messages yet',
          message: contractor
            ? 'Ask support anything, or message an admin from a job.'
            : 'Messages from shops appear here, unanswered first.',
        }}
      />
    </Screen>
  );
}
