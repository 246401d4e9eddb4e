import { type Agreement, routes } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useAgreement, useSignAgreement } from '../../api/shop';
import { FormStatus } from '../../components/form/FormStatus';
import { TextField } from '../../components/form/text-fields';
import { submitForm, useSchemaForm } from '../../components/form/use-schema-form';
import { SafetyCourseLink } from '../../components/SafetyCourseLink';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card, RowsCard } from '../../components/ui/Card';
import { Footer } from '../../components/ui/Footer';
import { Column } from '../../components/ui/layout';
import { QueryView } from '../../components/ui/QueryView';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SignatureRow } from './SignatureRow';
import type { StepProps } from './step-props';

const END_TOLERANCE = 120;

function isScrolledToEnd({
  contentOffset,
  layoutMeasurement,
  contentSize,
}: NativeScrollEvent): boolean {
  return contentOffset.y + layoutMeasurement.height >= contentSize.height - END_TOLERANCE;
}

function AgreementForm({
  agreement,
  onContinue,
}: {
  agreement: Agreement;
  onContinue: () => void;
}): ReactElement {
  const signAgreement = useSignAgreement();
  const form = useSchemaForm(routes.signAgreement.input, {
    version: agreement.version,
    signerName: '',
  });
  const [hasReachedEnd, setHasReachedEnd] = useState(false);

  return (
    <>
      <ScrollBody
        role="region"
        aria-label="Agreement text"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => isScrolledToEnd(nativeEvent) && setHasReachedEnd(true)}
      >
        <Card>
          {agreement.sections.map(({ heading, text }) => (
            <Column key={heading} gap={2}>
              <AppText role="heading" aria-level={2} variant="label">
                {heading}
              </AppText>
              <AppText color="secondary">{text}</AppText>
            </Column>
          ))}
        </Card>
        <SafetyCourseLink />
        <Card>
          {/* The field follows the text, so a keyboard or screen reader that reaches it has reached the end. */}
          <TextField
            control={form.control}
            name="signerName"
            label="Your full name"
            icon="create-outline"
            hint="Typing your name is your signature."
            autoComplete="name"
            autoCapitalize="words"
            onFocus={() => setHasReachedEnd(true)}
          />
        </Card>
      </ScrollBody>
      <Footer offlineAction="sign">
        <FormStatus control={form.control} />
        <Button
          label={hasReachedEnd ? 'Sign' : 'Scroll to the end to sign'}
          isDisabled={!hasReachedEnd}
          requiresConnection
          onPress={() => submitForm(form, (values) => signAgreement(values).then(onContinue))}
        />
      </Footer>
    </>
  );
}

export function AgreementStep({ shop: { signature }, onContinue }: StepProps): ReactElement {
  const agreementQuery = useAgreement({});
  if (!signature)
    return (
      <QueryView query={agreementQuery}>
        {(agreement) => (
          <AgreementForm key={agreement.version} agreement={agreement} onContinue={onContinue} />
        )}
      </QueryView>
    );
  return (
    <>
      <ScrollBody>
        <RowsCard>
          <SignatureRow signature={signature} />
        </RowsCard>
        <SafetyCourseLink />
      </ScrollBody>
      <Footer>
        <Button label="Continue" onPress={onContinue} />
      </Footer>
    </>
  );
}
