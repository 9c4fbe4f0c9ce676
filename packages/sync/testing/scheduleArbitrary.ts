import fc from "fast-check";

import type { Direction } from "./memoryNetwork";

export const HELPER_IDS = ["a", "b", "z"];

/** Index 0 is the host, and the others follow `HELPER_IDS`. */
const deviceIndex = fc.nat(HELPER_IDS.length);
const helperIndex = fc.nat(HELPER_IDS.length - 1);
const itemIndex = fc.nat(20);

function createAction<const TType extends string, TFields>(
  weight: number,
  type: TType,
  fields: { [TKey in keyof TFields]: fc.Arbitrary<TFields[TKey]> },
) {
  return { weight, arbitrary: fc.record(fields).map((values) => ({ type, ...values })) };
}

const action = fc.oneof(
  createAction(20, "tap", { deviceIndex, itemIndex, hasPartner: fc.boolean() }),
  createAction(8, "undo", { deviceIndex }),
  createAction(3, "endAsTeacher", { itemIndex, ending: fc.constantFrom("void", "retired") }),
  createAction(2, "correct", {
    itemIndex,
    field: fc.constantFrom("courseId", "outcome", "runSec"),
  }),
  createAction(1, "answer", { itemIndex, answer: fc.constantFrom("keep", "replace") }),
  createAction(4, "partition", {
    helperIndex,
    directions: fc.constantFrom<Direction[]>(["toHost", "toHelper"], ["toHost"], ["toHelper"]),
  }),
  createAction(3, "restore", { helperIndex }),
  createAction(2, "drop", {
    helperIndex,
    name: fc.constantFrom("run:upsert", "run:ack", "joined"),
  }),
  createAction(2, "restart", { deviceIndex }),
  createAction(1, "shiftClock", { helperIndex, shiftMs: fc.constantFrom(-90_000, 3000, 60_000) }),
);

export const scheduleArbitrary = fc.record({
  seed: fc.nat(),
  clockLeadsMs: fc.tuple(...HELPER_IDS.map(() => fc.integer({ min: -600_000, max: 600_000 }))),
  steps: fc.array(fc.record({ action, delayMs: fc.constantFrom(0, 10, 40, 300, 1500, 4000) }), {
    maxLength: 80,
    size: "max",
  }),
});

export type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer TValue> ? TValue : never;
export type Action = Schedule["steps"][number]["action"];
