import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "../../routes";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";

export function DeletedEventView(): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader title={t("common:appName")} help={t("help", { returnObjects: true })} />
      <EmptyState icon={CalendarX} title={t("deleted.title")} message={t("deleted.message")}>
        <Button
          label={t("deleted.back")}
          className="min-w-48"
          onPress={() => navigation.popToTop()}
        />
      </EmptyState>
    </Screen>
  );
}
