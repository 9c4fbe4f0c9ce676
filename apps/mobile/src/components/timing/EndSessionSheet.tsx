import { type BoardRun, endSession, type RunEnding } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { SegmentedControl } from "../common/SegmentedControl";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { UnsyncedHelperBanner } from "../hosting/UnsyncedHelperBanner";
import { useBoard, useBoardView } from "./boardContext";

const ENDINGS = ["finished", "retired", "void"] as const;

type EndSessionSheetProps = { hostEvent: HostEvent; onClose: () => void };

export function EndSessionSheet({ hostEvent, onClose }: EndSessionSheetProps): ReactElement {
  const { t } = useTranslation(["timing", "common"]);
  const { createContext, resetUi } = useBoard();
  const eventId = useBoardView((view) => view.event.id);
  const activeRuns = useBoardView((view) => view.activeRuns);
  const [endingsByRunId, setEndingsByRunId] = useState(new Map<string, RunEnding>());
  const [isRefused, setIsRefused] = useState(false);

  const endings = activeRuns.map(({ run }) => endingsByRunId.get(run.id) ?? null);
  const undecidedCount = endings.filter((ending) => ending === null).length;

  function setEnding(boardRuns: readonly BoardRun[], ending: RunEnding): void {
    const entries = boardRuns.map(({ run }) => [run.id, ending] as const);
    setEndingsByRunId(new Map([...endingsByRunId, ...entries]));
  }

  function closeEvent(): void {
    const result = endSession(hostEvent.store.getState(), endingsByRunId, createContext());
    setIsRefused(!result.isOk);
    if (!result.isOk) return;
    // Runs first: if the app stops between the writes, the session is open and can be ended again.
    void hostEvent.commitRunChanges(result.value.changes);
    void hostEvent.commitConfig(result.value.config);
    resetUi();
    onClose();
  }

  return (
    <Sheet
      title={t("endSession.title")}
      onClose={onClose}
      footer={
        <>
          {isRefused && undecidedCount > 0 && (
            <Banner tone="danger" message={t("endSession.undecided", { count: undecidedCount })} />
          )}
          <ButtonRow>
            <Button variant="secondary" label={t("common:actions.cancel")} onPress={onClose} />
            <Button label={t("endSession.confirm")} onPress={closeEvent} />
          </ButtonRow>
        </>
      }
    >
      <UnsyncedHelperBanner eventId={eventId} />
      <Text color="secondary">
        {activeRuns.length === 0
          ? t("endSession.everyoneBack")
          : t("endSession.stillOut", { count: activeRuns.length })}
      </Text>
      {activeRuns.length > 1 && (
        <View className="rounded-card bg-background p-3">
          <EndingField
            label={t("endSession.everyone")}
            ending={new Set(endings).size === 1 ? (endings[0] ?? null) : null}
            onChange={(ending) => setEnding(activeRuns, ending)}
          />
        </View>
      )}
      {activeRuns.map((boardRun, index) => (
        <EndingField
          key={boardRun.run.id}
          label={t("endSession.runLabel", {
            name: boardRun.runner.displayName,
            course: boardRun.course.label,
          })}
          ending={endings[index] ?? null}
          onChange={(ending) => setEnding([boardRun], ending)}
        />
      ))}
    </Sheet>
  );
}

type EndingFieldProps = {
  label: string;
  ending: RunEnding | null;
  onChange: (ending: RunEnding) => void;
};

function EndingField({ label, ending, onChange }: EndingFieldProps): ReactElement {
  const { t } = useTranslation("timing");
  return (
    <View className="gap-1.5">
      <Text weight="semibold">{label}</Text>
      <SegmentedControl<RunEnding | null>
        label={label}
        options={ENDINGS.map((value) => ({ value, label: t(`ending.${value}`) }))}
        value={ending}
        onChange={(value) => value && onChange(value)}
      />
    </View>
  );
}
