import type { Event } from "@waypick/domain";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "../../routes";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { ScreenHeader } from "../common/ScreenHeader";
import { useLayout } from "../common/useLayout";

export type ResultsTabName = "ranking" | "courses" | "charts";

type ResultsHeaderProps = {
  event: Event;
  presentRunnerCount: number;
  tabName: ResultsTabName;
  canExport: boolean;
};

function ExportButton({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation("results");
  const navigation = useRootNavigation();
  const { isTablet, isLargeText } = useLayout();
  const props = {
    icon: Share,
    label: t("export"),
    onPress: () => navigation.navigate("Export", { eventId }),
  };
  return isLargeText && !isTablet ? <IconButton {...props} /> : <Button isCompact {...props} />;
}

export function ResultsHeader({
  event,
  presentRunnerCount,
  tabName,
  canExport,
}: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation("results");
  const { isTablet } = useLayout();
  const presentText = t("presentCount", { count: presentRunnerCount });
  return (
    <ScreenHeader
      title={t("title")}
      subtitle={isTablet ? `${event.name} · ${presentText}` : presentText}
      help={t(`help.${tabName}`, { returnObjects: true })}
      actions={canExport && <ExportButton eventId={event.id} />}
    />
  );
}
