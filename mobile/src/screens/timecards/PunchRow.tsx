import {
  formatDateTime,
  formatDistance,
  formatTime,
  type PunchKind,
  type PunchView,
} from '@wirehand/core';
import type { ReactElement } from 'react';
import type { MapPin } from '../../components/map/map-model';
import { AppText } from '../../components/ui/AppText';
import type { IconName } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import type { PillContent } from '../../components/ui/Pill';

const PUNCH_STYLES: Record<PunchKind, { label: string; icon: IconName }> = {
  in: { label: 'Clock-in', icon: 'log-in' },
  out: { label: 'Clock-out', icon: 'log-out' },
  break_start: { label: 'Break start', icon: 'pause' },
  break_end: { label: 'Break end', icon: 'play' },
};

function describePunch({ location, isManual, isSuperseded }: PunchView): PillContent {
  if (isSuperseded) return { tone: 'neutral', label: 'Not counted' };
  if (!location)
    return { tone: 'neutral', label: isManual ? 'Entered by an admin' : 'No location' };
  return location.insideFence
    ? { tone: 'good', label: 'On site' }
    : { tone: 'bad', label: `Outside, ${formatDistance(location.distanceM)} from the pin` };
}

export function toMapPins(punches: PunchView[], traineeName: string): MapPin[] {
  return punches.flatMap((punch): MapPin[] => {
    const { id, kind, at, location } = punch;
    if (!location || punch.isSuperseded) return [];
    const label = `${traineeName} ${PUNCH_STYLES[kind].label} ${formatTime(at)}: ${describePunch(punch).label}`;
    return [
      {
        id,
        label,
        lat: location.lat,
        lng: location.lng,
        kind: location.insideFence ? 'inside' : 'outside',
      },
    ];
  });
}

export function PunchRow({ punch, date }: { punch: PunchView; date: string }): ReactElement {
  const { label, icon } = PUNCH_STYLES[punch.kind];
  const pill = describePunch(punch);
  const time = punch.at.startsWith(date) ? formatTime(punch.at) : formatDateTime(punch.at);
  return (
    <ListRow icon={icon} tone={pill.tone} title={`${label} · ${time}`}>
      <AppText variant="captionStrong" color={pill.tone}>
        {pill.label}
      </AppText>
    </ListRow>
  );
}
