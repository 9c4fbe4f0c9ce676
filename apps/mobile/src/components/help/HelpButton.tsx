import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

/** The shape of a `help` entry in a translation namespace. */
export type HelpContent = {
  title: string;
  sections: Record<string, { heading: string; body: string }>;
};

export function HelpButton({ help }: { help: HelpContent }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <IconButton
        icon={CircleQuestionMark}
        label={t("actions.help")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={help.title}
          onClose={closeSheet}
          footer={<Button variant="secondary" label={t("actions.close")} onPress={closeSheet} />}
        >
          {Object.entries(help.sections).map(([key, { heading, body }]) => (
            <View key={key} className="gap-1">
              <Text role="heading" weight="semibold">
                {heading}
              </Text>
              <Text color="secondary">{body}</Text>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}
