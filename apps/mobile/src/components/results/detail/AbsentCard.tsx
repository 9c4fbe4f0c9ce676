import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "../../../routes";
import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { EmptyState } from "../../common/EmptyState";

export function AbsentCard({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation("results");
  const navigation = useRootNavigation();
  return (
    <Card>
      <EmptyState icon={UserX} title={t("absent.title")} message={t("absent.message")}>
        <Button
          variant="secondary"
          label={t("absent.action")}
          onPress={() => navigation.navigate("Attendance", { eventId })}
          className="min-w-52"
        />
      </EmptyState>
    </Card>
  );
}
