import { formatDate, isApplicationOpen, routes, type Shop } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useSession } from '../../api/session-context';
import { useShop, useSubmitLicenseRenewal } from '../../api/shop';
import { FileRow } from '../../components/files/FileRow';
import { UploadDialog } from '../../components/files/UploadDialog';
import { PickerField } from '../../components/form/PickerField';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { DialogButton, type DialogControls } from '../../components/ui/DialogButton';
import { Pill } from '../../components/ui/Pill';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ReviewNote } from '../onboarding/ReviewNote';

function RenewalDialog({ onClose }: DialogControls): ReactElement {
  const submitRenewal = useSubmitLicenseRenewal();
  const form = useSchemaForm(routes.submitLicenseRenewal.input, {});
  return (
    <UploadDialog
      title="Submit a renewal"
      submitLabel="Send for review"
      form={form}
      onSubmit={submitRenewal}
      onClose={onClose}
    >
      <PickerField
        control={form.control}
        name="licenseExpiry"
        label="New expiry date"
        mode="date"
      />
    </UploadDialog>
  );
}

export function LicenseRow({
  shop: { licenseNo, licenseExpiry, licenseFile },
}: {
  shop: Shop;
}): ReactElement {
  const { today } = useSession();
  if (!licenseFile || !licenseExpiry)
    return <AppText color="secondary">No license is on file yet.</AppText>;
  return (
    <FileRow
      title={`C-10 license ${licenseNo ?? ''}`}
      detail={`Valid through ${formatDate(licenseExpiry)}`}
      file={licenseFile}
    >
      {licenseExpiry < today && <Pill tone="bad" label="Expired" />}
    </FileRow>
  );
}

export function RenewalRow({ renewal }: { renewal: NonNullable<Shop['renewal']> }): ReactElement {
  return (
    <FileRow
      title="Renewal"
      detail={`Valid through ${formatDate(renewal.licenseExpiry)}`}
      file={renewal.file}
    >
      <Pill tone="waiting" label="Waiting for an admin" />
    </FileRow>
  );
}

export function LicenseScreen(): ReactElement {
  const navigation = useAppNavigation();
  const shopQuery = useShop({});
  return (
    <Screen title="License">
      <QueryView query={shopQuery}>
        {(shop) => (
          <ScrollBody>
            <ReviewNote note={shop.renewalRejectionNote} />
            <RowsCard>
              <LicenseRow shop={shop} />
              {shop.renewal && <RenewalRow renewal={shop.renewal} />}
            </RowsCard>
            <AppText color="secondary">
              Your account is suspended when the license on file expires. A renewal takes effect
              once an admin approves it.
            </AppText>
            {isApplicationOpen(shop.status) ? (
              <Button
                label="Open your application"
                onPress={() => navigation.navigate('Application')}
              />
            ) : (
              <DialogButton
                variant="filled"
                label={shop.renewal ? 'Replace the renewal' : 'Submit a renewal'}
              >
                {(controls) => <RenewalDialog {...controls} />}
              </DialogButton>
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
