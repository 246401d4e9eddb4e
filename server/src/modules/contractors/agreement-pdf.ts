import { formatDate, formatTime, getShopName, toSiteTimestamp } from '@wirehand/core';
import { PDF_COLORS, PDF_CONTENT_TYPE, renderPdf } from '../../platform/documents/pdf.ts';
import type { Contractor } from '../accounts/contractor.entity.ts';
import { AGREEMENT } from './agreement-text.ts';
import type { Signature } from './signature.entity.ts';

type SignatureFacts = Pick<
  Signature,
  'signerName' | 'email' | 'ipAddress' | 'signedAt' | 'textHash'
>;

export function renderAgreementPdf(
  contractor: Contractor,
  signature: SignatureFacts,
): Promise<Buffer> {
  const signedAt = toSiteTimestamp(signature.signedAt);
  return renderPdf('Services agreement', (document) => {
    document.text(
      `Between Wirehand and ${getShopName(contractor)}, C-10 license ${contractor.licenseNo ?? ''}. Version ${AGREEMENT.version}.`,
    );
    for (const { heading, text } of AGREEMENT.sections) {
      document.moveDown().font('bold').text(heading).font('regular').text(text, { lineGap: 1 });
    }

    document.addPage().font('bold').text('Signed by').fontSize(18).text(signature.signerName);
    document.font('regular').fontSize(10).moveDown(0.5);
    document.text(`for ${getShopName(contractor)}`);
    document.text(`on ${formatDate(signedAt)} at ${formatTime(signedAt)} Pacific time`).moveDown();
    document.fillColor(PDF_COLORS.secondary).fontSize(9);
    document
      .text(`Email: ${signature.email}`)
      .text(`IP address: ${signature.ipAddress}`)
      .text(`SHA-256 of the text: ${signature.textHash}`);
  });
}

export const AGREEMENT_FILE = {
  name: 'Wirehand services agreement.pdf',
  contentType: PDF_CONTENT_TYPE,
};
