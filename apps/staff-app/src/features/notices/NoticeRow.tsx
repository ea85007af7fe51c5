import { useSchoolTimeConverter, type NoticeResponse } from '@chalkline/api-client';
import { IconBlob, Pill, radius, spacing, Stack, Text, Touchable, useTheme } from '@chalkline/ui';
import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openLink } from '../../navigation/deep-links';
import { CATEGORY_ICONS } from './categories';

export function NoticeRow({ notice }: { notice: NoticeResponse }): ReactNode {
  const { id, category, title, body, deepLink, url, isRead } = notice;
  const { fill } = useTheme().hues.primary;
  const { time } = useSchoolTimeConverter()(notice.createdAt);
  return (
    <Touchable
      aria-label={`${isRead ? '' : 'Unread. '}${title}. ${body}. ${time}`}
      onPress={() => openLink({ deepLink, url, noticeId: isRead ? undefined : id })}
      style={styles.row}
    >
      <IconBlob {...CATEGORY_ICONS[category]} />
      <Stack gap="xs" align="flex-start" isFlexible>
        <Text variant={isRead ? 'body' : 'rowTitle'} style={styles.text}>
          {title}
        </Text>
        <Text variant="detail" numberOfLines={3} style={styles.text}>
          {body}
        </Text>
        {url ? <Pill hue="primary" icon={LinkIcon} label="Opens a link" /> : null}
      </Stack>
      <Stack gap="sm" align="flex-end">
        <Text variant="detail">{time}</Text>
        {!isRead && <View style={[styles.unreadDot, { backgroundColor: fill }]} />}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { alignSelf: 'stretch' },
  unreadDot: { width: 10, height: 10, borderRadius: radius.full },
});
