const HOURS = String.raw`(\d{1,3}) ?(?:hours?|heures?|hrs?|h)`;
const MINUTES = String.raw`(\d{1,4}) ?(?:minutes?|mins?|mn|m|['’′])`;
const SECONDS = String.raw`(\d{1,5}) ?(?:seconde?s?|secs?|s|["”″]|'')`;
/** Numeric keypads offer a point or a comma, and no colon. */
const SEPARATOR = "(?: ?[:.,] ?| )";
/** Exactly two digits: "5.5" could mean 5:05, 5:30 or 5:50. */
const SEXAGESIMAL = String.raw`([0-5]\d)`;
const OMITTED = "()";

/** Each pattern captures hours, minutes and seconds, in that order. */
const DURATION_PATTERNS = [
  // At most two digits: "300" could mean 300 seconds, 3:00 or 300 minutes.
  String.raw`${OMITTED}(\d{1,2})`,
  String.raw`${OMITTED}(\d{1,4})${SEPARATOR}${SEXAGESIMAL}`,
  String.raw`(\d{1,3})${SEPARATOR}${SEXAGESIMAL}${SEPARATOR}${SEXAGESIMAL}`,
  `(?:${HOURS})? ?(?:${MINUTES})? ?(?:${SECONDS})?`,
  `(?:${HOURS})? ?${MINUTES} ?${SEXAGESIMAL}`,
  `${HOURS} ?${SEXAGESIMAL}`,
].map((pattern) => new RegExp(`^${pattern}$`, "i"));

/**
 * Parses a typed duration into seconds: "5:30", "5.30", "5,30", "5'30", "5 min 30", "330 s",
 * "1:02:05" or "1h30". A bare number is minutes. Returns null for empty or ambiguous `text`.
 */
export function parseDuration(text: string): number | null {
  const normalizedText = text.trim().replace(/\s+/g, " ");
  if (normalizedText === "") return null;
  for (const pattern of DURATION_PATTERNS) {
    const match = pattern.exec(normalizedText);
    if (!match) continue;
    const [, hours = 0, minutes = 0, seconds = 0] = match;
    return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  }
  return null;
}
