/** Two parts of 3-byte characters, a date and an extension stay under the 255-byte limit. */
const MAX_PART_LENGTH = 38;

function sanitizePart(part: string): string {
  return part
    .slice(0, MAX_PART_LENGTH)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, "-")
    .replace(/^-|-$/g, "");
}

/** Keeps only letters and digits of any script: "Riverside-Park_2027-01-12_results.pdf". */
export function createFileName(parts: readonly string[], extension: string): string {
  return `${parts.map(sanitizePart).filter(Boolean).join("_")}.${extension}`;
}
