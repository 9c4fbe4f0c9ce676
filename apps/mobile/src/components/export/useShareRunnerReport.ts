import { calculateResults } from "@waypick/domain";
import { buildRunnerReport } from "@waypick/reports";
import type { HostEvent } from "@waypick/sync";

import { type ShareStatus, useShareFile } from "./useShareFile";
import { useTextContext } from "./useTextContext";

type RunnerReportShare = {
  status: ShareStatus;
  shareRunnerReport(runnerId: string): Promise<void>;
};

export function useShareRunnerReport(hostEvent: HostEvent): RunnerReportShare {
  const textContext = useTextContext();
  const { status, shareFile } = useShareFile();

  function shareRunnerReport(runnerId: string): Promise<void> {
    return shareFile(() => {
      const data = hostEvent.store.getState();
      const input = { event: data.event, results: calculateResults(data) };
      return buildRunnerReport(input, runnerId, textContext);
    });
  }

  return { status, shareRunnerReport };
}
