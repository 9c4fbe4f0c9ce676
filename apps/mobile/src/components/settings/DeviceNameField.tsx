import { MAX_DEVICE_NAME_LENGTH } from "@waypick/storage";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../stores/servicesContext";
import { TextField } from "../common/TextField";

function getNameError(text: string): "empty" | "tooLong" | null {
  const { length } = text.trim();
  if (length === 0) return "empty";
  return length > MAX_DEVICE_NAME_LENGTH ? "tooLong" : null;
}

/** Saves each valid name as it is typed, so that leaving the screen loses nothing. */
export function DeviceNameField(): ReactElement {
  const { t } = useTranslation("settings");
  const { settingsStore } = useServices();
  const [text, setText] = useState(settingsStore.getState().deviceName);
  const error = getNameError(text);

  function handleChangeText(newText: string): void {
    setText(newText);
    if (getNameError(newText)) return;
    void settingsStore.getState().updateSettings({ deviceName: newText.trim() });
  }

  return (
    <TextField
      label={t("deviceName.label")}
      hint={t("deviceName.hint")}
      error={error && t(`deviceName.${error}`, { maxLength: MAX_DEVICE_NAME_LENGTH })}
      value={text}
      onChangeText={handleChangeText}
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
