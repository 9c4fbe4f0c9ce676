export function indexById<TItem extends { id: string }>(
  items: readonly TItem[],
): Map<string, TItem> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Equivalent to `Map.groupBy`, which Hermes lacks. */
export function groupBy<TItem, TKey>(
  items: readonly TItem[],
  getKey: (item: TItem) => TKey,
): Map<TKey, TItem[]> {
  const groups = new Map<TKey, TItem[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the runners or courses that are not soft-deleted, sorted by `order`. */
export function selectListed<TItem extends { order: number; deletedAt: number | null }>(
  items: readonly TItem[],
): TItem[] {
  return items.filter((item) => item.deletedAt === null).sort((a, b) => a.order - b.order);
}

export function splitIntoChunks<TItem>(items: readonly TItem[], chunkSize: number): TItem[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
