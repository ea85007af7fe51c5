import { useExam, useExamResults } from '@chalkline/api-client/exams';
import type { ReactNode } from 'react';

import { combineQueries } from '../../../components/combine-queries';
import { RecordLoader } from '../../../components/RecordLoader';
import type { ResultsProps } from './grading';

interface ResultsLoaderProps {
  examId: string;
  title: string;
  children(props: ResultsProps): ReactNode;
}

/** A `RecordLoader` for an exam together with its results. */
export function ResultsLoader({ examId, title, children }: ResultsLoaderProps): ReactNode {
  const query = combineQueries(useExam(examId), useExamResults(examId));
  return (
    <RecordLoader query={query} title={title} subject="the answers">
      {([exam, results]) => children({ exam, results })}
    </RecordLoader>
  );
}
