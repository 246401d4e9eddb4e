import type { RouteInput } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useOpenThread } from '../api/messages';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { Button } from './ui/Button';

/** Opens the shop's support thread, or the thread of `jobId`. */
export function MessageButton({
  label,
  ...subject
}: { label: string } & RouteInput<'openThread'>): ReactElement {
  const navigation = useAppNavigation();
  const openThread = useOpenThread();

  async function showThread(): Promise<void> {
    const { id } = await openThread(subject);
    navigation.navigate('Thread', { threadId: id });
  }
  return (
    <Button
      variant="tinted"
      icon={subject.jobId ? undefined : 'chatbubble-outline'}
      label={label}
      requiresConnection
      onPress={showThread}
    />
  );
}
