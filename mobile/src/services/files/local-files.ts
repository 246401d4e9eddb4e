import type { FileReference } from '@wirehand/core';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const DOWNLOADS_DIRECTORY_NAME = 'downloads';

/** Stores downloaded bytes under the file's own name, and returns a URI that views can load. */
export function storeLocalFile({ url, name }: FileReference, content: ArrayBuffer): string {
  const file = new File(Paths.cache, DOWNLOADS_DIRECTORY_NAME, url.replace(/\W/g, '-'), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(content));
  return file.uri;
}

export function shareLocalFile(uri: string, { name, contentType }: FileReference): Promise<void> {
  return shareAsync(uri, { dialogTitle: name, mimeType: contentType });
}

export function deleteLocalFiles(): void {
  const directory = new Directory(Paths.cache, DOWNLOADS_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
