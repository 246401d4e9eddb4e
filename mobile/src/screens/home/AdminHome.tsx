import { useLinkTo } from '@react-navigation/native';
import { type AttentionItem, formatDate } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useAttention, useBadgeCounts, useMarkAlertSeen } from '../../api/overview';
import { useSession } from '../../api/session-context';
import { HeaderShortcuts } from '../../components/HeaderShortcuts';
import { RowsCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import type { IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Grid, Row } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';
import { useAppNavigation, useOpenTab } from '../../navigation/use-app-navigation';
import type { Tone } from '../../theme/tokens';
import { LauncherTile } from './LauncherTile';

const TOPIC_STYLES: Record<AttentionItem['topic'], { icon: IconName; tone: Tone }> = {
  alert: { icon: 'alert-circle', tone: 'bad' },
  deletion: { icon: 'trash', tone: 'bad' },
  account: { icon: 'business', tone: 'info' },
  job: { icon: 'briefcase', tone: 'info' },
  trainee: { icon: 'person', tone: 'waiting' },
  timecard: { icon: 'time', tone: 'waiting' },
  money: { icon: 'cash', tone: 'good' },
};

function Launcher(): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { data: counts } = useBadgeCounts({});
  return (
    <Grid minWidth={86}>
      <LauncherTile
        label="Trainees"
        icon="school"
        gradient="jobs"
        badgeCount={counts?.trainees}
        onPress={() => navigation.navigate('Trainees')}
      />
      <LauncherTile
        label="Timecards"
        icon="time"
        gradient="timecards"
        badgeCount={counts?.timecards}
        onPress={() => openTab('Timecards', { filter: 'disputed' })}
      />
      <LauncherTile
        label="Invoices"
        icon="receipt"
        gradient="money"
        badgeCount={counts?.invoices}
        onPress={() => openTab('Invoices')}
      />
      <LauncherTile
        label="Jobs"
        icon="briefcase"
        gradient="waiting"
        onPress={() => openTab('Jobs')}
      />
      <LauncherTile
        label="Map"
        icon="map"
        gradient="good"
        onPress={() => navigation.navigate('ActivityMap')}
      />
      <LauncherTile
        label="Platform"
        icon="options"
        gradient="settings"
        onPress={() => navigation.navigate('PlatformSettings')}
      />
    </Grid>
  );
}

function AttentionRow({
  item: { topic, title, detail, link, alertId },
}: {
  item: AttentionItem;
}): ReactElement {
  const linkTo = useLinkTo();
  const markAlertSeen = useMarkAlertSeen();
  return (
    <Row>
      <Column fill>
        <ListRow
          {...TOPIC_STYLES[topic]}
          title={title}
          detail={detail}
          onPress={() => linkTo(link)}
        />
      </Column>
      {alertId ? (
        <IconButton
          icon="checkmark"
          label={`Mark as seen: ${title}`}
          onPress={() => markAlertSeen({ alertId })}
        />
      ) : null}
    </Row>
  );
}

export function AdminHome(): ReactElement {
  const { today } = useSession();
  const attentionQuery = useAttention({});
  return (
    <Screen
      title="Admin"
      subtitle={formatDate(today, 'EEEE, MMMM d')}
      actions={<HeaderShortcuts />}
    >
      <QueryView query={attentionQuery}>
        {(items) => (
          <ScrollBody>
            <Launcher />
            <Section title="Attention">
              {items.length === 0 ? (
                <EmptyState
                  icon="checkmark-done"
                  tone="good"
                  title="All caught up"
                  message="Reviews, disputes and overdue items appear here."
                />
              ) : (
                <RowsCard>
                  {items.map((item, index) => (
                    <AttentionRow key={item.alertId ?? `${index}${item.link}`} item={item} />
                  ))}
                </RowsCard>
              )}
            </Section>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
