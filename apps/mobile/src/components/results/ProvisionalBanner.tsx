import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../common/Banner";

export function ProvisionalBanner({ activeRunCount }: { activeRunCount: number }): ReactNode {
  const { t } = useTranslation("reports");
  if (activeRunCount === 0) return null;
  const message = t("provisional", { runnerCount: activeRunCount });
  return <Banner tone="warning" icon={Hourglass} message={message} />;
}
