import { type FileReference, formatDateTime, formatTime, type MessageView } from '@wirehand/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSession } from '../../api/session-context';
import { FileViewer } from '../../components/files/FileViewer';
import { RemoteImage } from '../../components/files/RemoteImage';
import { AppText } from '../../components/ui/AppText';
import { useDialog } from '../../components/ui/DialogButton';
import { Touchable } from '../../components/ui/Touchable';
import { CARD_SHADOW, GRADIENTS } from '../../theme/tokens';
import { createStylesHook } from '../../theme/use-theme';
import { DELETED_MESSAGE_TEXT } from './ThreadsScreen';

const IMAGE_SIZE = 180;

function MessageImage({ file }: { file: FileReference }): ReactElement {
  const [openViewer, viewer] = useDialog((controls) => <FileViewer {...controls} file={file} />);
  return (
    <>
      <Touchable aria-label="Open the photo" onPress={openViewer}>
        <RemoteImage file={file} size={IMAGE_SIZE} />
      </Touchable>
      {viewer}
    </>
  );
}

export const MessageBubble = memo(function MessageBubble({
  message,
  isReadByPeer,
}: {
  message: MessageView;
  isReadByPeer: boolean;
}): ReactElement {
  const styles = useStyles();
  const { userId, today } = useSession();
  const { text, image, sentAt } = message;
  const isOwn = message.senderId === userId;
  const time = sentAt.startsWith(today) ? formatTime(sentAt) : formatDateTime(sentAt);
  const deliveryState = isReadByPeer ? 'Read' : 'Sent';
  return (
    <View role="article" style={[styles.message, isOwn && styles.ownMessage]}>
      {image ? (
        <MessageImage file={image} />
      ) : (
        <View style={[styles.bubble, isOwn && styles.ownBubble]}>
          <AppText selectable color={isOwn ? 'onGradient' : 'heading'}>
            {text ?? DELETED_MESSAGE_TEXT}
          </AppText>
        </View>
      )}
      <AppText variant="caption" color="hint">
        {isOwn ? `${time} · ${deliveryState}` : `${message.senderName} · ${time}`}
      </AppText>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  message: { alignItems: 'flex-start', gap: 3 },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '75%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  ownBubble: { backgroundColor: GRADIENTS.timecards[0] },
}));
