import { useAccount, type MessageResponse } from '@chalkline/api-client';
import {
  isOutgoingMessage,
  useConversation,
  useConversationId,
  useConversationPresence,
  useFirstUnreadSequence,
  useMessages,
  type ChatRecipient,
} from '@chalkline/api-client/chat';
import { Banner, IconButton } from '@chalkline/ui';
import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useCallback, type ReactNode } from 'react';

import { QueryContent } from '../../../components/QueryContent';
import { RecordLoader } from '../../../components/RecordLoader';
import { Screen } from '../../../components/Screen';
import { useScreenParams } from '../../../navigation/screen-definition';
import { formatSubtitle } from '../chat-text';
import { stopPlayback } from '../voice/playback.store';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

export function ConversationScreen(): ReactNode {
  const { id } = useScreenParams<'Conversation'>();
  return <Conversation key={id} id={id} />;
}

export function StaffChatScreen(): ReactNode {
  return <RecipientConversation recipient={{ userId: useScreenParams<'StaffChat'>().id }} />;
}

export function GuardianChatScreen(): ReactNode {
  return <RecipientConversation recipient={{ guardianId: useScreenParams<'GuardianChat'>().id }} />;
}

function RecipientConversation({ recipient }: { recipient: ChatRecipient }): ReactNode {
  return (
    <RecordLoader query={useConversationId(recipient)} title="Chat" subject="this chat">
      {(id) => <Conversation key={id} id={id} />}
    </RecordLoader>
  );
}

function Conversation({ id }: { id: string }): ReactNode {
  const navigation = useNavigation();
  const { user } = useAccount();
  const query = useConversation(id);
  const history = useMessages(id);
  const firstUnreadSequence = useFirstUnreadSequence(id);
  const lastSequence = history.data?.findLast(
    (message): message is MessageResponse => !isOutgoingMessage(message),
  )?.sequence;

  useConversationPresence(id, { isScreenFocused: useIsFocused(), lastSequence });
  useFocusEffect(useCallback(() => stopPlayback, []));

  return (
    <RecordLoader query={query} title="Chat" subject="this chat">
      {(conversation) => (
        <Screen
          title={conversation.title}
          subtitle={formatSubtitle(conversation, user.id)}
          resizesForKeyboard
          actions={
            conversation.kind === 'group' && (
              <IconButton
                icon={DotsThreeIcon}
                accessibilityLabel="Group details"
                onPress={() => navigation.navigate('GroupDetails', { id })}
              />
            )
          }
          footer={
            conversation.canSend ? (
              <Composer conversationId={id} />
            ) : (
              <Banner
                hue="neutral"
                icon={LockSimpleIcon}
                message={`You can no longer message ${conversation.title}.`}
              />
            )
          }
        >
          <QueryContent query={history} subject="the messages">
            {(messages) => (
              <MessageList
                conversation={conversation}
                messages={messages}
                history={history}
                firstUnreadSequence={firstUnreadSequence}
              />
            )}
          </QueryContent>
        </Screen>
      )}
    </RecordLoader>
  );
}
