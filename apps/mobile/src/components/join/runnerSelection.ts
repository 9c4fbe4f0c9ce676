/** Null selects every runner, including those that the teacher adds later. */
export type RunnerSelection = ReadonlySet<string> | null;

export function toggleRunner(
  selection: RunnerSelection,
  runnerId: string,
  allRunnerIds: readonly string[],
): RunnerSelection {
  const selectedIds = new Set(selection ?? allRunnerIds);
  if (!selectedIds.delete(runnerId)) selectedIds.add(runnerId);
  return allRunnerIds.every((id) => selectedIds.has(id)) ? null : selectedIds;
}

export function isGroupSelected(selection: RunnerSelection, runnerIds: readonly string[]): boolean {
  return selection !== null && runnerIds.every((id) => selection.has(id));
}

/** From every runner, this narrows the selection to the group. Otherwise it adds or removes it. */
export function toggleGroup(
  selection: RunnerSelection,
  runnerIds: readonly string[],
): RunnerSelection {
  const selectedIds = [...(selection ?? [])];
  return isGroupSelected(selection, runnerIds)
    ? new Set(selectedIds.filter((id) => !runnerIds.includes(id)))
    : new Set([...selectedIds, ...runnerIds]);
}
