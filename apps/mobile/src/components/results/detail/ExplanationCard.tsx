import type { Explanation } from "@waypick/reports";
import type { ReactElement } from "react";
import { View } from "react-native";

import { SectionLabel } from "../../common/SectionLabel";
import { Text } from "../../common/Text";

type ExplanationCardProps = { title?: string; explanation: Explanation };

export function ExplanationCard({ title, explanation }: ExplanationCardProps): ReactElement {
  return (
    <View className="gap-1.5 rounded-card bg-background p-4">
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      {explanation.formula !== null && (
        <Text size="heading" weight="bold">
          {explanation.formula}
        </Text>
      )}
      <Text color="secondary">{explanation.sentence}</Text>
    </View>
  );
}
