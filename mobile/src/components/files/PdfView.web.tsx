import type { ReactElement } from 'react';

export default function PdfView({ uri, title }: { uri: string; title: string }): ReactElement {
  return <iframe src={uri} title={title} style={{ flex: 1, border: 0 }} />;
}
