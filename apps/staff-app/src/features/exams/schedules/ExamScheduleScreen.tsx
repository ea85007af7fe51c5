import {
  refetchActiveQueries,
  useAccount,
  useSchoolTime,
  useSubmitWrite,
  type ExamScheduleResponse,
} from '@chalkline/api-client';
import { deleteExamScheduleWrite, useExamSchedule } from '@chalkline/api-client/exams';
import { Avatar, Card, ListGroup, ListRow } from '@chalkline/ui';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';

import { AttachmentList } from '../../../components/attachments/AttachmentList';
import { useTeachingClasses } from '../../../components/coursework/coursework';
import { FormActionButton } from '../../../components/forms/FormActionButton';
import { RecordLoader } from '../../../components/RecordLoader';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { joinDetails } from '../../../formatting/details';
import { formatInlineTimestamp } from '../../../formatting/timestamps';
import { useScreenParams } from '../../../navigation/screen-definition';

export function ExamScheduleScreen(): ReactNode {
  const { id } = useScreenParams<'ExamSchedule'>();
  return (
    <RecordLoader query={useExamSchedule(id)} title="Exam schedule" subject="the schedule">
      {(schedule) => <ScheduleDetails schedule={schedule} />}
    </RecordLoader>
  );
}

function ScheduleDetails({ schedule }: { schedule: ExamScheduleResponse }): ReactNode {
  const { id, classId, className, fileName, uploaderId, uploaderName, uploadedAt } = schedule;
  const today = useSchoolTime().date;
  const isUploader = useAccount().user.id === uploaderId;
  const schoolClass = useTeachingClasses(classId)?.[0];
  const canDelete = schoolClass && (isUploader || schoolClass.canWriteAllSubjects);
  const deleteSchedule = useSubmitWrite(deleteExamScheduleWrite);
  return (
    <Screen title={joinDetails('Exam schedule', className)}>
      <ScrollContent onRefresh={refetchActiveQueries}>
        <Card>
          <AttachmentList attachments={[schedule.attachment]} />
        </Card>
        <ListGroup>
          <ListRow
            title={uploaderName}
            detail={`Added ${formatInlineTimestamp(uploadedAt, today)}`}
            leading={<Avatar name={uploaderName} />}
          />
        </ListGroup>
        {canDelete && (
          <FormActionButton
            label="Delete schedule"
            icon={TrashIcon}
            hue="error"
            confirmation={{
              title: `Delete “${fileName}”?`,
              message: 'Staff and families will no longer see it.',
            }}
            successMessage="Schedule deleted"
            submitWrite={() =>
              deleteSchedule(
                { path: { schedule_id: id } },
                { title: 'Delete exam schedule', detail: fileName },
              )
            }
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
