import { MAX_UPLOAD_MEGABYTES } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import type { Upload } from '../../api/client';
import { type FileSource, pickFile } from '../../services/files/pick-file';
import { RADII } from '../../theme/tokens';
import { createStylesHook } from '../../theme/use-theme';
import { getErrorMessage } from '../../utils/errors';
import { FieldError } from '../form/FieldFrame';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Grid } from '../ui/layout';
import { UploadProgress, useUploadProgress } from './upload-progress';

const SOURCES: { source: FileSource; label: string }[] = [
  { source: 'camera', label: 'Camera' },
  { source: 'library', label: 'Photos' },
  { source: 'files', label: 'Files' },
];

interface FilePickerProps {
  title: string;
  isImageOnly?: boolean;
  onPick: (upload: Upload) => unknown;
}

/** A dashed target offering the camera, the photo library and files. It shows progress and refusals. */
export function FilePicker({ title, isImageOnly, onPick }: FilePickerProps): ReactElement {
  const styles = useStyles();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [fraction, runUpload] = useUploadProgress();

  async function pickFromSource(source: FileSource): Promise<void> {
    setErrorMessage(undefined);
    try {
      const file = await pickFile(
        source,
        isImageOnly ? ['image/*'] : ['image/*', 'application/pdf'],
      );
      if (file) await runUpload(file, onPick);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Column style={styles.target}>
      <Column align="center" gap={2}>
        <Icon name="cloud-upload-outline" size={28} color="accent" />
        <AppText variant="label" align="center">
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="hint"
          align="center"
        >{`A photo${isImageOnly ? '' : ' or PDF'}, up to ${MAX_UPLOAD_MEGABYTES} MB`}</AppText>
      </Column>
      <Grid minWidth={78} gap={6}>
        {SOURCES.map(({ source, label }) => (
          <Button
            key={source}
            variant="tinted"
            label={label}
            isDisabled={fraction !== null}
            onPress={() => pickFromSource(source)}
          />
        ))}
      </Grid>
      <UploadProgress fraction={fraction} />
      <FieldError message={errorMessage} />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    padding: 10,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: RADII.card,
  },
}));
