import { refetchActiveQueries, type LessonResponse } from '@chalkline/api-client';
import { canWriteSubject, useClass } from '@chalkline/api-client/classes';
import { useLesson } from '@chalkline/api-client/lessons';
import { Card, IconButton, Row, SectionLabel, Stack, Text } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';

import { AttachmentList } from '../../components/attachments/AttachmentList';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SubjectBlob } from '../../components/SubjectBlob';
import { formatLongDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';

export function LessonScreen(): ReactNode {
  const { id } = useScreenParams<'Lesson'>();
  return (
    <RecordLoader query={useLesson(id)} title="Lesson" subject="the lesson">
      {(lesson) => <LessonDetails lesson={lesson} />}
    </RecordLoader>
  );
}

function LessonDetails({ lesson }: { lesson: LessonResponse }): ReactNode {
  const { id, classId, date, subject, notes, attachments } = lesson;
  const navigation = useNavigation();
  const schoolClass = useClass(classId).data;
  return (
    <Screen
      title={joinDetails('Lesson', schoolClass?.name)}
      subtitle={formatLongDate(date)}
      actions={
        schoolClass &&
        canWriteSubject(schoolClass, subject) && (
          <IconButton
            icon={PencilSimpleIcon}
            accessibilityLabel="Edit lesson"
            onPress={() => navigation.navigate('LessonEditor', { classId, date, id })}
          />
        )
      }
    >
      <ScrollContent onRefresh={refetchActiveQueries}>
        <Card>
          <Row>
            <SubjectBlob subject={subject} size={56} />
            <Stack gap="none" isFlexible>
              <Text variant="section" role="heading">
                {lesson.title}
              </Text>
              <Text variant="detail">{joinDetails(subject, lesson.teacherName)}</Text>
            </Stack>
          </Row>
        </Card>
        <SectionLabel label="Notes" />
        <Card>
          <Text selectable hue={notes ? undefined : 'neutral'}>
            {notes || 'No notes for this lesson.'}
          </Text>
        </Card>
        {attachments.length > 0 && (
          <>
            <SectionLabel label="Attachments" />
            <Card>
              <AttachmentList attachments={attachments} />
            </Card>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
