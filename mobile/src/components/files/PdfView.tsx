import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import { layoutStyles } from '../ui/layout';

export default function PdfView({ uri }: { uri: string; title: string }): ReactElement {
  return <Pdf source={{ uri }} trustAllCerts={false} style={layoutStyles.fill} />;
}
