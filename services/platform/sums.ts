export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

export function bytesOf(items: readonly { sizeBytes: number }[]): number {
  return sumOf(items, item => item.sizeBytes);
}
