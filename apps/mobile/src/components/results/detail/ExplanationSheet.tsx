import type { Explanation } from "@waypick/reports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../common/Button";
import { Sheet } from "../../common/Sheet";
import { Text } from "../../common/Text";

type ExplanationSheetProps = {
  title: string;
  runnerName: string;
  explanation: Explanation;
  onClose: () => void;
};

export function ExplanationSheet({
  title,
  runnerName,
  explanation,
  onClose,
}: ExplanationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      subtitle={runnerName}
      onClose={onClose}
      footer={<Button variant="secondary" label={t("actions.close")} onPress={onClose} />}
    >
      {explanation.formula !== null && (
        <View className="rounded-card bg-background px-3 py-5">
          <Text size="title" weight="bold" className="text-center">
            {explanation.formula}
          </Text>
        </View>
      )}
      <Text color="secondary">{explanation.sentence}</Text>
    </Sheet>
  );
}
