import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../routes";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { JoinForm } from "./JoinForm";

export function JoinScreen({ route: { params } }: ScreenProps<"Join">): ReactElement {
  const { t } = useTranslation("join");
  return (
    <Screen>
      <ScreenHeader title={t("title")} help={t("help", { returnObjects: true })} />
      <JoinForm params={params} />
    </Screen>
  );
}
