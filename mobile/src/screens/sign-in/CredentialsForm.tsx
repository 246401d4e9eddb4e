import { emailField, newPasswordField, routes } from '@wirehand/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { requestSignInCode, signInWithPassword } from '../../api/auth';
import { FormStatus } from '../../components/form/FormStatus';
import { EmailField, PasswordField } from '../../components/form/text-fields';
import { submitForm, useSchemaForm } from '../../components/form/use-schema-form';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/layout';
import { useGuardedPress } from '../../components/ui/Touchable';

export type SignInMode = 'signIn' | 'signUp' | 'reset';

export interface CodeRequest {
  email: string;
  /** Held on the device until the code proves the email. */
  newPassword?: string;
}

const MODES = {
  signIn: {
    title: 'Sign in',
    submitLabel: 'Sign in',
    passwordLabel: 'Password',
    passwordHint: undefined,
    passwordField: routes.signInWithPassword.input.shape.password,
  },
  signUp: {
    title: 'Create your account',
    submitLabel: 'Continue',
    passwordLabel: 'Password (optional)',
    passwordHint: 'Leave it empty to sign in with emailed codes.',
    passwordField: z
      .string()
      .transform((text) => (text === '' ? undefined : text))
      .pipe(newPasswordField.optional()),
  },
  reset: {
    title: 'Reset your password',
    submitLabel: 'Continue',
    passwordLabel: 'New password',
    passwordHint: "We'll email you a code to confirm it.",
    passwordField: newPasswordField,
  },
};

interface CredentialsFormProps {
  mode: SignInMode;
  initialEmail: string;
  onChangeMode: (mode: SignInMode, typedEmail: string) => void;
  onCodeSent: (request: CodeRequest) => void;
}

export function CredentialsForm({
  mode,
  initialEmail,
  onChangeMode,
  onCodeSent,
}: CredentialsFormProps): ReactElement {
  const { title, submitLabel, passwordLabel, passwordHint, passwordField } = MODES[mode];
  const form = useSchemaForm(z.object({ email: emailField, password: passwordField }), {
    email: initialEmail,
    password: '',
  });
  const switchMode = (newMode: SignInMode): void => onChangeMode(newMode, form.getValues('email'));

  async function sendCode(request: CodeRequest): Promise<void> {
    await requestSignInCode(request.email);
    onCodeSent(request);
  }

  async function sendSignInCode(): Promise<void> {
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true }))
      await sendCode({ email: emailField.parse(form.getValues('email')) });
  }

  const { handlePress: submitCredentials, isBusy } = useGuardedPress(() =>
    submitForm(form, ({ email, password }) =>
      mode === 'signIn'
        ? signInWithPassword({ email, password: password ?? '' })
        : sendCode({ email, newPassword: password }),
    ),
  );

  return (
    <>
      <AppText role="heading" aria-level={2} variant="number" align="center">
        {title}
      </AppText>
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        autoComplete="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={passwordLabel}
        hint={passwordHint}
        autoComplete={mode === 'signIn' ? 'current-password' : 'new-password'}
        returnKeyType="go"
        onSubmitEditing={submitCredentials}
      />
      <FormStatus control={form.control} />
      <Button label={submitLabel} isLoading={isBusy} onPress={submitCredentials} />
      {mode === 'signIn' ? (
        <Column gap={4}>
          <Button
            variant="tinted"
            icon="mail-outline"
            label="Email me a code"
            onPress={sendSignInCode}
          />
          <Row wrap gap={0} justify="center">
            <Button variant="text" label="Forgot password?" onPress={() => switchMode('reset')} />
            <Button variant="text" label="Sign up" onPress={() => switchMode('signUp')} />
          </Row>
        </Column>
      ) : (
        <Button variant="text" label="Back to sign in" onPress={() => switchMode('signIn')} />
      )}
    </>
  );
}
