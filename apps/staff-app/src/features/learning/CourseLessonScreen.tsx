import {
  useSubmitWrite,
  type CourseResponse,
  type CourseStepResponse,
} from '@chalkline/api-client';
import { completeCourseLessonWrite } from '@chalkline/api-client/learning';
import { Button, Card, ProgressBar, Text } from '@chalkline/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useWriteAction } from '../../components/use-write-action';
import { useScreenParams } from '../../navigation/screen-definition';
import { hasPassedQuiz } from './course-progress';
import { useScreenCourse } from './use-screen-course';

export function CourseLessonScreen(): ReactNode {
  const { lessonId } = useScreenParams<'CourseLesson'>();
  const query = useScreenCourse();
  const lessons = query.data?.course.lessons ?? [];
  // If an admin has removed the lesson meanwhile, the first one is shown.
  const index = Math.max(
    lessons.findIndex(({ id }) => id === lessonId),
    0,
  );
  const lesson = lessons[index];

  return (
    <Screen
      title={lesson ? `Lesson ${index + 1} of ${lessons.length}` : 'Lesson'}
      subtitle={query.data?.course.title}
      footer={
        query.data &&
        lesson && (
          <FinishLessonButton
            {...query.data}
            lessonId={lesson.id}
            nextLessonId={lessons[index + 1]?.id}
          />
        )
      }
    >
      <QueryContent query={query} subject="this lesson">
        {() => (
          <ScrollContent>
            <ProgressBar
              hue="teaching"
              accessibilityLabel="Position in the course"
              progress={(index + 1) / lessons.length}
            />
            <Card gap="lg">
              <Text variant="title" role="heading">
                {lesson?.title}
              </Text>
              {lesson?.body.split(/\n\s*\n/).map((paragraph, paragraphIndex) => (
                <Text key={paragraphIndex} selectable style={styles.paragraph}>
                  {paragraph}
                </Text>
              ))}
            </Card>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

interface FinishLessonButtonProps extends CourseResponse {
  lessonId: string;
  nextLessonId: string | undefined;
}

function FinishLessonButton({
  course,
  progress,
  lessonId,
  nextLessonId,
}: FinishLessonButtonProps): ReactNode {
  const navigation = useNavigation();
  const completeLesson = useSubmitWrite(completeCourseLessonWrite);
  const { runAction, buttonProps } = useWriteAction<CourseStepResponse>();
  const { id } = course;

  function openNextStep(completesCourse: boolean): void {
    if (completesCourse) {
      navigation.dispatch(StackActions.replace('CourseComplete', { id }));
    } else if (nextLessonId) {
      navigation.dispatch(StackActions.replace('CourseLesson', { id, lessonId: nextLessonId }));
    } else if (hasPassedQuiz(progress, course.passScore)) {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace('CourseQuiz', { id }));
    }
  }

  function finishLesson(): void {
    runAction({
      submitWrite: () =>
        completeLesson(
          { path: { course_id: id, lesson_id: lessonId } },
          { title: 'Finish a lesson', detail: course.title },
        ),
      onFinish: (result) =>
        openNextStep(result.status === 'saved' && result.response.completesCourse),
    });
  }

  return progress.completedLessonIds.includes(lessonId) && !buttonProps.isLoading ? (
    <Button label="Continue" hue="teaching" variant="tonal" onPress={() => openNextStep(false)} />
  ) : (
    <Button label="Finish lesson" hue="teaching" onPress={finishLesson} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  paragraph: { fontSize: 17, lineHeight: 27 },
});
