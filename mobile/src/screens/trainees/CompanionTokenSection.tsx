import type { TraineeDetail } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { useIssueTraineeToken, useRevokeTraineeToken } from '../../api/trainees';
import { FieldFrame } from '../../components/form/FieldFrame';
import { ConfirmDialog } from '../../components/form/form-dialogs';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DialogButton } from '../../components/ui/DialogButton';
import { Section } from '../../components/ui/Section';

export function CompanionTokenSection({
  trainee: { id: traineeId, hasToken },
}: {
  trainee: TraineeDetail;
}): ReactElement {
  const issueToken = useIssueTraineeToken();
  const revokeToken = useRevokeTraineeToken();
  const [newToken, setNewToken] = useState<string>();
  return (
    <Section title="Companion app" icon="phone-portrait">
      <Card>
        {hasToken && newToken ? (
          <FieldFrame label="Token" hint="Copy it now. It is shown only once.">
            <AppText selectable>{newToken}</AppText>
          </FieldFrame>
        ) : (
          <AppText color="secondary">
            {hasToken
              ? "A token is active for the trainee's app."
              : "The trainee's app needs a token to answer offers and send punches."}
          </AppText>
        )}
        {hasToken ? (
          <DialogButton label="Revoke token" tone="bad">
            {(controls) => (
              <ConfirmDialog
                {...controls}
                title="Revoke this token?"
                message="The trainee can't clock in until you issue a new one."
                submitLabel="Revoke"
                tone="bad"
                onSubmit={() => revokeToken({ traineeId })}
              />
            )}
          </DialogButton>
        ) : (
          <Button
            variant="tinted"
            label="Issue token"
            requiresConnection
            onPress={() => issueToken({ traineeId }).then(({ token }) => setNewToken(token))}
          />
        )}
      </Card>
    </Section>
  );
}
