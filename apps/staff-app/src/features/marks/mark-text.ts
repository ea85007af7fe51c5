import type { MarkSaveStatus } from '@chalkline/api-client/marks';

export const SAVE_STATUS_MESSAGES: Record<MarkSaveStatus, string> = {
  saved: 'Marks saved',
  pending: 'Saved on this phone. Waiting to send.',
  rejected: 'These marks need a review before they’re saved.',
};

/** Returns "80.0%", or `emptyText` if nothing is graded. */
export function formatAverage(average: number | null, emptyText = '–'): string {
  return average === null ? emptyText : `${average.toFixed(1)}%`;
}

export function formatScore(score: number | null): string {
  return score === null ? 'no mark' : String(score);
}
