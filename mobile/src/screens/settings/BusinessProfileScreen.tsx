import { type ParsedInput, routes, type Shop } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useSaveShopProfile, useShop } from '../../api/shop';
import { SaveFooter } from '../../components/form/SaveFooter';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useOpenTab } from '../../navigation/use-app-navigation';
import { showSuccessToast } from '../../services/toasts';
import { ProfileFields, toProfileValues } from '../onboarding/ProfileFields';

function ProfileForm({ shop }: { shop: Shop }): ReactElement {
  const openTab = useOpenTab();
  const saveShopProfile = useSaveShopProfile();
  const form = useSchemaForm(routes.saveShopProfile.input, toProfileValues(shop));
  const [legalName, licenseNo] = useWatch({
    control: form.control,
    name: ['legalName', 'licenseNo'],
  });
  const needsReview = legalName.trim() !== shop.legalName || licenseNo.trim() !== shop.licenseNo;

  async function saveProfile(profile: ParsedInput<'saveShopProfile'>): Promise<void> {
    await saveShopProfile(profile);
    showSuccessToast('Profile saved.');
    if (needsReview) openTab('Home');
  }

  return (
    <>
      <ScrollBody>
        <ProfileFields control={form.control} shop={shop} />
      </ScrollBody>
      <SaveFooter form={form} label="Save profile" onSubmit={saveProfile}>
        {needsReview && (
          <Notice
            tone="waiting"
            message="A new legal name or license number locks your jobs until you sign again and an admin approves it."
          />
        )}
      </SaveFooter>
    </>
  );
}

export function BusinessProfileScreen(): ReactElement {
  const shopQuery = useShop({});
  return (
    <Screen title="Business profile">
      <QueryView query={shopQuery}>{(shop) => <ProfileForm shop={shop} />}</QueryView>
    </Screen>
  );
}
