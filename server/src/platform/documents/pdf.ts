import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const PDF_CONTENT_TYPE = 'application/pdf';
export const PDF_MARGIN = 54;
export const PDF_CONTENT_WIDTH = 504;
export const PDF_COLORS = {
  text: '#1e293b',
  secondary: '#475569',
  brand: '#4f46e5',
  divider: '#cbd5e1',
};

// pdfkit's built-in fonts silently drop letters outside Latin-1, so Inter is embedded.
const require = createRequire(import.meta.url);
const REGULAR_FONT = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const BOLD_FONT = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');

function drawPageFooters(document: PDFKit.PDFDocument, title: string): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    // Text inside the bottom margin would otherwise start a new page.
    document.page.margins.bottom = 0;
    document.font('regular').fontSize(8).fillColor(PDF_COLORS.secondary);
    document.text(
      `${title} · Page ${pageIndex + 1} of ${pageCount}`,
      PDF_MARGIN,
      document.page.height - 36,
      { width: PDF_CONTENT_WIDTH, align: 'center' },
    );
  }
}

/** Renders a letter-size PDF with the Wirehand heading. `drawBody` may use the fonts `regular` and `bold`. */
export function renderPdf(
  title: string,
  drawBody: (document: PDFKit.PDFDocument) => void,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'LETTER',
    margin: PDF_MARGIN,
    bufferPages: true,
    info: { Title: title },
  });
  document.registerFont('regular', REGULAR_FONT).registerFont('bold', BOLD_FONT);
  document.font('bold').fontSize(13).fillColor(PDF_COLORS.brand).text('Wirehand');
  document.fontSize(22).fillColor(PDF_COLORS.text).text(title).moveDown(0.5);
  document.font('regular').fontSize(10);
  drawBody(document);
  drawPageFooters(document, title);
  document.end();
  return buffer(document);
}
