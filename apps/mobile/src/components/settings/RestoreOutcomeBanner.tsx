import { MAX_BACKUP_MEGABYTES } from "@waypick/storage";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../common/Banner";
import type { RestoreState } from "./useRestore";

export function RestoreOutcomeBanner({ state }: { state: RestoreState }): ReactNode {
  const { t } = useTranslation("settings");
  if (state.step === "refused") {
    const message = t(`restore.errors.${state.refusal}`, { maxMegabytes: MAX_BACKUP_MEGABYTES });
    return <Banner tone="danger" title={t("restore.refused")} message={message} />;
  }
  if (state.step !== "done") return null;

  const { restoredCount, totalCount } = state;
  return restoredCount === totalCount ? (
    <Banner tone="success" message={t("restore.done", { count: restoredCount })} />
  ) : (
    <Banner tone="danger" message={t("restore.storageFull", { restoredCount, totalCount })} />
  );
}
