import type { MarkColumnResponse } from '@chalkline/api-client';
import { calculateAverage } from '@chalkline/api-client/marks';

/** Returns the average of every graded mark in `columns`. */
export function calculateColumnAverage(columns: readonly MarkColumnResponse[]): number | null {
  return calculateAverage(
    columns.flatMap(({ scores, maxScore }) => scores.map((score) => ({ score, maxScore }))),
  );
}
