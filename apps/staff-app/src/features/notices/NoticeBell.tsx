import { useUnreadNoticeCount } from '@chalkline/api-client/notices';
import { IconButton } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge } from '../../components/CountBadge';

/** Opens the notice list, and shows its unread count. */
export function NoticeBell(): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useUnreadNoticeCount();
  return (
    <View>
      <IconButton
        icon={BellIcon}
        accessibilityLabel={
          unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'
        }
        onPress={() => navigation.navigate('Notices')}
      />
      <CountBadge count={unreadCount} hue="error" isOverlay />
    </View>
  );
}
