import { routes } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useChangePassword, useUpdateUserName } from '../../api/accounts';
import { useSession } from '../../api/session-context';
import { FormDialog, TextDialog } from '../../components/form/form-dialogs';
import { PasswordField } from '../../components/form/text-fields';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { Avatar } from '../../components/ui/Avatar';
import { RowsCard } from '../../components/ui/Card';
import { type DialogControls, useDialog } from '../../components/ui/DialogButton';
import { ListRow } from '../../components/ui/ListRow';
import { useAppNavigation } from '../../navigation/use-app-navigation';

function PasswordDialog({ onClose }: DialogControls): ReactElement {
  const { hasPassword } = useSession();
  const changePassword = useChangePassword();
  const form = useSchemaForm(routes.changePassword.input, { currentPassword: '', newPassword: '' });
  return (
    <FormDialog
      title={hasPassword ? 'Change password' : 'Set a password'}
      submitLabel="Save password"
      form={form}
      onSubmit={changePassword}
      onClose={onClose}
    >
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
        />
      )}
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        autoComplete="new-password"
      />
    </FormDialog>
  );
}

export function AccountSection(): ReactElement {
  const navigation = useAppNavigation();
  const { name, email, hasPassword } = useSession();
  const updateUserName = useUpdateUserName();
  const [openPasswordDialog, passwordDialog] = useDialog((controls) => (
    <PasswordDialog {...controls} />
  ));
  const [openNameDialog, nameDialog] = useDialog((controls) => (
    <TextDialog
      {...controls}
      title="Your name"
      label="Name"
      submitLabel="Save"
      initialText={name ?? ''}
      field={routes.updateUserName.input.shape.name}
      inputProps={{ autoComplete: 'name', autoCapitalize: 'words' }}
      onSubmit={(text) => updateUserName({ name: text })}
    />
  ));
  return (
    <>
      <RowsCard>
        <ListRow
          leading={<Avatar name={name ?? email} />}
          title={name ?? 'Add your name'}
          detail={email}
          onPress={openNameDialog}
        />
        <ListRow
          icon="key"
          title={hasPassword ? 'Change password' : 'Set a password'}
          onPress={openPasswordDialog}
        />
        <ListRow
          icon="notifications"
          title="Notifications"
          onPress={() => navigation.navigate('EmailPreferences')}
        />
      </RowsCard>
      {nameDialog}
      {passwordDialog}
    </>
  );
}
