import { parsePositionForm } from "@waypick/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "../../common/FormSheet";
import { TextField } from "../../common/TextField";
import { useForm } from "../useForm";

type PositionSheetProps = {
  name: string;
  /** 1-based. */
  position: number;
  runnerCount: number;
  onMove: (offset: number) => void;
  onClose: () => void;
};

export function PositionSheet({
  name,
  position,
  runnerCount,
  onMove,
  onClose,
}: PositionSheetProps): ReactElement {
  const { t } = useTranslation("setup");
  const { form, errors, hasChanges, updateForm, submitForm } = useForm(
    { position: String(position) },
    (positionForm) => parsePositionForm(positionForm, runnerCount),
    (values) => {
      onMove(values.position - position);
      onClose();
    },
  );
  return (
    <FormSheet
      title={t("reorder.positionTitle", { name })}
      submitLabel={t("reorder.move")}
      hasChanges={hasChanges}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        label={t("reorder.position")}
        unit={`/ ${runnerCount}`}
        value={form.position}
        error={errors.position && t("wholeNumber", { min: 1, max: runnerCount })}
        onChangeText={(text) => updateForm({ position: text })}
        inputMode="numeric"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
