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
  await Promise.all(Array.from({ length: limit }, work));
  if (failures.length > 0) throw failures[0];
}
