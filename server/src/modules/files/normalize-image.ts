import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { InvalidInputError } from '../../platform/http/errors.ts';

const MAX_MEGAPIXELS = 100;
const MAX_STORED_EDGE_PIXELS = 2000;

// One image at a time bounds memory and leaves libuv threads free for other requests.
const runExclusively = pLimit(1);
sharp.cache(false);

/** The decoder leaves the tiles of a truncated file blank, so the top-level box sizes are checked. */
function assertCompleteHeic(content: Buffer): void {
  let offset = 0;
  while (offset < content.length) {
    const declaredSize = content.readUInt32BE(offset);
    // Size 0 means "to the end of the file", and size 1 that a 64-bit size follows the box type.
    if (declaredSize === 0) return;
    const boxSize = declaredSize === 1 ? Number(content.readBigUInt64BE(offset + 8)) : declaredSize;
    if (boxSize < 8 || offset + boxSize > content.length)
      throw new Error(`HEIC box at offset ${offset} has invalid size ${boxSize}`);
    // Some cameras append a trailer that is not a box after the image data.
    if (content.toString('latin1', offset + 4, offset + 8) === 'mdat') return;
    offset += boxSize;
  }
}

/** sharp reads HEIC metadata but has no HEVC decoder. */
async function decodeHeicInWorker(content: Buffer): Promise<Sharp> {
  assertCompleteHeic(content);
  const worker = new Worker(new URL('heic-worker.js', import.meta.url), {
    workerData: content,
    execArgv: [],
  });
  try {
    const [{ data, width, height }] = (await once(worker, 'message')) as [
      { data: Uint8ClampedArray; width: number; height: number },
    ];
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}

/** Converts an image to an upright, scaled-down JPEG without metadata. */
export async function normalizeImage(content: Buffer): Promise<Buffer> {
  const { width, height, format } = await sharp(content, { limitInputPixels: false }).metadata();
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new InvalidInputError({
      file: `This image is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`,
    });
  }
  return runExclusively(async () => {
    const image =
      format === 'heif'
        ? await decodeHeicInWorker(content)
        : sharp(content, { failOn: 'truncated' });
    return image
      .autoOrient()
      .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  });
}
