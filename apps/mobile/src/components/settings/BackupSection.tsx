import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useThemeColors } from "../../theme/ThemeProvider";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { BackupSheet } from "./BackupSheet";
import { RestoreOutcomeBanner } from "./RestoreOutcomeBanner";
import { RestoreSheet } from "./RestoreSheet";
import { SettingsSection } from "./SettingsSection";
import { useReadableSummaries } from "./useBackup";
import { useRestore } from "./useRestore";

export function BackupSection(): ReactElement {
  const { t } = useTranslation("settings");
  const hasEvents = useReadableSummaries().length > 0;
  const [isBackupOpen, setIsBackupOpen] = useState(false);
  const { state, pickBackup, confirmRestore, cancelRestore } = useRestore();
  const colors = useThemeColors();
  const isReading = state.step === "reading";
  const chevron = <Icon glyph={ChevronRight} color="secondary" />;

  return (
    <SettingsSection label={t("backup.label")}>
      <Card className="px-4 py-1">
        <ListRow
          icon={Archive}
          title={t("backup.title")}
          subtitle={hasEvents ? t("backup.hint") : t("backup.noEvents")}
          trailing={hasEvents && chevron}
          onPress={hasEvents ? () => setIsBackupOpen(true) : undefined}
        />
        <ListRow
          hasDivider
          icon={ArchiveRestore}
          title={t("restore.title")}
          subtitle={isReading ? t("restore.reading") : t("restore.hint")}
          trailing={
            isReading ? <ActivityIndicator color={colors.secondary} aria-hidden /> : chevron
          }
          onPress={pickBackup}
        />
      </Card>
      <RestoreOutcomeBanner state={state} />

      {isBackupOpen && <BackupSheet onClose={() => setIsBackupOpen(false)} />}
      {(state.step === "preview" || state.step === "writing") && (
        <RestoreSheet
          fileName={state.fileName}
          items={state.items}
          isWriting={state.step === "writing"}
          onConfirm={confirmRestore}
          onCancel={cancelRestore}
        />
      )}
    </SettingsSection>
  );
}
