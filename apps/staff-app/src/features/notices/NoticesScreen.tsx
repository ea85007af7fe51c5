import { useSchoolTime, useSchoolTimeConverter, useSubmitWrite } from '@chalkline/api-client';
import {
  markAllNoticesReadWrite,
  useNotices,
  useUnreadNoticeCount,
} from '@chalkline/api-client/notices';
import { Button, IconButton, StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { useWriteAction } from '../../components/use-write-action';
import { formatRelativeDate } from '../../formatting/dates';
import { NoticeRow } from './NoticeRow';

export function NoticesScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useNotices();
  const unreadCount = useUnreadNoticeCount();
  const today = useSchoolTime().date;
  const convertTimestamp = useSchoolTimeConverter();
  const newestNotice = query.data?.[0];

  return (
    <Screen
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      actions={
        <IconButton
          icon={GearSixIcon}
          accessibilityLabel="Notification Settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      footer={
        unreadCount > 0 && newestNotice && <MarkAllReadButton until={newestNotice.createdAt} />
      }
    >
      <SearchableList
        query={query}
        subject="your notifications"
        searchLabel="Search notifications"
        getSearchText={({ title, body }) => `${title} ${body}`}
        getSectionLabel={({ createdAt }) =>
          formatRelativeDate(convertTimestamp(createdAt).date, today)
        }
        renderRow={(notice) => <NoticeRow notice={notice} />}
        emptyState={
          <StateCard
            icon={BellIcon}
            hue="primary"
            title="No notifications yet"
            message="Messages, approvals and reminders will show up here."
          />
        }
      />
    </Screen>
  );
}

function MarkAllReadButton({ until }: { until: string }): ReactNode {
  const markAllRead = useSubmitWrite(markAllNoticesReadWrite);
  const { runAction, buttonProps } = useWriteAction();
  return (
    <Button
      {...buttonProps}
      label="Mark all as read"
      icon={ChecksIcon}
      variant="tonal"
      onPress={() =>
        runAction({
          submitWrite: () =>
            markAllRead(
              { body: { until } },
              { title: 'Mark as read', detail: 'All notifications' },
            ),
          successMessage: 'All marked as read',
        })
      }
    />
  );
}
