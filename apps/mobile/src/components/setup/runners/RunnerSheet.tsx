import {
  MAX_GROUP_LENGTH,
  MAX_RUNNER_NAME_LENGTH,
  parseRunnerForm,
  type RunnerRow,
} from "@waypick/domain";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { FormSheet } from "../../common/FormSheet";
import { TextField } from "../../common/TextField";
import { useForm } from "../useForm";

type RunnerSheetProps = {
  runner: RunnerRow;
  onSubmit: (runner: RunnerRow) => void;
  onClose: () => void;
};

export function RunnerSheet({ runner, onSubmit, onClose }: RunnerSheetProps): ReactElement {
  const { t } = useTranslation(["setup", "common"]);
  const groupInputRef = useRef<TextInput>(null);
  const { form, errors, hasChanges, updateForm, submitForm } = useForm(
    { displayName: runner.displayName, group: runner.group ?? "" },
    parseRunnerForm,
    (editedRunner) => {
      onSubmit(editedRunner);
      onClose();
    },
  );
  const nameError =
    errors.displayName === "tooLong"
      ? t("tooLong", { max: MAX_RUNNER_NAME_LENGTH })
      : errors.displayName && t("runners.nameRequired");

  return (
    <FormSheet
      title={t("runners.editTitle")}
      submitLabel={t("common:actions.done")}
      hasChanges={hasChanges}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        label={t("runners.name")}
        value={form.displayName}
        error={nameError}
        onChangeText={(displayName) => updateForm({ displayName })}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => groupInputRef.current?.focus()}
      />
      <TextField
        ref={groupInputRef}
        label={t("runners.group")}
        hint={t("runners.groupHint")}
        value={form.group}
        error={errors.group && t("tooLong", { max: MAX_GROUP_LENGTH })}
        onChangeText={(group) => updateForm({ group })}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
