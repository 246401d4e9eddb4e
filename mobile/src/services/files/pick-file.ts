import { MAX_UPLOAD_BYTES, UPLOAD_TOO_LARGE_MESSAGE } from '@wirehand/core';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { UserFacingError } from '../../utils/errors';

export type FileSource = 'camera' | 'library' | 'files';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
  size?: number;
  /** Set in browsers. Phones upload from `uri`. */
  file?: File;
}

async function pickImage(source: 'camera' | 'library'): Promise<PickedFile | undefined> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new UserFacingError(
      'Camera access is off. Turn it on in your settings, or choose "Files".',
    );
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const result = await launchPicker({ mediaTypes: 'images', quality: 0.8 }).catch(() => {
    throw new UserFacingError(
      `Wirehand can't open your ${source === 'camera' ? 'camera' : 'photos'}. Choose "Files" instead.`,
    );
  });
  const asset = result.assets?.[0];
  return (
    asset && {
      uri: asset.uri,
      name: asset.fileName ?? 'Photo.jpg',
      mimeType: asset.mimeType,
      size: asset.fileSize,
      file: asset.file,
    }
  );
}

/** Resolves to undefined when the user cancels. `mimeTypes` filters the file browser. */
export async function pickFile(
  source: FileSource,
  mimeTypes: string[],
): Promise<PickedFile | undefined> {
  const file =
    source === 'files'
      ? (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]
      : await pickImage(source);
  if (file?.size && file.size > MAX_UPLOAD_BYTES)
    throw new UserFacingError(UPLOAD_TOO_LARGE_MESSAGE);
  return file;
}
