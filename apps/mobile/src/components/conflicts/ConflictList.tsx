import type { HostEvent } from "@waypick/sync";
import CheckCheck from "lucide-react-native/icons/check-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { useRootNavigation } from "../../routes";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { useLayout } from "../common/useLayout";
import { RunEditorSheet, type RunEditorTarget } from "../runEditor/RunEditorSheet";
import { AnswerUndoBar } from "./AnswerUndoBar";
import { ConflictCard } from "./ConflictCard";
import { useConflictsScreen } from "./useConflictsScreen";

const MIN_COLUMN_WIDTH = 390;

export function ConflictList({ hostEvent }: { hostEvent: HostEvent }): ReactElement {
  const { t } = useTranslation(["conflicts", "common"]);
  const navigation = useRootNavigation();
  const { width, fontScale, isTablet } = useLayout();
  const { state, conflicts, shortNamesById, lastAnswer, answerConflict } =
    useConflictsScreen(hostEvent);
  const [editorTarget, setEditorTarget] = useState<RunEditorTarget | null>(null);
  const eventName = state.event.name;
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));

  return (
    <Screen>
      <ScreenHeader
        title={t("title")}
        subtitle={
          conflicts.length > 0 ? t("subtitle", { count: conflicts.length, eventName }) : eventName
        }
        help={t("help", { returnObjects: true })}
      />
      {conflicts.length === 0 ? (
        <EmptyState icon={CheckCheck} title={t("empty.title")} message={t("empty.message")}>
          <Button
            label={t("common:actions.done")}
            onPress={() => navigation.goBack()}
            className="min-w-40"
          />
        </EmptyState>
      ) : (
        <FlatList
          // FlatList cannot change numColumns once mounted.
          key={columnCount}
          numColumns={columnCount}
          data={conflicts}
          contentContainerClassName={`pb-2 ${isTablet ? "px-4.5" : "px-2.5"}`}
          renderItem={({ item }) => (
            <View className="p-1.5" style={{ width: `${100 / columnCount}%` }}>
              <ConflictCard
                conflict={item}
                config={state}
                shortName={shortNamesById.get(item.run.runnerId)}
                onAnswer={answerConflict}
                onFix={(runId) => setEditorTarget({ runId })}
              />
            </View>
          )}
        />
      )}
      {lastAnswer && <AnswerUndoBar label={lastAnswer.label} onUndo={lastAnswer.undo} />}
      <RunEditorSheet
        hostEvent={hostEvent}
        target={editorTarget}
        onClose={() => setEditorTarget(null)}
      />
    </Screen>
  );
}
