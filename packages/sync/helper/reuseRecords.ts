import { indexById, type SharedConfig } from "@waypick/domain";
import { shallow } from "zustand/vanilla/shallow";

/** Returns `previous` when it equals `next`, so that components that show it do not re-render. */
export function reuseIfEqual<TValue>(previous: TValue | undefined, next: TValue): TValue {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

function reuseList<TItem extends { id: string }>(previous: TItem[], next: TItem[]): TItem[] {
  const previousById = indexById(previous);
  return reuseIfEqual(
    previous,
    next.map((item) => reuseIfEqual(previousById.get(item.id), item)),
  );
}

export function reuseConfigRecords(previous: SharedConfig, next: SharedConfig): SharedConfig {
  return {
    event: reuseIfEqual(previous.event, next.event),
    runners: reuseList(previous.runners, next.runners),
    courses: reuseList(previous.courses, next.courses),
  };
}
