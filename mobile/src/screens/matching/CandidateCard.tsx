import { type Candidate, formatCount, formatHours } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useOfferJob } from '../../api/matching';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { formatRate } from '../jobs/JobCard';

export function CandidateCard({
  jobId,
  candidate,
  hasOpenSeat,
}: {
  jobId: string;
  candidate: Candidate;
  hasOpenSeat: boolean;
}): ReactElement {
  const { id: traineeId, name, blocker, warning, pastJobCount } = candidate;
  const offerJob = useOfferJob();
  const offerButton = (
    <Button
      label="Offer"
      accessibilityLabel={`Offer to ${name}`}
      requiresConnection
      isDisabled={!hasOpenSeat}
      onPress={() => offerJob({ jobId, traineeId })}
    />
  );
  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        detail={`${formatRate(candidate.hourlyPayRateCents)} · ${formatHours(candidate.bookedMinutes)} booked that week`}
        trailing={!blocker && offerButton}
      >
        {!blocker && <Pill tone="good" label="Available" />}
        {candidate.isRequested && <Pill tone="info" icon="star" label="Requested" />}
        {pastJobCount > 0 && (
          <Pill tone="neutral" label={`${formatCount(pastJobCount, 'job')} with this shop`} />
        )}
      </ListRow>
      {blocker ? <Notice tone="neutral" icon="close-circle" message={blocker} /> : null}
      {warning ? <Notice tone="waiting" message={warning} /> : null}
    </Card>
  );
}
