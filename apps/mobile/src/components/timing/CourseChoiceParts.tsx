import { formatDuration, getElapsedSec } from "@waypick/domain";
import Timer from "lucide-react-native/icons/timer";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Chip } from "../common/Chip";
import { Text } from "../common/Text";
import { HelpButton } from "../help/HelpButton";
import { useBoard, useBoardClock, useBoardView } from "./boardContext";
import { CourseGrid } from "./CourseGrid";
import { PartnerPicker, SelectedPartners } from "./Partners";
import type { CourseChoice } from "./useCourseChoice";

type ChoiceProps = { choice: CourseChoice };

export function CourseChoiceHeader({
  runnerId,
  choice,
}: ChoiceProps & { runnerId: string }): ReactElement {
  const { t } = useTranslation("timing");
  const shortName = useBoardView((view) => view.shortNamesById.get(runnerId));
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full">
          <Text size="small" color="secondary">
            {t(choice.isPickingPartner ? "choice.partnerTitle" : "choice.title")}
          </Text>
          <Text role="heading" size="headline" weight="bold" numberOfLines={1}>
            {shortName}
          </Text>
        </View>
        <DecisionChip runnerId={runnerId} />
      </View>
      <HelpButton help={t("choice.help", { returnObjects: true })} />
    </View>
  );
}

function DecisionChip({ runnerId }: { runnerId: string }): ReactNode {
  const { t } = useTranslation("timing");
  const startAt = useBoardView((view) => view.runnersById.get(runnerId)?.decisionStartAt ?? null);
  const decisionSec = useBoardClock((now) =>
    startAt === null ? null : getElapsedSec(startAt, now),
  );
  if (decisionSec === null) return null;
  const label = t("choice.deciding", { duration: formatDuration(decisionSec) });
  return <Chip tone="warning" icon={Timer} label={label} className="py-2" />;
}

export function CourseChoiceBody({ choice }: ChoiceProps): ReactElement {
  if (choice.isPickingPartner) return <PartnerPicker choice={choice} />;
  return (
    <View className="grow gap-2">
      <SelectedPartners choice={choice} />
      <CourseGrid choice={choice} />
    </View>
  );
}

export function CourseChoiceFooter({ choice }: ChoiceProps): ReactElement {
  const { t } = useTranslation(["timing", "common"]);
  const { cancelChoice } = useBoard();
  if (choice.isPickingPartner) {
    return (
      <Button
        variant="secondary"
        label={t("choice.backToCourses")}
        onPress={() => choice.setIsPickingPartner(false)}
      />
    );
  }
  return (
    <ButtonRow>
      <Button variant="secondary" label={t("common:actions.cancel")} onPress={cancelChoice} />
      <Button
        variant="secondary"
        icon={UserPlus}
        label={t("choice.addPartner")}
        isDisabled={choice.candidates.length === 0}
        onPress={() => choice.setIsPickingPartner(true)}
      />
    </ButtonRow>
  );
}
