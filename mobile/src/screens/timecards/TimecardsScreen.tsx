import { MAX_TIMECARD_COUNT, TIMECARD_FILTERS, type TimecardFilter } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useHasAccess } from '../../api/session-context';
import { useTimecards, useTimecardTotals } from '../../api/timecards';
import { ChoiceTiles } from '../../components/ui/choices';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import type { ScreenParams } from '../../navigation/param-lists';
import { useOpenTab } from '../../navigation/use-app-navigation';
import { TIMECARD_PILLS } from '../../utils/status-pills';
import { BulkApprovalFooter } from './BulkApprovalFooter';
import { TimecardCard } from './TimecardCard';
import { TimecardScopeFilters } from './TimecardScopeFilters';

const FILTER_DETAILS: Record<TimecardFilter, EmptyStateProps> = {
  pending: {
    icon: 'time',
    title: 'Nothing to approve',
    message: 'A timecard appears here when a trainee clocks out.',
  },
  approved: {
    icon: 'checkmark-circle',
    title: 'No approved timecards',
    message: 'Approved, resolved and invoiced timecards appear here.',
  },
  disputed: {
    icon: 'alert-circle',
    title: 'No disputes',
    message: 'Timecards waiting for an admin appear here.',
  },
};

function formatCappedCount(count: number | undefined): string | undefined {
  return count !== undefined && count >= MAX_TIMECARD_COUNT
    ? `${MAX_TIMECARD_COUNT - 1}+`
    : count?.toString();
}

export function TimecardsScreen({
  filter = 'pending',
  jobId,
  weekStart,
}: ScreenParams<'Timecards'>): ReactElement {
  const openTab = useOpenTab();
  const isMember = useHasAccess('activeMember');
  const scope = { jobId, weekStart };
  const cardsQuery = useTimecards({ ...scope, filter });
  const { data: totals } = useTimecardTotals(scope);
  const choices = TIMECARD_FILTERS.map((value) => ({
    ...TIMECARD_PILLS[value],
    value,
    icon: FILTER_DETAILS[value].icon,
    figure: formatCappedCount(totals?.counts[value]),
  }));

  return (
    <Screen title="Timecards">
      <PagedList
        query={cardsQuery}
        renderItem={(card) => <TimecardCard card={card} />}
        empty={FILTER_DETAILS[filter]}
        header={
          <>
            <ChoiceTiles
              label="Show"
              choices={choices}
              value={filter}
              onChange={(value) => openTab('Timecards', { ...scope, filter: value })}
            />
            <TimecardScopeFilters
              scope={scope}
              onChange={(newScope) => openTab('Timecards', { ...newScope, filter })}
            />
          </>
        }
      />
      {isMember && filter === 'pending' && totals && <BulkApprovalFooter totals={totals} />}
    </Screen>
  );
}
