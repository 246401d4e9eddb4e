import { getDocumentProxy } from 'unpdf';
import { InvalidInputError } from '../../platform/http/errors.ts';

/** Throws unless the PDF is complete and opens without a password. */
export async function validatePdf(content: Buffer): Promise<void> {
  // pdf.js recovers from truncation silently, so the end marker is checked first.
  if (!content.subarray(-2048).includes('%%EOF')) throw new Error('PDF has no %%EOF marker');
  try {
    const document = await getDocumentProxy(new Uint8Array(content), { verbosity: 0 });
    await document.loadingTask.destroy();
  } catch (error) {
    if ((error as Error).name !== 'PasswordException') throw error;
    throw new InvalidInputError({
      file: 'This PDF needs a password. Upload a copy that opens without one.',
    });
  }
}
