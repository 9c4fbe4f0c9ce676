import type { TFunction } from "i18next";

import type { DecimalSeparator } from "./numberText";

export type TextContext = { t: TFunction<"reports">; decimalSeparator: DecimalSeparator };
