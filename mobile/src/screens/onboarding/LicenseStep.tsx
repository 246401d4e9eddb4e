import type { ReactElement } from 'react';
import { useUploadLicense } from '../../api/shop';
import { FilePicker } from '../../components/files/FilePicker';
import { FileRow } from '../../components/files/FileRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Footer } from '../../components/ui/Footer';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { ReviewNote } from './ReviewNote';
import type { StepProps } from './step-props';

export function LicenseStep({
  shop: { licenseFile, reviewNote },
  onContinue,
}: StepProps): ReactElement {
  const uploadLicense = useUploadLicense();
  return (
    <>
      <ScrollBody>
        <ReviewNote note={reviewNote} />
        <Card>
          <AppText color="secondary">
            Your pocket card or wall certificate works. The number and expiry date must be readable.
          </AppText>
          {licenseFile && <FileRow title="License on file" file={licenseFile} />}
          <FilePicker
            title={licenseFile ? 'Replace the file' : 'Upload your C-10 license'}
            onPick={(upload) => uploadLicense({}, upload)}
          />
        </Card>
      </ScrollBody>
      <Footer offlineAction="upload">
        <Button label="Continue" isDisabled={!licenseFile} onPress={onContinue} />
      </Footer>
    </>
  );
}
