import { type ParsedInput, routes } from '@wirehand/core';
import { type ReactElement, useEffect } from 'react';
import { useSaveShopProfile } from '../../api/shop';
import { useAcceptInvite, useReceivedInvites } from '../../api/team';
import { FormStatus } from '../../components/form/FormStatus';
import { submitForm, useSchemaForm } from '../../components/form/use-schema-form';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { Notice } from '../../components/ui/Notice';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useDraftsStore } from '../../stores/drafts-store';
import { ProfileFields, toProfileValues } from './ProfileFields';
import { ReviewNote } from './ReviewNote';
import type { StepProps } from './step-props';

function ReceivedInvites(): ReactElement {
  const { data: invites = [] } = useReceivedInvites({});
  const acceptInvite = useAcceptInvite();
  return (
    <>
      {invites.map(({ id, contractorName }) => (
        <Notice
          key={id}
          tone="info"
          message={`${contractorName} invited you to its team.`}
          action={{ label: 'Join', onPress: () => acceptInvite({ inviteId: id }) }}
        />
      ))}
    </>
  );
}

export function ProfileStep({ shop, onContinue }: StepProps): ReactElement {
  const saveShopProfile = useSaveShopProfile();
  const form = useSchemaForm(routes.saveShopProfile.input, {
    ...toProfileValues(shop),
    ...useDraftsStore.getState().shopProfile,
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => useDraftsStore.setState({ shopProfile: { ...values } }),
      }),
    [form],
  );

  async function saveProfile(profile: ParsedInput<'saveShopProfile'>): Promise<void> {
    await saveShopProfile(profile);
    useDraftsStore.setState({ shopProfile: null });
    onContinue();
  }

  return (
    <>
      <ScrollBody>
        <ReviewNote note={shop.reviewNote} />
        {!shop.legalName && <ReceivedInvites />}
        <ProfileFields control={form.control} shop={shop} />
      </ScrollBody>
      <Footer offlineAction="save">
        <FormStatus control={form.control} />
        <Button
          label="Save and continue"
          requiresConnection
          onPress={() => submitForm(form, saveProfile)}
        />
      </Footer>
    </>
  );
}
