import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_UPLOAD_BYTES } from '@wirehand/core';
import { Contractor } from '@wirehand/server/modules/accounts/contractor.entity';
import { insertShop } from '@wirehand/test/fixtures/accounts';
import { createImageFile, createPdfFile } from '@wirehand/test/fixtures/files';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { expect } from 'vitest';
import { it } from '../server-test.ts';

// A file of generated noise. sharp has no HEIC encoder to make one here.
const HEIC_FILE = new File([readFileSync(new URL('noise.heic', import.meta.url))], 'photo.heic');

async function uploadLicense(server, file) {
  const {
    id: contractorId,
    owner: { api },
  } = await insertShop(server, { status: 'onboarding' });
  await api.call('uploadLicense', {}, file);
  const { licenseFileId: fileId } = await server.manager.findOneBy(Contractor, {
    id: contractorId,
  });
  return { api, download: () => api.call('downloadLicense', { contractorId, fileId }) };
}

async function truncateFile(filePromise) {
  const file = await filePromise;
  return new File([file.slice(0, Math.floor(file.size * 0.7))], file.name);
}

async function createEncryptedPdf(passwords) {
  const document = new PDFDocument(passwords).text('License');
  document.end();
  return new File([await buffer(document)], 'license.pdf');
}

async function createOversizedImage() {
  const image = sharp({
    create: { width: 10_100, height: 10_000, channels: 3, background: 'white' },
  });
  return new File([await image.jpeg({ optimiseCoding: false }).toBuffer()], 'huge.jpg');
}

it('stores an image upright, scaled down and without metadata', async ({ server }) => {
  const { download } = await uploadLicense(
    server,
    await createImageFile({ width: 2400, height: 600, orientation: 6 }),
  );

  const { width, height, exif } = await sharp((await download()).content).metadata();

  expect({ width, height, exif }).toEqual({ width: 500, height: 2000, exif: undefined });
});

it('converts HEIC to JPEG', async ({ server }) => {
  const { download } = await uploadLicense(server, HEIC_FILE);

  expect(await sharp((await download()).content).metadata()).toMatchObject({
    format: 'jpeg',
    width: 96,
    height: 64,
  });
});

it('judges the type by content instead of the file name', async ({ server }) => {
  const { download } = await uploadLicense(
    server,
    new File([await createImageFile({ format: 'png' })], 'scan.pdf'),
  );

  expect(await download()).toMatchObject({ name: 'scan.jpg', contentType: 'image/jpeg' });
});

it('accepts an encrypted PDF that opens without a password', async ({ server }) => {
  const { download } = await uploadLicense(
    server,
    await createEncryptedPdf({ ownerPassword: 'secret' }),
  );

  expect(await download()).toMatchObject({ contentType: 'application/pdf' });
});

it.for([
  ['an empty file', () => new File([], 'empty.pdf'), /is empty/],
  ['text named as a PDF', () => new File(['plain text'], 'license.pdf'), /isn't a JPEG/],
  ['a truncated JPEG', () => truncateFile(createImageFile({ width: 400, height: 400 })), /cut off/],
  ['a truncated HEIC', () => truncateFile(HEIC_FILE), /cut off/],
  ['a truncated PDF', () => truncateFile(createPdfFile()), /cut off/],
  [
    'a PDF with a password',
    () => createEncryptedPdf({ userPassword: 'secret' }),
    /needs a password/,
  ],
  ['a file over 20 MB', () => new File([Buffer.alloc(MAX_UPLOAD_BYTES + 1)], 'large.pdf'), /20 MB/],
  ['an image over 100 megapixels', createOversizedImage, /100 megapixels/],
])('rejects %s and keeps the earlier file', async ([, createFile, expectedMessage], { server }) => {
  const { api, download } = await uploadLicense(server, await createPdfFile());

  await expect(api.call('uploadLicense', {}, await createFile())).rejects.toThrow(expectedMessage);

  expect(await download()).toMatchObject({ name: 'License.pdf' });
});
