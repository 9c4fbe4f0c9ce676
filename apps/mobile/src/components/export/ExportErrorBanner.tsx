import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../common/Banner";
import type { ShareStatus } from "./useShareFile";

export function ExportErrorBanner({ status }: { status: ShareStatus }): ReactNode {
  const { t } = useTranslation("export");
  if (status !== "failed" && status !== "unavailable") return null;
  return <Banner tone="danger" title={t(`${status}.title`)} message={t(`${status}.message`)} />;
}
