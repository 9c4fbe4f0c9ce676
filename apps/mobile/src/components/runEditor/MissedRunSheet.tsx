import {
  type EventData,
  listMissedRunSlots,
  type MissedRunSlot,
  parseDuration,
  selectListed,
} from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { FormSheet } from "../common/FormSheet";
import { HelpButton } from "../help/HelpButton";
import { ChoiceField } from "./ChoiceField";
import { CourseField, OutcomeField, TimeField } from "./RunFormFields";
import { createMissedRunCommand, createMissedRunForm, getSlotKey, selectSlot } from "./runForm";
import { type RunFormState, useRunForm } from "./useRunForm";
import { formatTimeOfDay, useRunText } from "./useRunText";

type MissedRunSheetProps = { hostEvent: HostEvent; runnerId: string; onClose: () => void };

export function MissedRunSheet({
  hostEvent,
  runnerId,
  onClose,
}: MissedRunSheetProps): ReactElement {
  const { t } = useTranslation("runEditor");
  const data = useStore(hostEvent.store);
  const { getRunnerName, describeRefusal } = useRunText(data);
  const state = useRunForm(
    hostEvent,
    () => createMissedRunForm(runnerId, selectListed(data.courses)[0]?.id ?? ""),
    onClose,
  );

  return (
    <FormSheet
      title={t("missedRun.title")}
      subtitle={getRunnerName(runnerId)}
      headerActions={<HelpButton help={t("help", { returnObjects: true })} />}
      submitLabel={t("missedRun.save")}
      hasChanges={state.hasChanges}
      errorMessage={state.formRefusal && describeRefusal(state.formRefusal)}
      onSubmit={() => state.executeCommand(createMissedRunCommand(state.form))}
      onClose={onClose}
    >
      <TimeField data={data} state={state} />
      <CourseField data={data} state={state} />
      <OutcomeField data={data} state={state} canVoid={false} />
      <SlotField data={data} state={state} now={hostEvent.getTimeMs()} />
    </FormSheet>
  );
}

type SlotFieldProps = { data: EventData; state: RunFormState; now: number };

function SlotField({ data, state: { form, updateForm }, now }: SlotFieldProps): ReactNode {
  const { t } = useTranslation("runEditor");
  const { getCourseLabel } = useRunText(data);
  const runSec = parseDuration(form.timeText);
  if (runSec === null || form.outcome === "running") return null;

  function describeSlot({ chosenAt, previousRun }: MissedRunSlot): string {
    const time = formatTimeOfDay(chosenAt);
    if (previousRun === null) return t("missedRun.slot.first", { time });
    return t("missedRun.slot.after", { time, course: getCourseLabel(previousRun.courseId) });
  }

  const slots = listMissedRunSlots(data, form.runnerId, runSec, now);
  return (
    <ChoiceField
      label={t("missedRun.slot.label")}
      options={slots.map((slot) => ({ value: getSlotKey(slot), label: describeSlot(slot) }))}
      value={getSlotKey(selectSlot(slots, form.slotKey))}
      onChange={(slotKey) => updateForm({ slotKey })}
    />
  );
}
