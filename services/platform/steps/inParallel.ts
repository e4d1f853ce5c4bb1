/** Visits the items a few at a time. After a failure none is started, and none is left running. */
export async function inParallel<Item>(
  items: readonly Item[],
  limit: number,
  visit: (item: Item) => Promise<void>
): Promise<void> {
  let next = 0;
  const failures: unknown[] = [];
  async function work(): Promise<void> {
    while (next < items.length && failures.length === 0) {
      await visit(items[next++]).catch((error: unknown) => failures.push(error));
    }
  }
  await Promise.all(Array.from({ length: Math.min(limit, items.length) }, work));
  if (failures.length > 0) throw failures[0];
}

/** As `inParallel`, for neighbouring items in batches of `size`. */
export function inBatches<Item>(
  items: readonly Item[],
  size: number,
  limit: number,
  visit: (batch: Item[]) => Promise<void>
): Promise<void> {
  const starts = Array.from({ length: Math.ceil(items.length / size) }, (_, i) => i * size);
  return inParallel(starts, limit, start => visit(items.slice(start, start + size)));
}
