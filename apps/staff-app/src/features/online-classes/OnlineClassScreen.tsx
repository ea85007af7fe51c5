import {
  parseSchoolTimestamp,
  refetchActiveQueries,
  useSchoolTime,
  useSubmitWrite,
  type OnlineClassResponse,
} from '@chalkline/api-client';
import { cancelOnlineClassWrite, useOnlineClass } from '@chalkline/api-client/online-classes';
import { Button, IconButton, useConfirmation } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';

import { useCanWriteCoursework } from '../../components/coursework/coursework';
import { CourseworkCard } from '../../components/coursework/CourseworkCard';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useWriteAction } from '../../components/use-write-action';
import { formatRelativeDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { JoinButton } from './JoinButton';
import { formatClassTimes, getOnlineClassStatus, STATUS_PILLS } from './online-class-status';

export function OnlineClassScreen(): ReactNode {
  const { id } = useScreenParams<'OnlineClass'>();
  return (
    <RecordLoader query={useOnlineClass(id)} title="Online class" subject="the online class">
      {(onlineClass) => <OnlineClassDetails onlineClass={onlineClass} />}
    </RecordLoader>
  );
}

function OnlineClassDetails({ onlineClass }: { onlineClass: OnlineClassResponse }): ReactNode {
  const { id, className, startsAt, durationMin, meetingUrl } = onlineClass;
  const navigation = useNavigation();
  const now = useSchoolTime();
  const canWrite = useCanWriteCoursework(onlineClass);
  const status = getOnlineClassStatus(onlineClass, now);
  const isActive = status === 'upcoming' || status === 'live';
  const details = [
    {
      icon: CalendarBlankIcon,
      text: formatRelativeDate(parseSchoolTimestamp(startsAt).date, now.date),
    },
    { icon: ClockIcon, text: joinDetails(formatClassTimes(onlineClass), `${durationMin} min`) },
    ...(meetingUrl ? [{ icon: LinkIcon, text: meetingUrl }] : []),
  ];
  return (
    <Screen
      title={joinDetails('Online class', className)}
      actions={
        canWrite &&
        isActive && (
          <IconButton
            icon={PencilSimpleIcon}
            accessibilityLabel="Edit online class"
            onPress={() => navigation.navigate('OnlineClassEditor', { id })}
          />
        )
      }
      footer={isActive && meetingUrl !== null && <JoinButton meetingUrl={meetingUrl} />}
    >
      <ScrollContent onRefresh={refetchActiveQueries}>
        <CourseworkCard record={onlineClass} status={STATUS_PILLS[status]} details={details} />
        {canWrite && (
          <Button
            label="Schedule again"
            icon={CalendarPlusIcon}
            variant="tonal"
            hue="teaching"
            onPress={() => navigation.navigate('OnlineClassEditor', { id, isCopy: true })}
          />
        )}
        {canWrite && isActive && <CancelButton onlineClass={onlineClass} />}
      </ScrollContent>
    </Screen>
  );
}

function CancelButton({
  onlineClass: { id, title },
}: {
  onlineClass: OnlineClassResponse;
}): ReactNode {
  const cancelOnlineClass = useSubmitWrite(cancelOnlineClassWrite);
  const requestConfirmation = useConfirmation();
  const { runAction, buttonProps } = useWriteAction();
  const appearance = { icon: CalendarXIcon, hue: 'error' } as const;

  function confirmCancellation(): void {
    requestConfirmation({
      ...appearance,
      title: `Cancel “${title}”?`,
      message: 'Families will see that it’s cancelled, and its link will be hidden.',
      confirmLabel: 'Cancel class',
      cancelLabel: 'Keep class',
      onConfirm: () =>
        runAction({
          submitWrite: () =>
            cancelOnlineClass(
              { path: { online_class_id: id } },
              { title: 'Cancel online class', detail: title },
            ),
          successMessage: 'Online class cancelled',
        }),
    });
  }

  return (
    <Button
      {...appearance}
      {...buttonProps}
      label="Cancel class"
      variant="tonal"
      onPress={confirmCancellation}
    />
  );
}
