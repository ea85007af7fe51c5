import { useUnreadNoticeCount } from '@chalkline/api-client/notices';
import { IconButton, radius, spacing, Text, useTheme } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MAX_BADGE_COUNT = 99;

/** Opens the notice list, and shows its unread count. */
export function NoticeBell(): ReactNode {
  const navigation = useNavigation();
  const { fill, onFill } = useTheme().hues.error;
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
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: fill }]}>
          <Text variant="label" color={onFill} align="center" maxFontSizeMultiplier={1.2}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
});
