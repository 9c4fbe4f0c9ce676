import {
  type Conflict,
  type ConflictAnswer,
  type EventConfig,
  isAnswerAvailable,
  isUndoneStart,
} from "@waypick/domain";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../stores/servicesContext";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { CourseBadge } from "../common/CourseBadge";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { useHelperDevices } from "../hosting/useHelperDevices";
import { formatTimeOfDay, useRunText } from "../runEditor/useRunText";
import { describeConflict } from "./describeConflict";

const ANSWERS = ["keep", "replace"] as const;

type ConflictCardProps = {
  conflict: Conflict;
  config: EventConfig;
  /** Undefined for a deleted runner. */
  shortName: string | undefined;
  onAnswer: (conflict: Conflict, answer: ConflictAnswer, label: string) => void;
  onFix: (runId: string) => void;
};

function useDeviceName(conflict: Conflict): string {
  const { t } = useTranslation("conflicts");
  const { deviceId: hostId } = useServices();
  const deviceId = "storedConflict" in conflict ? conflict.storedConflict.deviceId : null;
  const helperName = useHelperDevices(
    conflict.run.eventId,
    (devices) => devices.find(({ id }) => id === deviceId)?.name,
  );
  return helperName ?? t(deviceId === hostId ? "device.host" : "device.unknown");
}

export function ConflictCard({
  conflict,
  config,
  shortName,
  onAnswer,
  onFix,
}: ConflictCardProps): ReactElement {
  const { t } = useTranslation("conflicts");
  const { getRunnerName, getCourseLabel } = useRunText(config);
  const { run } = conflict;
  const fullName = getRunnerName(run.runnerId);
  const name = shortName ?? fullName;
  const text = describeConflict(conflict, {
    t,
    name,
    device: useDeviceName(conflict),
    getCourseLabel,
  });

  return (
    <Card className="grow gap-3 p-4">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          <Text role="heading" size="heading" weight="semibold">
            {fullName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <CourseBadge label={getCourseLabel(run.courseId)} size="small" />
            <Text size="small" color="secondary">
              {t("startedAt", { time: formatTimeOfDay(run.chosenAt) })}
            </Text>
          </View>
        </View>
        {!isUndoneStart(run) && (
          <View className="-mt-2.5 -mr-2.5">
            <IconButton
              icon={Pencil}
              iconSize={20}
              label={t("fixLabel", { name })}
              onPress={() => onFix(run.id)}
            />
          </View>
        )}
      </View>
      <Text className="grow">{text.question}</Text>
      <ButtonRow>
        {ANSWERS.filter((answer) => isAnswerAvailable(conflict, answer)).map((answer) => {
          const label = t("answerLabel", { name, answer: text[answer] });
          return (
            <Button
              key={answer}
              variant="secondary"
              label={text[answer]}
              accessibilityLabel={label}
              onPress={() => onAnswer(conflict, answer, label)}
              className="grow"
            />
          );
        })}
      </ButtonRow>
    </Card>
  );
}
