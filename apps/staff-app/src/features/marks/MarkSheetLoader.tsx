import type { ClassResponse, MarkSheetResponse } from '@chalkline/api-client';
import { useClass } from '@chalkline/api-client/classes';
import { useMarkSheet } from '@chalkline/api-client/marks';
import type { ComponentType, ReactNode } from 'react';

import { combineQueries } from '../../components/combine-queries';
import { RecordLoader } from '../../components/RecordLoader';

export interface MarkSheetProps {
  schoolClass: ClassResponse;
  sheet: MarkSheetResponse;
}

interface MarkSheetLoaderProps {
  classId: string;
  /** The screen's title until the sheet is loaded. */
  title: string;
  Content: ComponentType<MarkSheetProps>;
}

/** Renders a screen that needs a class and its mark sheet. */
export function MarkSheetLoader({ classId, title, Content }: MarkSheetLoaderProps): ReactNode {
  const query = combineQueries(useClass(classId), useMarkSheet(classId));
  return (
    <RecordLoader query={query} title={title} subject="the marks">
      {([schoolClass, sheet]) => <Content key={classId} schoolClass={schoolClass} sheet={sheet} />}
    </RecordLoader>
  );
}
