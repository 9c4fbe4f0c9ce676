/** Control characters, soft hyphen, zero-width space, direction marks, word joiner and BOM. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu;

/** Trims, collapses white space and normalises to NFC. Letter case and accents are unchanged. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\t-\r]/g, " ")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
}

/** Returns a comparison key that ignores letter case and accents. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
