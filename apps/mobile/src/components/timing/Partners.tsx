import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Button } from "../common/Button";
import { useDoubleTapGuard } from "../common/DoubleTapGuard";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { useBoardView } from "./boardContext";
import type { CourseChoice } from "./useCourseChoice";

export function SelectedPartners({ choice }: { choice: CourseChoice }): ReactNode {
  const { t } = useTranslation("timing");
  const shortNamesById = useBoardView((view) => view.shortNamesById);
  if (choice.partners.length === 0) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Text size="small" color="secondary">
        {t("choice.with")}
      </Text>
      {choice.partners.map(({ id }) => (
        <PartnerChip
          key={id}
          name={shortNamesById.get(id)}
          onPress={() => choice.removePartner(id)}
        />
      ))}
    </View>
  );
}

type PartnerChipProps = { name: string | undefined; onPress: () => void };

function PartnerChip({ name, onPress }: PartnerChipProps): ReactElement {
  const { t } = useTranslation("timing");
  useDoubleTapGuard();
  return (
    <Pressable
      role="button"
      aria-label={t("choice.removePartnerLabel", { name })}
      onPress={onPress}
      className="min-h-11 shrink flex-row items-center gap-1 rounded-full bg-accent-soft pr-2.5 pl-3 active:opacity-70"
    >
      <Text weight="semibold" color="onAccent" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Icon glyph={X} size={16} color="onAccent" />
    </Pressable>
  );
}

export function PartnerPicker({ choice }: { choice: CourseChoice }): ReactElement {
  const { t } = useTranslation("timing");
  const shortNamesById = useBoardView((view) => view.shortNamesById);
  useDoubleTapGuard();
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {choice.candidates.map((runner) => (
        <View key={runner.id} className="min-w-[33.3%] max-w-full p-[3px]">
          <Button
            variant="secondary"
            label={shortNamesById.get(runner.id) ?? runner.displayName}
            accessibilityLabel={t("choice.addPartnerLabel", {
              name: shortNamesById.get(runner.id),
            })}
            onPress={() => choice.addPartner(runner.id)}
          />
        </View>
      ))}
    </View>
  );
}
