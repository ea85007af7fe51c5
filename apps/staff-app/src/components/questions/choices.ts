export const MAX_QUESTION_LENGTH = 500;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;

/** The answers of a multiple-choice question while it is being edited. */
export interface Choices {
  options: string[];
  /** `NO_CORRECT_INDEX` until the author ticks an answer. */
  correctIndex: number;
}

const NO_CORRECT_INDEX = -1;

export const EMPTY_CHOICES: Choices = { options: ['', ''], correctIndex: NO_CORRECT_INDEX };

/** Removes the option at `index`. The same answer stays correct, unless it is the removed one. */
export function removeOption({ options, correctIndex }: Choices, index: number): Choices {
  const shiftedIndex = correctIndex > index ? correctIndex - 1 : correctIndex;
  return {
    options: options.filter((_, optionIndex) => optionIndex !== index),
    correctIndex: correctIndex === index ? NO_CORRECT_INDEX : shiftedIndex,
  };
}

/** Returns the message for the author, or true if `choices` is complete. */
export function validateChoices({ options, correctIndex }: Choices): string | true {
  if (options.some((option) => !option.trim())) {
    return 'Fill in every answer.';
  }
  return correctIndex !== NO_CORRECT_INDEX || 'Tick the correct answer.';
}
