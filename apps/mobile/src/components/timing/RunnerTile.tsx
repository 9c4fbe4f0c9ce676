import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../common/Icon";
import { PressOverlay } from "../common/PressOverlay";
import { Text } from "../common/Text";
import { useBoard, useBoardClock, useBoardUi, useBoardView } from "./boardContext";
import type { GridLayout } from "./boardLayout";
import { getActivePartnerNames } from "./boardView";
import { DecisionClock } from "./TileClocks";
import { TileName } from "./TileName";
import { getTileCaption, TileRunDetails } from "./TileRunDetails";
import { getTileStatus, TILE_STYLES, type TileStatus } from "./tileStatus";

type RunnerTileProps = { runnerId: string; grid: GridLayout };

/** Subscribes to its own runner only. A tick re-renders it only when its status changes. */
export const RunnerTile = memo(function RunnerTile({
  runnerId,
  grid: { gap, isSpacious },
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
  const caption = course ? getTileCaption(course, partnerNames) : "";
  const compactPadding = caption === "" ? "pt-1 pb-1.5" : "pb-[3px]";
  return (
    <>
      <View
        aria-hidden
        // Out of the flow, so that a clock's new text lays out this tile and not its whole row.
        className={`absolute inset-0 justify-between overflow-hidden border ${isSpacious ? "rounded-card p-2.5" : `rounded-tile px-1.5 ${compactPadding}`} ${style.className}`}
        style={{ margin: gap / 2 }}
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
        {run && course && <TileRunDetails {...{ run, course, caption, status, isSpacious }} />}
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
