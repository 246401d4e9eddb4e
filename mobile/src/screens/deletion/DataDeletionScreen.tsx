import { DELETION_DEADLINE_DAYS, formatDate } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useRequestDeletion, useWithdrawDeletion } from '../../api/deletion';
import { useSession } from '../../api/session-context';
import { ConfirmDialog } from '../../components/form/form-dialogs';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { DialogButton } from '../../components/ui/DialogButton';
import { Footer } from '../../components/ui/Footer';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { DeletionScopeCard } from './DeletionScopeCard';

export function DataDeletionScreen(): ReactElement {
  const { role, deletionRequestedAt } = useSession();
  const requestDeletion = useRequestDeletion();
  const withdrawDeletion = useWithdrawDeletion();
  const coversShop = role === 'owner';
  const scope = coversShop
    ? 'This covers the whole shop, including your staff. Live jobs are canceled, and unpaid invoices are still owed.'
    : 'This covers your own account only.';
  return (
    <Screen title="Data deletion">
      <ScrollBody>
        {deletionRequestedAt ? (
          <Notice
            tone="waiting"
            title={`Requested ${formatDate(deletionRequestedAt)}`}
            message={`An admin completes it within ${DELETION_DEADLINE_DAYS} days. You can withdraw it until then.`}
          />
        ) : null}
        <AppText color="secondary">{scope}</AppText>
        <DeletionScopeCard coversShop={coversShop} />
      </ScrollBody>
      <Footer offlineAction="continue">
        {deletionRequestedAt ? (
          <Button
            variant="tinted"
            label="Withdraw the request"
            requiresConnection
            onPress={() => withdrawDeletion({})}
          />
        ) : (
          <DialogButton variant="filled" tone="bad" label="Request data deletion">
            {(controls) => (
              <ConfirmDialog
                {...controls}
                title="Request data deletion?"
                message="Once an admin completes it, it can't be undone."
                submitLabel="Send request"
                tone="bad"
                onSubmit={() => requestDeletion({})}
              />
            )}
          </DialogButton>
        )}
      </Footer>
    </Screen>
  );
}
