import "dayjs/locale/fr.js";

import dayjs from "dayjs";

import type { I18n } from "./createI18n";

/** Formats a `YYYY-MM-DD` date. dayjs parses that form as local time, so the day never shifts. */
export function formatCalendarDate(
  date: string,
  i18n: I18n,
  length: "short" | "medium" | "long" = "short",
): string {
  return dayjs(date)
    .locale(i18n.language)
    .format(i18n.t(`dateFormats.${length}`));
}
