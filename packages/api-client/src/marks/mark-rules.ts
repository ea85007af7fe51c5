export const MAX_SCORE_LIMIT = 10_000;

const NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const PRECISION_MESSAGE = 'Use at most 2 decimal places.';

export interface ScoredMark {
  /** Null means not graded. */
  score: number | null;
  maxScore: number;
}

/** Reads "12.5" or "12,5". Returns null for empty `text`, and NaN if it is not a number. */
export function parseScore(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  return NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Returns the user's message for an invalid `score`, or null if it is valid. */
export function findScoreError(score: number | null, maxScore: number): string | null {
  if (score === null) {
    return null;
  }
  if (Number.isNaN(score) || score < 0 || score > maxScore) {
    return `Enter a mark from 0 to ${maxScore}.`;
  }
  return hasValidPrecision(score) ? null : PRECISION_MESSAGE;
}

/** Returns the user's message if an assessment that has `scores` cannot take `maxScore`. */
export function findMaxScoreError(
  maxScore: number | null,
  scores: readonly (number | null)[],
): string | null {
  if (maxScore === null || !(maxScore > 0 && maxScore <= MAX_SCORE_LIMIT)) {
    return `Enter a number above 0, up to ${MAX_SCORE_LIMIT}.`;
  }
  const highestScore = Math.max(0, ...scores.map((score) => score ?? 0));
  if (maxScore < highestScore) {
    return `A student already has ${highestScore}. Enter ${highestScore} or more.`;
  }
  return hasValidPrecision(maxScore) ? null : PRECISION_MESSAGE;
}

/** Returns the percentage of the graded `marks`, rounded half up to one decimal, or null. */
export function calculateAverage(marks: readonly ScoredMark[]): number | null {
  // Sums of integer hundredths are exact, unlike sums of binary fractions.
  let scoreSum = 0;
  let maxScoreSum = 0;
  for (const { score, maxScore } of marks) {
    if (score !== null) {
      scoreSum += Math.round(score * 100);
      maxScoreSum += Math.round(maxScore * 100);
    }
  }
  return maxScoreSum === 0 ? null : Math.round((scoreSum * 1000) / maxScoreSum) / 10;
}

function hasValidPrecision(score: number): boolean {
  return Number(score.toFixed(2)) === score;
}
