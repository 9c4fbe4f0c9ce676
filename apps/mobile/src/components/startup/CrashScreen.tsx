import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Logo } from "../common/Logo";

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<Logo size={72} />}
      title={t("crash.title")}
      message={t("crash.message")}
    >
      <Button
        icon={RotateCcw}
        label={t("crash.restart")}
        onPress={onRestart}
        className="min-w-56"
      />
    </EmptyState>
  );
}
