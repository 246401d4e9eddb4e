import type { ReactElement } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import { layoutStyles } from '../ui/layout';

export default function PdfView({ uri, title }: { uri: string; title: string }): ReactElement {
  return (
    <View aria-label={title} style={layoutStyles.fill}>
      <Pdf source={{ uri }} trustAllCerts={false} style={layoutStyles.fill} />
    </View>
  );
}
