import { useAccount } from '@chalkline/api-client';
import { IconButton } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots';
import type { ReactNode } from 'react';

interface StaffChatButtonProps {
  userId: string | null | undefined;
  accessibilityLabel: string;
}

/** Opens the chat with `userId`. Renders nothing unless that is another user. */
export function StaffChatButton({ userId, accessibilityLabel }: StaffChatButtonProps): ReactNode {
  const navigation = useNavigation();
  const ownId = useAccount().user.id;
  if (!userId || userId === ownId) {
    return null;
  }
  return (
    <IconButton
      icon={ChatCircleDotsIcon}
      accessibilityLabel={accessibilityLabel}
      onPress={() => navigation.navigate('StaffChat', { id: userId })}
    />
  );
}
