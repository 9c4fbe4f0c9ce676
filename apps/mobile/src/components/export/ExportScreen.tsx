import type { HostEvent } from "@waypick/sync";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { ScreenProps } from "../../routes";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Screen } from "../common/Screen";
import { ScreenFooter } from "../common/ScreenFooter";
import { ScreenHeader } from "../common/ScreenHeader";
import { useLayout } from "../common/useLayout";
import { ConflictBanner } from "../conflicts/ConflictBanner";
import { HostEventLoader } from "../events/HostEventLoader";
import { ExportErrorBanner } from "./ExportErrorBanner";
import { ExportPreview } from "./ExportPreview";
import { FormatPicker } from "./FormatPicker";
import { SeparatorPicker } from "./SeparatorPicker";
import { useExportScreen } from "./useExportScreen";

function ExportContent({ hostEvent }: { hostEvent: HostEvent }): ReactElement {
  const { t } = useTranslation(["export", "reports"]);
  const { isTwoPane } = useLayout();
  const { input, textContext, format, status, setFormat, setCsvSeparator, shareExport } =
    useExportScreen(hostEvent);
  const { fileType } = format;
  const { activeRunCount } = input.results;
  const isWorking = status === "working";
  const preview = <ExportPreview format={format} input={input} textContext={textContext} />;

  return (
    <Screen>
      <ScreenHeader
        title={t("title")}
        subtitle={input.event.name}
        help={t("help", { returnObjects: true })}
      />
      <View className={`flex-1 flex-row ${isTwoPane ? "px-2" : "px-0"}`}>
        <View className={isTwoPane ? "w-[460px]" : "flex-1"}>
          <ScrollView contentContainerClassName="w-full max-w-[720px] gap-5 self-center px-4 py-2">
            <ConflictBanner hostEvent={hostEvent} />
            {activeRunCount > 0 && (
              <Banner
                tone="warning"
                title={t("reports:provisional", { runnerCount: activeRunCount })}
                message={t("provisionalMessage")}
              />
            )}
            <FormatPicker value={format} onChange={setFormat} />
            {fileType === "CSV" && (
              <SeparatorPicker value={textContext.decimalSeparator} onChange={setCsvSeparator} />
            )}
            {!isTwoPane && preview}
          </ScrollView>
          <ScreenFooter>
            <ExportErrorBanner status={status} />
            <Button
              icon={Share}
              label={isWorking ? t("working", { fileType }) : t("share", { fileType })}
              isBusy={isWorking}
              onPress={shareExport}
            />
          </ScreenFooter>
        </View>
        {isTwoPane && (
          <ScrollView className="flex-1" contentContainerClassName="py-2 pr-4 pl-2" tabIndex={0}>
            {preview}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

export function ExportScreen({ route }: ScreenProps<"Export">): ReactElement {
  return (
    <HostEventLoader eventId={route.params.eventId}>
      {(hostEvent) => <ExportContent hostEvent={hostEvent} />}
    </HostEventLoader>
  );
}
