import type { CourseResponse } from '@chalkline/api-client';
import {
  brandColors,
  Button,
  Hero,
  IconBlob,
  ListGroup,
  ListRow,
  Pill,
  SectionLabel,
  Stack,
  Text,
  type ButtonProps,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';
import { formatCourseProgress, hasPassedQuiz, hasStartedCourse } from './course-progress';
import { useScreenCourse } from './use-screen-course';

const DONE_ICON = <IconBlob icon={CheckCircleIcon} hue="success" />;

export function CourseScreen(): ReactNode {
  const query = useScreenCourse();
  return (
    <Screen title="Course">
      <QueryContent query={query} subject="this course">
        {(data) => (
          <ScrollContent onRefresh={query.refetch}>
            <CourseHero {...data} />
            <CourseOutline {...data} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function CourseHero({ course, progress }: CourseResponse): ReactNode {
  const navigation = useNavigation();
  const { id, title, description, lessons } = course;
  const nextLesson = lessons.find((lesson) => !progress.completedLessonIds.includes(lesson.id));

  function getNextAction(): ButtonProps {
    if (progress.completedAt) {
      return {
        label: 'See your result',
        onPress: () => navigation.navigate('CourseComplete', { id }),
      };
    }
    if (nextLesson) {
      return {
        label: hasStartedCourse(progress) ? 'Continue course' : 'Start course',
        onPress: () => navigation.navigate('CourseLesson', { id, lessonId: nextLesson.id }),
      };
    }
    return { label: 'Take the quiz', onPress: () => navigation.navigate('CourseQuiz', { id }) };
  }

  return (
    <Hero>
      <Stack gap="xs" align="flex-start">
        <Pill
          hue="hero"
          label={
            progress.completedAt ? 'Completed' : formatCourseProgress(progress, lessons.length)
          }
        />
        <Text variant="title" color={brandColors.onHero}>
          {title}
        </Text>
        {description ? <Text color={brandColors.onHero}>{description}</Text> : null}
      </Stack>
      <Button variant="heroPrimary" {...getNextAction()} />
    </Hero>
  );
}

function CourseOutline({ course, progress }: CourseResponse): ReactNode {
  const navigation = useNavigation();
  const { id, lessons, questions, passScore } = course;
  return (
    <>
      <SectionLabel label="In this course" />
      <ListGroup>
        {lessons.map((lesson, index) => {
          const isDone = progress.completedLessonIds.includes(lesson.id);
          return (
            <ListRow
              key={lesson.id}
              title={lesson.title}
              detail={joinDetails(`Lesson ${index + 1}`, isDone && 'done')}
              leading={isDone ? DONE_ICON : <IconBlob icon={BookOpenTextIcon} hue="teaching" />}
              onPress={() => navigation.navigate('CourseLesson', { id, lessonId: lesson.id })}
            />
          );
        })}
        <ListRow
          title="Quiz"
          detail={joinDetails(
            formatCount(questions.length, 'question'),
            `${passScore}% to pass`,
            progress.quizScore !== null && `your best ${progress.quizScore}%`,
          )}
          leading={
            hasPassedQuiz(progress, passScore) ? (
              DONE_ICON
            ) : (
              <IconBlob icon={ListChecksIcon} hue="teaching" />
            )
          }
          onPress={() => navigation.navigate('CourseQuiz', { id })}
        />
      </ListGroup>
    </>
  );
}
