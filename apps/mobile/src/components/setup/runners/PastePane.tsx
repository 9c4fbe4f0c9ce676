import { changePasteText, choosePasteColumns, hasPastedText } from "@waypick/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { Button } from "../../common/Button";
import { FormScrollView } from "../../common/FormScrollView";
import { ScreenFooter } from "../../common/ScreenFooter";
import { SectionLabel } from "../../common/SectionLabel";
import { TextField } from "../../common/TextField";
import { useSetupState } from "../setupStore";
import { ColumnSheet } from "./ColumnSheet";
import { PasteGuide } from "./PasteGuide";
import { PastePreview } from "./PastePreview";
import { RunnerUndoBar } from "./RunnerUndoBar";
import { usePasteReview } from "./usePasteReview";

type PastePaneProps = { onAdd?: () => void; onEdit?: () => void; onCancel?: () => void };

export function PastePane({ onAdd, onEdit, onCancel }: PastePaneProps): ReactElement {
  const { t } = useTranslation(["setup", "common"]);
  const { paste, review, addRows } = usePasteReview();
  const setPaste = useSetupState((state) => state.setPaste);
  const [isChoosingColumns, setIsChoosingColumns] = useState(false);
  const hasText = hasPastedText(paste);
  const count = review.rows.length;

  function changeText(text: string): void {
    setPaste(changePasteText(paste, text));
    onEdit?.();
  }

  function openColumnSheet(): void {
    Keyboard.dismiss();
    setIsChoosingColumns(true);
  }

  function addRunners(): void {
    Keyboard.dismiss();
    addRows();
    onAdd?.();
  }

  return (
    <View className="flex-1">
      <FormScrollView contentClassName="gap-3 px-4 pb-2">
        <View className="-mb-3 min-h-11 justify-center">
          <SectionLabel>{t("paste.label")}</SectionLabel>
        </View>
        <TextField
          label={t("paste.label")}
          isLabelHidden
          placeholder={t("paste.placeholder")}
          value={paste.text}
          error={paste.list.isTextTooLarge ? t("paste.tooLarge") : null}
          onChangeText={changeText}
          multiline
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          inputClassName="h-32"
        />
        {!hasText && <PasteGuide />}
        {hasText && !paste.list.isTextTooLarge && (
          <PastePreview paste={paste} review={review} onChooseColumns={openColumnSheet} />
        )}
      </FormScrollView>
      <ScreenFooter>
        <RunnerUndoBar />
        <View className="flex-row gap-2.5">
          {hasText && (
            <Button
              variant="secondary"
              label={t("paste.clear")}
              onPress={() => changeText("")}
              className="min-w-22"
            />
          )}
          {!hasText && onCancel && (
            <Button
              variant="secondary"
              label={t("common:actions.cancel")}
              onPress={onCancel}
              className="min-w-22"
            />
          )}
          {review.blocker === "unconfirmedColumns" ? (
            <Button label={t("columns.choose")} onPress={openColumnSheet} className="flex-1" />
          ) : (
            <Button
              label={count === 0 ? t("paste.addNone") : t("paste.add", { count })}
              isDisabled={review.blocker !== null}
              onPress={addRunners}
              className="flex-1"
            />
          )}
        </View>
      </ScreenFooter>
      {isChoosingColumns && (
        <ColumnSheet
          paste={paste}
          onClose={() => setIsChoosingColumns(false)}
          onConfirm={(mapping) => {
            setPaste(choosePasteColumns(paste, mapping));
            setIsChoosingColumns(false);
          }}
        />
      )}
    </View>
  );
}
