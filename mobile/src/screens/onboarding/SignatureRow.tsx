import { formatDate, type Shop } from '@wirehand/core';
import type { ReactElement } from 'react';
import { FileRow } from '../../components/files/FileRow';

export function SignatureRow({
  signature,
}: {
  signature: NonNullable<Shop['signature']>;
}): ReactElement {
  return (
    <FileRow
      title="Services agreement"
      detail={`Signed by ${signature.signerName} on ${formatDate(signature.signedAt)}`}
      file={signature.file}
    />
  );
}
