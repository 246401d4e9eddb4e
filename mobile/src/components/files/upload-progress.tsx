import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { Upload } from '../../api/client';
import type { PickedFile } from '../../services/files/pick-file';
import { useToneColors } from '../../theme/use-theme';

export function UploadProgress({ fraction }: { fraction: number | null }): ReactElement | null {
  const { text } = useToneColors();
  return fraction === null ? null : (
    <View style={{ height: 4 }}>
      <ProgressBar aria-label="Uploading" progress={fraction} color={text} />
    </View>
  );
}

/** Returns the progress of the running upload, and a function that runs one. */
export function useUploadProgress(): [
  fraction: number | null,
  runUpload: (file: PickedFile, send: (upload: Upload) => unknown) => Promise<void>,
] {
  const [fraction, setFraction] = useState<number | null>(null);
  async function runUpload(file: PickedFile, send: (upload: Upload) => unknown): Promise<void> {
    setFraction(0);
    try {
      // A throttled progress event can arrive after the response.
      await send({
        file,
        onProgress: (progress) => setFraction((current) => (current === null ? null : progress)),
      });
    } finally {
      setFraction(null);
    }
  }
  return [fraction, runUpload];
}
