import {
  addCalendarDays,
  type AssignmentActivity,
  formatDay,
  MAX_PAGE_SIZE,
  type Position,
} from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSession } from '../../api/session-context';
import { useActivity } from '../../api/timecards';
import { SiteMap } from '../../components/map/SiteMap';
import { Avatar } from '../../components/ui/Avatar';
import { RowsCard } from '../../components/ui/Card';
import { FactBand } from '../../components/ui/facts';
import { IconButton } from '../../components/ui/IconButton';
import { Column, layoutStyles, Row } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { PeriodPicker } from '../../components/ui/PeriodPicker';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { readOwnPosition } from '../../services/location';
import { SPACING } from '../../theme/tokens';
import { ATTENDANCE_PILLS } from '../../utils/status-pills';
import { PunchRow, toMapPins } from './PunchRow';

function ActivityCard({
  activity,
  date,
  onShowOnMap,
}: {
  activity: AssignmentActivity;
  date: string;
  onShowOnMap: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const { traineeName, job, attendance, punches } = activity;
  return (
    <RowsCard>
      <Row>
        <Column fill>
          <ListRow
            leading={<Avatar name={traineeName} />}
            title={traineeName}
            detail={job.title}
            onPress={() => navigation.navigate('Job', { jobId: job.id })}
          >
            {attendance ? (
              <Pill {...ATTENDANCE_PILLS[attendance]} />
            ) : (
              punches.length === 0 && <Pill tone="neutral" label="No punches" />
            )}
          </ListRow>
        </Column>
        <IconButton icon="scan" label={`Show ${job.title} on the map`} onPress={onShowOnMap} />
      </Row>
      {punches.map((punch) => (
        <PunchRow key={punch.id} punch={punch} date={date} />
      ))}
    </RowsCard>
  );
}

export function ActivityMapScreen(): ReactElement {
  const { today } = useSession();
  const [date, setDate] = useState(today);
  const [selectedJobId, setSelectedJobId] = useState<string | null>(null);
  const [ownPosition, setOwnPosition] = useState<Position | null>(null);
  const activityQuery = useActivity({ date, limit: MAX_PAGE_SIZE });
  const activities = activityQuery.data ?? [];
  const mapHeight = Math.min(320, useWindowDimensions().height * 0.3);

  const selectedActivities = activities.filter(({ job }) => job.id === selectedJobId);
  const mappedActivities = selectedActivities.length > 0 ? selectedActivities : activities;
  const fences = [...new Map(mappedActivities.map(({ job }) => [job.id, job])).values()];
  const pins = mappedActivities.flatMap(({ punches, traineeName }) =>
    toMapPins(punches, traineeName),
  );
  if (ownPosition) pins.push({ ...ownPosition, id: 'user', label: 'You', kind: 'user' });

  const facts = [
    { label: 'Assigned', value: activities.length },
    {
      label: 'On the clock',
      value: activities.filter(({ attendance }) => attendance === 'on_clock').length,
    },
    {
      label: 'Outside fence',
      value: activities
        .flatMap(({ punches }) => punches)
        .filter(({ location }) => location?.insideFence === false).length,
    },
  ];
  return (
    <Screen
      title="Activity map"
      actions={
        <IconButton
          isOnGradient
          icon="locate"
          label="Show my position"
          onPress={() => readOwnPosition().then(setOwnPosition)}
        />
      }
      headerContent={
        <PeriodPicker
          label={date === today ? 'Today' : formatDay(date)}
          unit="day"
          isAtEnd={date >= today}
          onStep={(direction) => setDate(addCalendarDays(date, direction))}
        />
      }
    >
      {fences.length > 0 && (
        <View style={[layoutStyles.readableWidth, styles.map]}>
          <SiteMap fences={fences} pins={pins} height={mapHeight} />
        </View>
      )}
      <PagedList
        query={activityQuery}
        renderItem={(activity) => (
          <ActivityCard
            activity={activity}
            date={date}
            onShowOnMap={() =>
              setSelectedJobId(selectedJobId === activity.job.id ? null : activity.job.id)
            }
          />
        )}
        empty={{
          icon: 'map',
          title: 'No active assignments',
          message: 'Clock-ins and clock-outs appear here once a job starts.',
        }}
        header={activities.length > 0 && <FactBand facts={facts} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { padding: SPACING.page, paddingBottom: 0 } });
