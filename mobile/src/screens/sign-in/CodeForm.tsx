import { CODE_LIFETIME_MINUTES, CODE_RESEND_SECONDS, routes } from '@wirehand/core';
import { type ReactElement, useEffect, useState } from 'react';
import { requestSignInCode, signInWithCode } from '../../api/auth';
import { FormStatus } from '../../components/form/FormStatus';
import { TextField } from '../../components/form/text-fields';
import { submitForm, useSchemaForm } from '../../components/form/use-schema-form';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/layout';
import { useGuardedPress } from '../../components/ui/Touchable';
import type { CodeRequest } from './CredentialsForm';

function ResendButton({ email }: { email: string }): ReactElement {
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(Date.now);
  // Timers pause while the user is in their mail app, so the countdown reads the clock.
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const remainingSeconds = CODE_RESEND_SECONDS - Math.max(0, Math.floor((now - sentAt) / 1000));

  async function resendCode(): Promise<void> {
    await requestSignInCode(email);
    setSentAt(Date.now());
  }
  return (
    <Button
      variant="text"
      label={remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : 'Resend code'}
      isDisabled={remainingSeconds > 0}
      onPress={resendCode}
    />
  );
}

export function CodeForm({
  request,
  onChangeEmail,
}: {
  request: CodeRequest;
  onChangeEmail: () => void;
}): ReactElement {
  const form = useSchemaForm(routes.signInWithCode.input, { ...request, code: '' });
  const { handlePress: submitCode, isBusy } = useGuardedPress(() =>
    submitForm(form, signInWithCode),
  );
  return (
    <>
      <AppText role="heading" aria-level={2} variant="number" align="center">
        Check your email
      </AppText>
      <AppText
        color="secondary"
        align="center"
      >{`We sent a 6-digit code to ${request.email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}</AppText>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitCode}
      />
      <FormStatus control={form.control} />
      <Button label="Verify code" isLoading={isBusy} onPress={submitCode} />
      <Row wrap gap={0} justify="center">
        <Button variant="text" label="Change email" onPress={onChangeEmail} />
        <ResendButton email={request.email} />
      </Row>
    </>
  );
}
