import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../common/Icon";
import { PressOverlay } from "../common/PressOverlay";
import { Text } from "../common/Text";
import { useBoard, useBoardClock, useBoardUi, useBoardView } from "./boardContext";
import { getActivePartnerNames } from "./boardView";
import { DecisionClock } from "./TileClocks";
import { TileName } from "./TileName";
import { TileRunDetails } from "./TileRunDetails";
import { getTileStatus, TILE_STYLES, type TileStatus } from "./tileStatus";

type RunnerTileProps = { runnerId: string; isSpacious: boolean };

/** Subscribes to its own runner only. A tick re-renders it only when its status changes. */
export const RunnerTile = memo(function RunnerTile({
  runnerId,
  isSpacious,
}: RunnerTileProps): ReactNode {
  const { t } = useTranslation("timing");
  const { pressRunner } = useBoard();
  const isDeciding = useBoardUi((state) => state.decidingRunnerId === runnerId);
  const { event, runner, shortName, run, course, decisionStartAt, partnerNames } = useBoardView(
    (view) => {
      const entry = view.runnersById.get(runnerId);
      return {
        event: view.event,
        runner: entry?.runner,
        shortName: view.shortNamesById.get(runnerId) ?? "",
        run: entry?.activeRun?.run,
        course: entry?.activeRun?.course,
        decisionStartAt: entry?.decisionStartAt ?? null,
        partnerNames: getActivePartnerNames(view, runnerId),
      };
    },
  );
  const status = useBoardClock((now) =>
    runner ? getTileStatus({ event, runner, run, course, isDeciding }, now) : null,
  );
  if (!runner || !status) return null;

  const style = TILE_STYLES[status];
  const label = t(`tile.label.${status}`, { name: runner.displayName, course: course?.label });
  const hasWarningIcon = !isSpacious && (status === "overThreshold" || status === "late");
  const hasDecisionClock = isSpacious && (status === "ready" || status === "deciding");
  return (
    <>
      <View
        aria-hidden
        className={`flex-1 justify-between overflow-hidden border ${isSpacious ? "rounded-card px-2.5 py-2.5" : "rounded-tile px-1.5 pt-1 pb-1.5"} ${style.className}`}
      >
        <View className="flex-row items-center">
          <TileName
            name={shortName}
            color={style.color}
            isMuted={runner.attendance !== "present"}
            isSpacious={isSpacious}
          />
          {hasWarningIcon && <Icon glyph={style.icon} size={14} color={style.color} />}
        </View>
        {run && course && <TileRunDetails {...{ run, course, partnerNames, status, isSpacious }} />}
        {hasDecisionClock && decisionStartAt !== null && (
          <DecisionClock decisionStartAt={decisionStartAt} />
        )}
        {(isSpacious || !run) && <TileStatusLine status={status} />}
      </View>
      <PressOverlay
        label={partnerNames ? t("tile.labelWithPartners", { label, partnerNames }) : label}
        onPress={() => pressRunner(runnerId)}
      />
    </>
  );
});

function TileStatusLine({ status }: { status: TileStatus }): ReactElement {
  const { t } = useTranslation("timing");
  const { icon, statusColor } = TILE_STYLES[status];
  return (
    <View className="flex-row items-center gap-1">
      <Icon glyph={icon} size={13} color={statusColor} />
      <Text size="caption" weight="medium" color={statusColor} numberOfLines={1} className="flex-1">
        {t(`tile.status.${status}`)}
      </Text>
    </View>
  );
}
