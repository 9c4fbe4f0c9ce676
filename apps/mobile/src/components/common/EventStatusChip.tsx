import type { EventStatus } from "@waypick/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "./Chip";
import type { Tone } from "./tones";

const STATUS_TONES: Record<EventStatus, Tone> = {
  draft: "neutral",
  ready: "success",
  running: "strong",
  closed: "neutral",
};

export function EventStatusChip({ status }: { status: EventStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`eventStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
