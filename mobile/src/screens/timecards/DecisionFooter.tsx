import { routes, type TimecardDetail } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useHasAccess } from '../../api/session-context';
import { useApproveTimecard, useDisputeTimecard } from '../../api/timecards';
import { TextDialog } from '../../components/form/form-dialogs';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { DialogButton } from '../../components/ui/DialogButton';
import { Footer } from '../../components/ui/Footer';
import { Grid } from '../../components/ui/layout';
import { ResolveDialog } from './ResolveDialog';

export function DecisionFooter({ card }: { card: TimecardDetail }): ReactElement | null {
  const { id: timecardId, version, status } = card;
  const isAdmin = useHasAccess('admin');
  const approveTimecard = useApproveTimecard();
  const disputeTimecard = useDisputeTimecard();

  if (isAdmin && status === 'disputed') {
    return (
      <Footer offlineAction="resolve">
        <DialogButton variant="filled" label="Resolve">
          {(controls) => <ResolveDialog {...controls} card={card} />}
        </DialogButton>
      </Footer>
    );
  }
  if (!card.canDispute) return null;

  const disputeLabel = isAdmin && status !== 'pending' ? 'Reopen' : 'Dispute';
  return (
    <Footer offlineAction="approve or dispute">
      {card.isOnClock && (
        <AppText variant="caption" color="secondary" align="center">
          You can approve once the trainee clocks out.
        </AppText>
      )}
      <Grid gap={8}>
        <DialogButton
          variant={status === 'pending' ? 'filled' : 'tinted'}
          tone="bad"
          icon="close"
          label={disputeLabel}
        >
          {(controls) => (
            <TextDialog
              {...controls}
              title={`${disputeLabel} this timecard`}
              message="Say what is wrong. It isn't billed until an admin resolves it."
              label="Reason"
              submitLabel={disputeLabel}
              tone="bad"
              field={routes.disputeTimecard.input.shape.reason}
              onSubmit={(reason) => disputeTimecard({ timecardId, reason })}
            />
          )}
        </DialogButton>
        {status === 'pending' && (
          <Button
            tone="good"
            icon="checkmark"
            label="Approve"
            requiresConnection
            isDisabled={card.isOnClock}
            onPress={() => approveTimecard({ timecardId, version })}
          />
        )}
      </Grid>
    </Footer>
  );
}
