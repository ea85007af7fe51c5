import {
  refetchActiveQueries,
  type MarkColumnResponse,
  type MarkStudentResponse,
} from '@chalkline/api-client';
import type { MarkChange } from '@chalkline/api-client/marks';
import { targetSize, Text, Touchable } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { StickyGrid, StickyGridRow, type GridSizes } from '../../components/StickyGrid';
import { formatCount } from '../../formatting/counts';
import { calculateColumnAverage } from './column-average';
import type { MarkEntryStore } from './mark-entry.store';
import { formatAverage } from './mark-text';
import { MarkRow } from './MarkRow';

const GRID_SIZES: GridSizes = { minLeadingWidth: 140, minColumnWidth: 68, maxColumnWidth: 96 };

interface MarkGridProps {
  store: MarkEntryStore;
  students: readonly MarkStudentResponse[];
  assessments: readonly MarkColumnResponse[];
  rejectedChanges: readonly MarkChange[];
  isWritable: boolean;
}

/** One subject's marks: a row for each student and a column for each assessment. */
export function MarkGrid({ students, ...rowProps }: MarkGridProps): ReactNode {
  const { store, assessments, isWritable } = rowProps;
  const activeAssessmentId = useStore(store, ({ activeCell }) => activeCell?.assessmentId);
  return (
    <StickyGrid
      items={students}
      getKey={({ id }) => id}
      columnCount={assessments.length}
      sizes={GRID_SIZES}
      startsAtEnd
      activeColumnIndex={assessments.findIndex(({ id }) => id === activeAssessmentId)}
      onDragStart={() => store.getState().activateCell(null)}
      onRefresh={refetchActiveQueries}
      header={<HeaderRow assessments={assessments} isWritable={isWritable} />}
      renderRow={(student, index) => (
        <MarkRow
          {...rowProps}
          student={student}
          studentIndex={index}
          nextStudentId={students[index + 1]?.id}
        />
      )}
      footer={
        <StickyGridRow leading={<Text variant="button">Class average</Text>}>
          {assessments.map((assessment) => (
            <Text key={assessment.id} variant="button" hue="teaching" align="center">
              {formatAverage(calculateColumnAverage([assessment]))}
            </Text>
          ))}
        </StickyGridRow>
      }
    />
  );
}

function HeaderRow({
  assessments,
  isWritable,
}: Pick<MarkGridProps, 'assessments' | 'isWritable'>): ReactNode {
  const navigation = useNavigation();
  return (
    <StickyGridRow
      leading={
        <>
          <Text variant="caption">Student</Text>
          <Text variant="detail">{formatCount(assessments.length, 'assessment')}</Text>
        </>
      }
    >
      {assessments.map(({ id, classId, subject, title, maxScore }) => (
        <Touchable
          key={id}
          aria-label={`${title}, out of ${maxScore}`}
          accessibilityHint={isWritable ? 'Edits the assessment' : undefined}
          disabled={!isWritable}
          onPress={() => navigation.navigate('AssessmentEditor', { classId, subject, id })}
          style={styles.heading}
        >
          <Text
            variant="label"
            hue={isWritable ? 'teaching' : undefined}
            align="center"
            numberOfLines={2}
          >
            {title}
          </Text>
          <Text variant="detail" align="center">{`of ${maxScore}`}</Text>
        </Touchable>
      ))}
    </StickyGridRow>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, justifyContent: 'flex-end', minHeight: targetSize.small },
});
