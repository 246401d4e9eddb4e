import { useLinkTo } from '@react-navigation/native';
import { type DeletionRequest, describeDeletionDeadline, formatDate } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useCompleteDeletion, useDeletionRequest, useIssueFinalInvoice } from '../../api/deletion';
import { useSession } from '../../api/session-context';
import { ConfirmDialog } from '../../components/form/form-dialogs';
import { Button } from '../../components/ui/Button';
import { Card, RowsCard } from '../../components/ui/Card';
import { CardHeading } from '../../components/ui/CardHeading';
import { DialogButton } from '../../components/ui/DialogButton';
import { Footer } from '../../components/ui/Footer';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';
import type { ScreenParams } from '../../navigation/param-lists';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { DeletionScopeCard } from './DeletionScopeCard';

function NextStepButton({
  userId,
  request,
}: {
  userId: string;
  request: DeletionRequest;
}): ReactElement {
  const navigation = useAppNavigation();
  const issueFinalInvoice = useIssueFinalInvoice();
  const completeDeletion = useCompleteDeletion();
  const isBlocked = request.blockers.length > 0;
  if (!isBlocked && request.uninvoicedCardCount > 0)
    return (
      <Button
        label="Issue the final invoice"
        requiresConnection
        onPress={() => issueFinalInvoice({ userId })}
      />
    );
  return (
    <DialogButton variant="filled" tone="bad" label="Complete deletion" isDisabled={isBlocked}>
      {(controls) => (
        <ConfirmDialog
          {...controls}
          title="Erase this data?"
          message="This can't be undone."
          submitLabel="Erase"
          tone="bad"
          onSubmit={() => completeDeletion({ userId }).then(() => navigation.goBack())}
        />
      )}
    </DialogButton>
  );
}

export function DeletionRequestScreen({ userId }: ScreenParams<'DeletionRequest'>): ReactElement {
  const linkTo = useLinkTo();
  const { today } = useSession();
  const requestQuery = useDeletionRequest({ userId });
  return (
    <Screen title="Deletion request" subtitle={requestQuery.data?.contractorName}>
      <QueryView query={requestQuery}>
        {(request) => (
          <>
            <ScrollBody>
              <Card>
                <CardHeading
                  title={request.requesterName}
                  detail={`Requested ${formatDate(request.requestedAt)}. ${describeDeletionDeadline(request.requestedAt.slice(0, 10), today)}`}
                >
                  <Pill tone="bad" label={request.coversShop ? 'Whole shop' : 'One staff member'} />
                </CardHeading>
              </Card>
              {request.blockers.length > 0 && (
                <Section title="Settle first">
                  <RowsCard>
                    {request.blockers.map(({ label, link }, index) => (
                      <ListRow
                        key={`${index}${link}`}
                        icon="alert-circle"
                        tone="waiting"
                        title={label}
                        onPress={() => linkTo(link)}
                      />
                    ))}
                  </RowsCard>
                </Section>
              )}
              <DeletionScopeCard coversShop={request.coversShop} />
            </ScrollBody>
            <Footer offlineAction="continue">
              <NextStepButton userId={userId} request={request} />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
