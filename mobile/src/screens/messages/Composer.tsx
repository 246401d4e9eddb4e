import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSendImageMessage, useSendMessage } from '../../api/messages';
import { FilePicker } from '../../components/files/FilePicker';
import { FieldError } from '../../components/form/FieldFrame';
import { Dialog } from '../../components/ui/Dialog';
import { type DialogControls, useDialog } from '../../components/ui/DialogButton';
import { Footer } from '../../components/ui/Footer';
import { IconButton } from '../../components/ui/IconButton';
import { Input } from '../../components/ui/Input';
import { Column, Row } from '../../components/ui/layout';
import { useIsOnline } from '../../stores/connectivity-store';
import { setMessageDraft, useDraftsStore } from '../../stores/drafts-store';
import { getErrorMessage } from '../../utils/errors';

function PhotoDialog({ threadId, onClose }: { threadId: string } & DialogControls): ReactElement {
  const sendImageMessage = useSendImageMessage();
  const [messageId] = useState(randomUUID);
  return (
    <Dialog title="Send a photo" onClose={onClose}>
      <FilePicker
        title="Take or choose a photo"
        isImageOnly
        onPick={(upload) => sendImageMessage({ threadId, messageId }, upload).then(onClose)}
      />
    </Dialog>
  );
}

export function Composer({ threadId }: { threadId: string }): ReactElement {
  const isOnline = useIsOnline();
  const sendMessage = useSendMessage();
  const draft = useDraftsStore((state) => state.messages[threadId]);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [openPhotoDialog, photoDialog] = useDialog((controls) => (
    <PhotoDialog {...controls} threadId={threadId} />
  ));

  // The id changes only with the text, so resending after a lost reply cannot double the message.
  const changeText = (text: string): void =>
    setMessageDraft(threadId, { text, messageId: randomUUID() });

  async function sendDraft(): Promise<void> {
    if (!draft) return;
    setErrorMessage(undefined);
    try {
      await sendMessage({ threadId, ...draft });
      // Anything typed while the message was on its way stays in the box.
      changeText(useDraftsStore.getState().messages[threadId]?.text.replace(draft.text, '') ?? '');
    } catch (error) {
      setErrorMessage(`Not sent. ${getErrorMessage(error)}`);
    }
  }

  return (
    <Footer offlineAction="send">
      <FieldError message={errorMessage} />
      <Row>
        <IconButton
          icon="camera-outline"
          label="Send a photo"
          isDisabled={!isOnline}
          onPress={openPhotoDialog}
        />
        <Column fill>
          <Input
            multiline
            aria-label="Message"
            placeholder="Write a message"
            value={draft?.text ?? ''}
            onChangeText={changeText}
            style={styles.input}
          />
        </Column>
        <IconButton
          icon="send"
          label="Send"
          isDisabled={!isOnline || !draft?.text.trim()}
          onPress={sendDraft}
        />
      </Row>
      {photoDialog}
    </Footer>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 48, maxHeight: 120 } });
