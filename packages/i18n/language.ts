const LANGUAGES = ["en", "fr"] as const;

export type Language = (typeof LANGUAGES)[number];

/** With `preference` "system", returns the first supported code in `languageCodes`, or English. */
export function resolveLanguage(
  preference: Language | "system",
  languageCodes: readonly string[],
): Language {
  if (preference !== "system") return preference;
  return languageCodes.find(isLanguage) ?? "en";
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}
