/** The server's limit for a name or a title. */
const MAX_NAME_LENGTH = 120;

interface TextRules {
  validate?(text: string): string | true;
  maxLength: { value: number; message: string };
}

/** Returns the `rules` of an optional text field. Offline, no server can report its errors. */
export function limitText(maxLength: number): TextRules {
  return { maxLength: { value: maxLength, message: `Use at most ${maxLength} characters.` } };
}

/** Returns the `rules` of a text field that shows `message` while it is blank. */
export function requireText(message: string, maxLength = MAX_NAME_LENGTH): TextRules {
  return { ...limitText(maxLength), validate: (text) => text.trim() !== '' || message };
}
