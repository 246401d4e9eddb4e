import path from 'node:path';
import type { FileContent } from '@wirehand/core';
import { fileTypeFromBuffer } from 'file-type';
import { PDF_CONTENT_TYPE } from '../../platform/documents/pdf.ts';
import { ApiError, InvalidInputError } from '../../platform/http/errors.ts';
import type { UploadedFile } from '../../platform/http/upload.ts';
import { normalizeImage } from './normalize-image.ts';
import { validatePdf } from './validate-pdf.ts';

export const IMAGE_CONTENT_TYPE = 'image/jpeg';
const ACCEPTED_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/heic', 'image/heif'];

function getSafeBaseName(fileName: string): string {
  return path
    .parse(fileName)
    .name.slice(0, 80)
    .normalize('NFC')
    .replace(/[^\p{L}\p{N} ._()-]/gu, '_');
}

async function convertByContent({ name, content }: UploadedFile): Promise<FileContent> {
  const contentType = (await fileTypeFromBuffer(content))?.mime ?? '';
  if (contentType === PDF_CONTENT_TYPE) {
    await validatePdf(content);
    return { name: `${getSafeBaseName(name)}.pdf`, contentType, content };
  }
  if (ACCEPTED_IMAGE_TYPES.includes(contentType)) {
    return {
      name: `${getSafeBaseName(name)}.jpg`,
      contentType: IMAGE_CONTENT_TYPE,
      content: await normalizeImage(content),
    };
  }
  throw new InvalidInputError({
    file: "What's inside this file isn't a JPEG, PNG, WebP, HEIC or PDF. Choose another file.",
  });
}

/** Validates and normalizes every file that enters the product. Call it outside transactions. */
export async function prepareUpload(upload: UploadedFile): Promise<FileContent> {
  if (upload.content.length === 0)
    throw new InvalidInputError({ file: 'This file is empty. Choose another file.' });
  try {
    return await convertByContent(upload);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new InvalidInputError({
      file: 'This file is damaged or cut off. Save it again, or choose another file.',
    });
  }
}
