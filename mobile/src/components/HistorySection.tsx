import { formatDateTime, type HistoryEntry } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { AppText } from './ui/AppText';
import { RowsCard } from './ui/Card';
import { Column } from './ui/layout';
import { Section } from './ui/Section';

const COLLAPSED_ENTRY_COUNT = 4;

export function HistorySection({ entries }: { entries: HistoryEntry[] }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const expandAction = {
    label: 'See all',
    accessibilityLabel: 'See all history',
    onPress: () => setIsExpanded(true),
  };
  return (
    <Section
      title="History"
      icon="list"
      action={visibleEntries.length < entries.length ? expandAction : undefined}
    >
      <RowsCard>
        {visibleEntries.map((entry) => (
          <Column key={entry.id} gap={2}>
            <AppText variant="label">{entry.summary}</AppText>
            {entry.note ? <AppText color="secondary">{entry.note}</AppText> : null}
            <AppText
              variant="caption"
              color="hint"
            >{`${entry.actorName} · ${formatDateTime(entry.at)}`}</AppText>
          </Column>
        ))}
      </RowsCard>
    </Section>
  );
}
