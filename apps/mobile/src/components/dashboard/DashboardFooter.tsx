import type { Event } from "@waypick/domain";
import Timer from "lucide-react-native/icons/timer";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "../../routes";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { ScreenFooter } from "../common/ScreenFooter";

type DashboardFooterProps = { event: Event; isSetupComplete: boolean };

export function DashboardFooter({ event, isSetupComplete }: DashboardFooterProps): ReactElement {
  const { t } = useTranslation("dashboard");
  const navigation = useRootNavigation();
  const isClosed = event.status === "closed";
  const isDisabled = !isSetupComplete && event.startedAt === null;

  const resultsButton = (
    <Button
      key="results"
      variant={isClosed ? "primary" : "secondary"}
      icon={Trophy}
      label={t("results")}
      isDisabled={isDisabled}
      onPress={() => navigation.navigate("Results", { eventId: event.id })}
    />
  );
  const timingButton = (
    <Button
      key="timing"
      variant={isClosed ? "secondary" : "primary"}
      icon={Timer}
      label={t("timing")}
      isDisabled={isDisabled}
      onPress={() => navigation.navigate("Timing", { eventId: event.id })}
    />
  );
  return (
    <ScreenFooter>
      <ButtonRow>
        {isClosed ? [timingButton, resultsButton] : [resultsButton, timingButton]}
      </ButtonRow>
    </ScreenFooter>
  );
}
