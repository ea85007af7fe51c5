import { useIsOffline } from '@chalkline/api-client';
import { hasDraftContent, sendDraft, updateDraft, useDraft } from '@chalkline/api-client/chat';
import { IconButton, Row, Text, Touchable } from '@chalkline/ui';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';

import { AttachmentSourceButtons } from '../../../components/attachments/AttachmentSourceButtons';
import { useAttachmentPicker } from '../../../components/attachments/use-attachment-picker';
import { RoundIcon } from '../RoundIcon';
import { RecordButton } from '../voice/RecordButton';
import { RecordingBar } from '../voice/RecordingBar';
import { useVoiceRecorder } from '../voice/use-voice-recorder';
import { DraftAttachments } from './DraftAttachments';
import { MessageInput } from './MessageInput';

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const isOffline = useIsOffline();
  const draft = useDraft(conversationId);
  const recorder = useVoiceRecorder(conversationId);
  const [areSourcesVisible, setAreSourcesVisible] = useState(false);
  const picker = useAttachmentPicker({
    attachmentCount: draft.attachments.length,
    onPick(attachments) {
      updateDraft(conversationId, { attachments: [...draft.attachments, ...attachments] });
      setAreSourcesVisible(false);
    },
  });
  const { phase } = recorder.state;
  const isIdle = phase === 'idle';
  const hasSendButton = isIdle ? hasDraftContent(draft) : phase !== 'holding';

  return (
    <>
      {areSourcesVisible && isIdle && (
        <AttachmentSourceButtons
          activeSource={picker.activeSource}
          onPress={picker.pickAttachments}
        />
      )}
      {picker.errorMessage && (areSourcesVisible || draft.attachments.length > 0) && (
        <Text variant="detail" hue="error" role="alert">
          {picker.errorMessage}
        </Text>
      )}
      <DraftAttachments
        attachments={draft.attachments}
        onChange={(attachments) => updateDraft(conversationId, { attachments })}
      />
      <Row gap="sm" align="flex-end">
        {recorder.state.phase === 'idle' ? (
          <>
            <IconButton
              icon={areSourcesVisible ? XIcon : PlusIcon}
              accessibilityLabel={
                areSourcesVisible ? 'Close attachments' : 'Attach photos or files'
              }
              onPress={() => setAreSourcesVisible(!areSourcesVisible)}
            />
            <MessageInput conversationId={conversationId} />
          </>
        ) : (
          <RecordingBar
            state={recorder.state}
            onDiscard={() => recorder.finishRecording('discard')}
          />
        )}
        {hasSendButton ? (
          <Touchable
            aria-label="Send"
            disabled={isOffline}
            onPress={() => (isIdle ? sendDraft(conversationId) : recorder.finishRecording('send'))}
          >
            <RoundIcon icon={PaperPlaneRightIcon} isDisabled={isOffline} />
          </Touchable>
        ) : (
          <RecordButton recorder={recorder} isDisabled={isOffline && isIdle} />
        )}
      </Row>
    </>
  );
}
