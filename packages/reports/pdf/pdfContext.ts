import type { Attendance, Results } from "@waypick/domain";
import type { CustomTypeOptions } from "i18next";

import { getOutcomeLabels, type OutcomeLabels, type TextContext } from "../text";

type PdfLabels = CustomTypeOptions["resources"]["reports"]["pdf"];

/** The fixed labels are translated once, because `t` is too slow to call for each row. */
export type PdfContext = TextContext & {
  results: Results;
  labels: PdfLabels;
  outcomeLabels: OutcomeLabels;
  attendanceLabels: Record<Attendance, string>;
};

export function createPdfContext(results: Results, context: TextContext): PdfContext {
  return {
    ...context,
    results,
    labels: context.t("pdf", { returnObjects: true }),
    outcomeLabels: getOutcomeLabels(context),
    attendanceLabels: context.i18n.t("attendance", { returnObjects: true }),
  };
}
