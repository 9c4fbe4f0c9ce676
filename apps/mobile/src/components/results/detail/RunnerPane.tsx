import type { HostEvent } from "@waypick/sync";
import { type ReactElement, useDeferredValue } from "react";
import { ScrollView, View } from "react-native";

import { Chip } from "../../common/Chip";
import { Text } from "../../common/Text";
import { useLayout } from "../../common/useLayout";
import { RankBadge } from "../RankBadge";
import { RunnerActions } from "./RunnerActions";
import { RunnerCards } from "./RunnerCards";
import type { OpenRunEditor, RunnerCardProps } from "./runnerCardProps";

type RunnerPaneProps = RunnerCardProps & { hostEvent: HostEvent; onEdit: OpenRunEditor };

export function RunnerPane({ hostEvent, results, result, onEdit }: RunnerPaneProps): ReactElement {
  const { isLargeText } = useLayout();
  // The cards mount in a second render, so that the ranking's first frame does not wait for them.
  const shouldRenderCards = useDeferredValue(true, false);
  const { displayName, group, attendance } = result.runner;
  return (
    <View className={`gap-2.5 pt-1 pr-4 pb-3 ${isLargeText ? "w-1/2" : "w-[35%]"}`}>
      <View className="min-h-11 flex-row items-center gap-2.5">
        <RankBadge result={result} />
        <Text
          role="heading"
          size="figure"
          weight="semibold"
          numberOfLines={2}
          className="min-w-0 flex-1"
        >
          {displayName}
        </Text>
        {group !== null && (
          <View className="max-w-28">
            <Chip label={group} />
          </View>
        )}
      </View>
      <ScrollView key={`cards-${result.runnerId}`} contentContainerClassName="gap-2.5">
        {shouldRenderCards && <RunnerCards results={results} result={result} onEdit={onEdit} />}
      </ScrollView>
      {attendance !== "absent" && (
        <RunnerActions
          key={`actions-${result.runnerId}`}
          hostEvent={hostEvent}
          runner={result.runner}
          onEdit={onEdit}
        />
      )}
    </View>
  );
}
