import type { MissingRequirement } from "@waypick/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "../../routes";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";

type MissingSetupBannerProps = {
  eventId: string;
  missingRequirements: readonly MissingRequirement[];
};

export function MissingSetupBanner({
  eventId,
  missingRequirements,
}: MissingSetupBannerProps): ReactNode {
  const { t } = useTranslation("dashboard");
  const navigation = useRootNavigation();
  if (missingRequirements.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t("missing.title")}
      message={missingRequirements.map((requirement) => t(`missing.${requirement}`)).join("\n")}
    >
      <Button
        isCompact
        label={t("missing.action")}
        onPress={() => navigation.navigate("Setup", { eventId })}
      />
    </Banner>
  );
}
