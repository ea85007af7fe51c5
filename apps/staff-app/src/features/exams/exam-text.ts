import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';

/** Returns "4 questions · 10 points". */
export function formatQuestionTotals(questions: readonly { points: number }[]): string {
  // Sums of integer hundredths are exact, unlike sums of binary fractions.
  const hundredths = questions.reduce((sum, { points }) => sum + Math.round(points * 100), 0);
  return joinDetails(
    formatCount(questions.length, 'question'),
    formatCount(hundredths / 100, 'point'),
  );
}
