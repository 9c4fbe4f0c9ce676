import { createTestId } from "@waypick/fakes";

import { indexById, type Result } from "../../common";
import type { EventData } from "../../event";
import type { CommandContext, RunChange } from "../../run";

export function createContext(now: number, deviceId = "host"): CommandContext {
  let idCount = 0;
  return { now, deviceId, createId: () => createTestId(now * 10 + idCount++) };
}

export function getValue<TValue>(result: Result<TValue, unknown>): TValue {
  if (!result.isOk) throw new Error(`Command refused: ${JSON.stringify(result.refusal)}`);
  return result.value;
}

export function applyChanges(data: EventData, changes: readonly RunChange[]): EventData {
  const runsById = indexById([...data.runs, ...changes.map((change) => change.run)]);
  return { ...data, runs: [...runsById.values()] };
}
