import type { ReactElement } from 'react';
import { useRecordOfferAnswer, useWithdrawOffer } from '../../api/matching';
import { Button } from '../../components/ui/Button';
import { Grid } from '../../components/ui/layout';

export function OfferActions({ assignmentId }: { assignmentId: string }): ReactElement {
  const recordAnswer = useRecordOfferAnswer();
  const withdrawOffer = useWithdrawOffer();
  return (
    <Grid minWidth={96} gap={8}>
      <Button
        variant="tinted"
        tone="good"
        label="Accepted"
        accessibilityLabel="Record as accepted"
        requiresConnection
        onPress={() => recordAnswer({ assignmentId, answer: 'accepted' })}
      />
      <Button
        variant="tinted"
        tone="bad"
        label="Declined"
        accessibilityLabel="Record as declined"
        requiresConnection
        onPress={() => recordAnswer({ assignmentId, answer: 'declined' })}
      />
      <Button
        variant="tinted"
        label="Withdraw"
        requiresConnection
        onPress={() => withdrawOffer({ assignmentId })}
      />
    </Grid>
  );
}
