import type { HelperSession } from "@waypick/sync";
import LogOut from "lucide-react-native/icons/log-out";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "../../routes";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { useHelperSession } from "./useHelperSession";

type HelperSessionLoaderProps = {
  eventId: string;
  children: (session: HelperSession) => ReactElement;
};

export function HelperSessionLoader({ eventId, children }: HelperSessionLoaderProps): ReactElement {
  const { t } = useTranslation("join");
  const navigation = useRootNavigation();
  const session = useHelperSession(eventId);
  if (session) return <Fragment key={eventId}>{children(session)}</Fragment>;

  return (
    <Screen>
      <ScreenHeader title={t("title")} help={t("help", { returnObjects: true })} />
      <EmptyState icon={LogOut} title={t("missing.title")} message={t("missing.message")}>
        <Button
          label={t("connection.rejoin")}
          onPress={() => navigation.replace("Join", {})}
          className="min-w-40"
        />
      </EmptyState>
    </Screen>
  );
}
