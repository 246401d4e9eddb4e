import { emailField, formatDate, INVITE_LIFETIME_DAYS, type RouteOutput } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useHasAccess } from '../../api/session-context';
import { useInviteMember, useRemoveMember, useRevokeInvite, useTeam } from '../../api/team';
import { ConfirmDialog, TextDialog } from '../../components/form/form-dialogs';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { RowsCard } from '../../components/ui/Card';
import { DialogButton, useDialog } from '../../components/ui/DialogButton';
import { Footer } from '../../components/ui/Footer';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';

type Team = RouteOutput<'getTeam'>;

function MemberRow({
  member: { id, name, email, role },
}: {
  member: Team['members'][number];
}): ReactElement {
  const removeMember = useRemoveMember();
  const title = name ?? email ?? '';
  const [openDialog, dialog] = useDialog((controls) => (
    <ConfirmDialog
      {...controls}
      title={`Remove ${title}?`}
      message="They are signed out at once. Their jobs and approvals stay."
      submitLabel="Remove"
      tone="bad"
      onSubmit={() => removeMember({ userId: id })}
    />
  ));
  return (
    <>
      <ListRow
        leading={<Avatar name={title} />}
        title={title}
        detail={name ? email : 'Staff'}
        trailing={
          role === 'owner' ? (
            <Pill tone="info" label="Owner" />
          ) : (
            <IconButton
              icon="person-remove-outline"
              label={`Remove ${title}`}
              onPress={openDialog}
            />
          )
        }
      />
      {dialog}
    </>
  );
}

function InviteRow({
  invite: { id, email, expiresAt, isExpired },
}: {
  invite: Team['invites'][number];
}): ReactElement {
  const revokeInvite = useRevokeInvite();
  return (
    <ListRow
      icon="mail"
      tone={isExpired ? 'neutral' : 'waiting'}
      title={email}
      detail={isExpired ? 'Expired. Invite them again.' : `Expires ${formatDate(expiresAt)}`}
      trailing={
        <IconButton
          icon="close"
          label={`Revoke the invite to ${email}`}
          onPress={() => revokeInvite({ inviteId: id })}
        />
      }
    />
  );
}

export function TeamScreen(): ReactElement {
  const teamQuery = useTeam({});
  const inviteMember = useInviteMember();
  const canInvite = useHasAccess('activeOwner');
  return (
    <Screen title="Team">
      <QueryView query={teamQuery}>
        {({ members, invites }) => (
          <>
            <ScrollBody>
              <AppText color="secondary">
                Staff can post jobs and approve timecards. They cannot pay invoices, see your card
                or change the team.
              </AppText>
              <RowsCard>
                {members.map((member) => (
                  <MemberRow key={member.id} member={member} />
                ))}
              </RowsCard>
              {invites.length > 0 && (
                <Section title="Invited">
                  <RowsCard>
                    {invites.map((invite) => (
                      <InviteRow key={invite.id} invite={invite} />
                    ))}
                  </RowsCard>
                </Section>
              )}
              {!canInvite && (
                <Notice
                  tone="neutral"
                  message="You can invite staff while your account is approved."
                />
              )}
            </ScrollBody>
            <Footer offlineAction="invite">
              <DialogButton
                variant="filled"
                icon="person-add"
                label="Invite staff"
                isDisabled={!canInvite}
              >
                {(controls) => (
                  <TextDialog
                    {...controls}
                    title="Invite a staff member"
                    message={`They join by signing in with this address within ${INVITE_LIFETIME_DAYS} days.`}
                    label="Email"
                    submitLabel="Send invite"
                    field={emailField}
                    inputProps={{ inputMode: 'email', autoCapitalize: 'none', autoCorrect: false }}
                    onSubmit={(email) => inviteMember({ email })}
                  />
                )}
              </DialogButton>
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
