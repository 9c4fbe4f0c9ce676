import Timer from "lucide-react-native/icons/timer";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRootNavigation } from "../../routes";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { ResultsNotices } from "./ResultsNotices";
import type { ResultsTabProps } from "./resultsTabProps";

export function NoResults({ hostEvent, results }: ResultsTabProps): ReactElement {
  const { t } = useTranslation("results");
  const navigation = useRootNavigation();
  const eventId = hostEvent.store.getState().event.id;
  return (
    <>
      <View className="gap-2.5 px-4">
        <ResultsNotices hostEvent={hostEvent} activeRunCount={results.activeRunCount} />
      </View>
      <EmptyState icon={Trophy} title={t("empty.title")} message={t("empty.message")}>
        <Button
          icon={Timer}
          label={t("empty.action")}
          onPress={() => navigation.navigate("Timing", { eventId }, { pop: true })}
          className="min-w-52"
        />
      </EmptyState>
    </>
  );
}
