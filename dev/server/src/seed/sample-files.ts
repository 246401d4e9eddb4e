import { renderPdf } from '@wirehand/server/platform/documents/pdf';

/** A one-page PDF that stands in for a scanned document. */
export async function createSamplePdf(title: string, holder: string): Promise<File> {
  const content = await renderPdf(title, (document) => {
    document.text(`Issued to ${holder}. This is a sample for development.`);
  });
  return new File([new Uint8Array(content)], `${title}.pdf`);
}
