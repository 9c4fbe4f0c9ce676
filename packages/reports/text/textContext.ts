import type { I18n } from "@waypick/i18n";
import type { TFunction } from "i18next";

import type { DecimalSeparator } from "./numberText";

export type TextContext = {
  i18n: I18n;
  /** Bound to the `reports` namespace. */
  t: TFunction<"reports">;
  decimalSeparator: DecimalSeparator;
};

export function createTextContext(i18n: I18n, decimalSeparator: DecimalSeparator): TextContext {
  return { i18n, t: i18n.getFixedT(null, "reports"), decimalSeparator };
}
