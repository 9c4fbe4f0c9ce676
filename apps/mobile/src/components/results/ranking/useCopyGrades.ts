import type { RunnerResult } from "@waypick/domain";
import { buildGradeColumn } from "@waypick/reports";
import { useMemo, useState } from "react";

import { usePlatform } from "../../../platform";
import { useTextContext } from "../../export/useTextContext";

type CopyStatus = "copied" | "failed";

/** `status` returns to null when the grades no longer match what was copied. */
export function useCopyGrades(rows: readonly RunnerResult[]): {
  status: CopyStatus | null;
  copyGrades(): Promise<void>;
} {
  const { clipboard } = usePlatform();
  const { decimalSeparator } = useTextContext();
  const [lastCopy, setLastCopy] = useState<{ text: string; status: CopyStatus } | null>(null);
  const text = useMemo(() => buildGradeColumn(rows, decimalSeparator), [rows, decimalSeparator]);

  async function copyGrades(): Promise<void> {
    try {
      await clipboard.setText(text);
      setLastCopy({ text, status: "copied" });
    } catch {
      setLastCopy({ text, status: "failed" });
    }
  }

  return { status: lastCopy?.text === text ? lastCopy.status : null, copyGrades };
}
