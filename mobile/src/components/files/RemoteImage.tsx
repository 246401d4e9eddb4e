import type { FileReference } from '@wirehand/core';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { useLocalFileUri } from '../../api/files';
import { RADII } from '../../theme/tokens';
import { useColors } from '../../theme/use-theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';

export function RemoteImage({ file, size }: { file: FileReference; size: number }): ReactElement {
  const { data: uri } = useLocalFileUri(file);
  const { inset } = useColors();
  const shape = { width: size, height: size, borderRadius: RADII.control, backgroundColor: inset };
  return uri ? (
    <Image aria-label={file.name} source={{ uri }} style={shape} />
  ) : (
    <Row justify="center" style={shape}>
      <Icon name="image-outline" />
    </Row>
  );
}
