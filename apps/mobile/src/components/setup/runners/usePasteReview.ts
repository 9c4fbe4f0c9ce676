import { type Paste, type PasteReview, reviewPaste } from "@waypick/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../stores/servicesContext";
import { useSetupState } from "../setupStore";

type PasteReviewState = { paste: Paste; review: PasteReview; addRows(): void };

export function usePasteReview(): PasteReviewState {
  const { t } = useTranslation("setup");
  const { createId } = useServices();
  const paste = useSetupState((state) => state.paste);
  const runners = useSetupState((state) => state.runners);
  const addPastedRunners = useSetupState((state) => state.addPastedRunners);
  const review = useMemo(() => reviewPaste(paste, runners), [paste, runners]);

  function addRows(): void {
    addPastedRunners(
      review.rows.map(({ displayName, group }) => ({ id: createId(), displayName, group })),
      t("undo.added", { count: review.rows.length }),
    );
  }

  return { paste, review, addRows };
}
