import { POSTING_BLOCKED_MESSAGE } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useSession } from '../../api/session-context';
import { Notice } from '../../components/ui/Notice';
import { useOpenTab } from '../../navigation/use-app-navigation';

export function PostingBlockedNotice(): ReactElement | null {
  const openTab = useOpenTab();
  const { contractor } = useSession();
  if (!contractor?.isPostingBlocked) return null;
  return (
    <Notice
      tone="bad"
      message={POSTING_BLOCKED_MESSAGE}
      action={{ label: 'Invoices', onPress: () => openTab('Invoices') }}
    />
  );
}
