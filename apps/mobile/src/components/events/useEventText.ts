import { formatCalendarDate } from "@waypick/i18n";
import type { EventSummary } from "@waypick/storage";
import { useTranslation } from "react-i18next";

import { useServices } from "../../stores/servicesContext";

type EventText = { name: string; details: string };

/** The two lines that identify an event in a list. A date outside this year shows its year. */
export function useEventText(summary: EventSummary | null): EventText {
  const { t, i18n } = useTranslation(["events", "common"]);
  const { getToday } = useServices();
  if (!summary) return { name: t("unreadable.name"), details: t("unreadable.hint") };

  const isThisYear = summary.date.slice(0, 4) === getToday().slice(0, 4);
  const dateText = formatCalendarDate(summary.date, i18n, isThisYear ? "short" : "medium");
  const runnerText = t("common:runnerCount", { count: summary.runnerCount });
  // A no-break space makes a narrow row wrap between the date and the count.
  return { name: summary.name, details: `${dateText} · ${runnerText.replace(" ", "\u00a0")}` };
}
