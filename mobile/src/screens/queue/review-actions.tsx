import {
  canTransition,
  CONTRACTOR_TRANSITIONS,
  type ContractorStatus,
  routes,
  type Shop,
} from '@wirehand/core';
import type { ReactElement } from 'react';
import {
  useApproveContractor,
  useApproveLicenseRenewal,
  useRejectLicenseRenewal,
  useRequestContractorChanges,
  useSuspendContractor,
} from '../../api/contractors';
import { TextDialog } from '../../components/form/form-dialogs';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DialogButton } from '../../components/ui/DialogButton';
import { Footer } from '../../components/ui/Footer';
import { Grid } from '../../components/ui/layout';
import { RenewalRow } from '../settings/LicenseScreen';

interface NoteButtonProps extends Pick<ButtonProps, 'label' | 'tone'> {
  message: string;
  onSubmit: (note: string) => Promise<unknown>;
}

function NoteButton({ label, tone, message, onSubmit }: NoteButtonProps): ReactElement {
  return (
    <DialogButton label={label} tone={tone}>
      {(controls) => (
        <TextDialog
          {...controls}
          title={label}
          message={message}
          label="Note for the shop"
          submitLabel={label}
          tone={tone}
          field={routes.suspendContractor.input.shape.note}
          onSubmit={onSubmit}
        />
      )}
    </DialogButton>
  );
}

export function ReviewFooter({
  shop: { id: contractorId, status },
}: {
  shop: Shop;
}): ReactElement | null {
  const approveContractor = useApproveContractor();
  const requestChanges = useRequestContractorChanges();
  const suspendContractor = useSuspendContractor();
  const canBecome = (newStatus: ContractorStatus): boolean =>
    canTransition(CONTRACTOR_TRANSITIONS, status, newStatus);
  if (status === 'onboarding') return null;
  return (
    <Footer offlineAction="review">
      <Grid gap={8}>
        {canBecome('changes_requested') && (
          <NoteButton
            label="Request changes"
            message="The shop's jobs are locked until it resubmits and is approved."
            onSubmit={(note) => requestChanges({ contractorId, note })}
          />
        )}
        {canBecome('suspended') && (
          <NoteButton
            label="Suspend"
            tone="bad"
            message="The shop gets no new offers. Its live jobs go to Attention."
            onSubmit={(note) => suspendContractor({ contractorId, note })}
          />
        )}
        {canBecome('approved') && (
          <Button
            tone="good"
            label={status === 'suspended' ? 'Reinstate' : 'Approve'}
            requiresConnection
            onPress={() => approveContractor({ contractorId })}
          />
        )}
      </Grid>
    </Footer>
  );
}

export function RenewalReviewCard({
  contractorId,
  renewal,
}: {
  contractorId: string;
  renewal: NonNullable<Shop['renewal']>;
}): ReactElement {
  const approveRenewal = useApproveLicenseRenewal();
  const rejectRenewal = useRejectLicenseRenewal();
  return (
    <Card isHighlighted>
      <RenewalRow renewal={renewal} />
      <Grid gap={8}>
        <NoteButton
          label="Reject renewal"
          tone="bad"
          message="The license on file stays as it is."
          onSubmit={(note) => rejectRenewal({ contractorId, note })}
        />
        <Button
          variant="tinted"
          tone="good"
          label="Approve renewal"
          requiresConnection
          onPress={() => approveRenewal({ contractorId, licenseExpiry: renewal.licenseExpiry })}
        />
      </Grid>
    </Card>
  );
}
