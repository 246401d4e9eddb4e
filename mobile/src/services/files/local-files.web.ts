import type { FileReference } from '@wirehand/core';

const objectUrls: string[] = [];

export function storeLocalFile({ contentType }: FileReference, content: ArrayBuffer): string {
  const objectUrl = URL.createObjectURL(new Blob([content], { type: contentType }));
  objectUrls.push(objectUrl);
  return objectUrl;
}

export function shareLocalFile(uri: string, { name }: FileReference): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
  return Promise.resolve();
}

export function deleteLocalFiles(): void {
  for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
}
