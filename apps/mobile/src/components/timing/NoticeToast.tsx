import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../common/Banner";
import { useBoardClock, useBoardUi, useBoardView } from "./boardContext";

const NOTICE_DURATION_MS = 4000;

/** Floats above the action row and lets taps through, so a runner beneath can still be stopped. */
export function NoticeToast({ bottom }: { bottom: number }): ReactNode {
  const { t } = useTranslation("timing");
  const notice = useBoardUi((state) => state.notice);
  const name = useBoardView((view) => view.shortNamesById.get(notice?.runnerId ?? ""));
  const isVisible = useBoardClock(
    (now) => notice !== null && now < notice.shownAt + NOTICE_DURATION_MS,
  );
  if (!notice || !isVisible) return null;
  return (
    <View
      className="pointer-events-none absolute inset-x-0 rounded-button border border-control"
      style={{ bottom }}
    >
      <Banner
        tone={notice.reason === "decisionClocksRestarted" ? "neutral" : "warning"}
        message={t(`notice.${notice.reason}`, { name })}
      />
    </View>
  );
}
