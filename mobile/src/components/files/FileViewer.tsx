import type { FileReference } from '@wirehand/core';
import { lazy, type ReactElement, useContext, useState } from 'react';
import { Image, Modal, ScrollView } from 'react-native';
import { useLocalFileUri } from '../../api/files';
import { ScreenContext } from '../../navigation/screen-context';
import { shareLocalFile } from '../../services/files/local-files';
import type { DialogControls } from '../ui/DialogButton';
import { IconButton } from '../ui/IconButton';
import { LazyContent } from '../ui/LazyContent';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Touchable } from '../ui/Touchable';

const PdfView = lazy(() => import('./PdfView'));

const ZOOM_FACTOR = 2.5;

/** A tap toggles the zoom, which works the same on every platform. */
function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOM_FACTOR : 1;
  return (
    <ScrollView onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView horizontal>
        <Touchable
          aria-label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setIsZoomed(!isZoomed)}
        >
          <Image
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={{ width: frame.width * scale, height: frame.height * scale }}
          />
        </Touchable>
      </ScrollView>
    </ScrollView>
  );
}

/** Shows an image or a PDF at full size, over the current screen. */
export function FileViewer({
  file,
  onClose,
}: { file: FileReference } & DialogControls): ReactElement {
  const uriQuery = useLocalFileUri(file);
  const parentScreen = useContext(ScreenContext);
  const { data: localUri } = uriQuery;
  const shareButton = localUri ? (
    <IconButton
      isOnGradient
      icon="share-outline"
      label="Share or save"
      onPress={() => shareLocalFile(localUri, file)}
    />
  ) : null;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={file.name}
      onRequestClose={onClose}
    >
      <ScreenContext value={{ ...parentScreen, goBack: onClose, isAboveTabBar: false }}>
        <Screen title={file.name} actions={shareButton}>
          <QueryView query={uriQuery}>
            {(uri) =>
              file.contentType === 'application/pdf' ? (
                <LazyContent name="PDF viewer">
                  <PdfView uri={uri} title={file.name} />
                </LazyContent>
              ) : (
                <ZoomableImage uri={uri} label={file.name} />
              )
            }
          </QueryView>
        </Screen>
      </ScreenContext>
    </Modal>
  );
}
