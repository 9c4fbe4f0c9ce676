const MAX_BADGE_LABEL_LENGTH = 2;

/** A short label is shown in a badge beside other content. A longer one gets a line of its own. */
export function isBadgeLabel(label: string): boolean {
  return label.length <= MAX_BADGE_LABEL_LENGTH;
}
