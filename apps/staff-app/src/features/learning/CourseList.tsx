import type { CourseSummaryResponse } from '@chalkline/api-client';
import { useCourses } from '@chalkline/api-client/learning';
import { Card, IconBlob, ProgressBar, Row, spacing, Stack, Text, Touchable } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListContent } from '../../components/ListContent';
import { NoMatchesCard } from '../../components/NoMatchesCard';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { useListSearch } from '../../components/use-list-search';
import { formatCount } from '../../formatting/counts';
import { calculateProgress, formatCourseProgress, hasStartedCourse } from './course-progress';
import { NoCoursesCard } from './NoCoursesCard';

export function CourseList(): ReactNode {
  const query = useCourses();
  const { matches, isSearching, searchField } = useListSearch({
    items: query.data,
    label: 'Search courses',
    getSearchText: ({ title, description }) => `${title} ${description}`,
    fetchNextPage: query.fetchNextPage,
  });
  const emptyState = isSearching ? <NoMatchesCard /> : <NoCoursesCard />;
  return (
    <ListContent
      data={matches}
      ListHeaderComponent={searchField ? <View style={styles.item}>{searchField}</View> : null}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CourseCard course={item} />}
      ListEmptyComponent={
        query.data ? emptyState : <QueryPlaceholder query={query} subject="the courses" />
      }
      onEndReached={query.fetchNextPage}
      onRefresh={query.refetch}
    />
  );
}

function CourseCard({ course }: { course: CourseSummaryResponse }): ReactNode {
  const navigation = useNavigation();
  const { id, title, description, progress } = course;
  const isCompleted = progress.completedAt !== null;
  const hue = isCompleted ? 'success' : 'teaching';

  return (
    <Touchable onPress={() => navigation.navigate('Course', { id })} style={styles.item}>
      <Card>
        <Row>
          <IconBlob icon={isCompleted ? SealCheckIcon : BookOpenTextIcon} hue={hue} size={52} />
          <Stack gap="none" isFlexible>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="detail" hue={hue}>
              {describeStatus(course)}
            </Text>
          </Stack>
        </Row>
        {description ? <Text hue="neutral">{description}</Text> : null}
        {hasStartedCourse(progress) && !isCompleted && (
          <ProgressBar
            hue={hue}
            accessibilityLabel="Course progress"
            progress={calculateProgress(progress, course)}
          />
        )}
      </Card>
    </Touchable>
  );
}

function describeStatus({ progress, lessonCount }: CourseSummaryResponse): string {
  if (progress.completedAt) {
    return `Completed · ${progress.quizScore}%`;
  }
  return hasStartedCourse(progress)
    ? formatCourseProgress(progress, lessonCount)
    : `${formatCount(lessonCount, 'lesson')} and a quiz`;
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.md },
});
