import { getShopName, type ThreadView } from '@wirehand/core';
import { type ReactElement, useContext, useEffect } from 'react';
import { useMarkThreadRead, useMessages, useThread } from '../../api/messages';
import { useHasAccess } from '../../api/session-context';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { getPagingProps } from '../../components/ui/PagedList';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import type { ScreenParams } from '../../navigation/param-lists';
import { ScreenContext } from '../../navigation/screen-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';

function useReadMark(thread: ThreadView | undefined, newestSequence: number | undefined): void {
  const markThreadRead = useMarkThreadRead();
  const { isFocused } = useContext(ScreenContext);
  const unreadThreadId = isFocused && thread && thread.unreadCount > 0 ? thread.id : undefined;
  useEffect(() => {
    if (!unreadThreadId || newestSequence === undefined) return;
    // A mark that fails is sent again the next time that the thread is opened.
    markThreadRead({ threadId: unreadThreadId, sequence: newestSequence }).catch(() => undefined);
  }, [unreadThreadId, newestSequence, markThreadRead]);
}

export function ThreadScreen({ threadId }: ScreenParams<'Thread'>): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useHasAccess('admin');
  const { data: thread } = useThread({ threadId });
  const messagesQuery = useMessages({ threadId });

  useReadMark(thread, messagesQuery.data?.[0]?.sequence);

  const jobId = thread?.jobId;
  const peerName =
    isAdmin && thread ? getShopName({ legalName: thread.contractorName }) : 'Wirehand admins';
  return (
    <Screen
      title={thread?.jobTitle ?? 'Support'}
      subtitle={peerName}
      actions={
        jobId ? (
          <IconButton
            isOnGradient
            icon="briefcase-outline"
            label="Open the job"
            onPress={() => navigation.navigate('Job', { jobId })}
          />
        ) : null
      }
    >
      <QueryView query={messagesQuery}>
        {(messages) => (
          <>
            {messages.length === 0 ? (
              <ScrollBody>
                <EmptyState
                  icon="chatbubble"
                  title="No messages yet"
                  message="Write the first one below."
                />
              </ScrollBody>
            ) : (
              <CardList
                {...getPagingProps(messagesQuery)}
                inverted
                refreshControl={undefined}
                renderItem={({ item }) => (
                  <MessageBubble
                    message={item}
                    isReadByPeer={item.sequence <= (thread?.peerReadSequence ?? 0)}
                  />
                )}
              />
            )}
            <Composer threadId={threadId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
