import { parseSchoolTimestamp, useSchoolTime } from '@chalkline/api-client';
import { useExamSchedules } from '@chalkline/api-client/exams';
import { Button, ListRow, StateCard, type ButtonProps } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { UploadSimpleIcon } from 'phosphor-react-native/src/icons/UploadSimple';
import type { ReactNode } from 'react';

import { FileIcon } from '../../../components/attachments/FileIcon';
import { useTeachingClasses } from '../../../components/coursework/coursework';
import { SearchableList } from '../../../components/SearchableList';
import { Screen } from '../../../components/Screen';
import { formatInlineDate } from '../../../formatting/dates';
import { joinDetails } from '../../../formatting/details';
import { useScreenParams } from '../../../navigation/screen-definition';

export function ExamSchedulesScreen(): ReactNode {
  const { classId } = useScreenParams<'ExamSchedules'>();
  const navigation = useNavigation();
  const today = useSchoolTime().date;
  const query = useExamSchedules(classId);
  const firstClass = useTeachingClasses(classId)?.[0];
  const uploadButton: ButtonProps | undefined = firstClass && {
    label: 'Upload a schedule',
    icon: UploadSimpleIcon,
    hue: 'teaching',
    onPress: () => navigation.navigate('ExamScheduleUpload', { classId }),
  };
  return (
    <Screen
      title={joinDetails('Exam schedules', classId && firstClass?.name)}
      footer={uploadButton && query.data?.length !== 0 && <Button {...uploadButton} />}
    >
      <SearchableList
        query={query}
        subject="the exam schedules"
        searchLabel="Search schedules"
        getSearchText={({ fileName, className }) => `${fileName} ${className}`}
        renderRow={({ id, fileName, className, uploadedAt, attachment }) => (
          <ListRow
            title={fileName}
            detail={joinDetails(
              className,
              `Added ${formatInlineDate(parseSchoolTimestamp(uploadedAt).date, today)}`,
            )}
            leading={<FileIcon mime={attachment.mime} />}
            onPress={() => navigation.navigate('ExamSchedule', { id })}
          />
        )}
        emptyState={
          <StateCard
            icon={CalendarDotsIcon}
            hue="teaching"
            title="No exam schedules"
            message="Share a file or a photo of the exam dates."
            action={uploadButton}
          />
        }
      />
    </Screen>
  );
}
