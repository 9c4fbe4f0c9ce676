const MAX_WORD_LABEL_LENGTH = 8;

/** True for a course label no longer than one word, such as a colour. */
export function isWordLabel(label: string): boolean {
  return label.length <= MAX_WORD_LABEL_LENGTH;
}
