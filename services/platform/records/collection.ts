import type * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { byteLengthOf, type RecordStore } from './recordStore';

export const KEPT_JOBS = 1000;
/** AsyncStorage holds 6 MB in all, and there are two kinds of job. */
const KEPT_BYTES = 2_000_000;

/** Records of one kind, newest first. Changes show at once, even if saving them fails. */
export class Collection<Item extends { id: string; order: number }> {
  readonly state = createStore<{ items: Item[] }>(() => ({ items: [] }));
  /** Whether `load` read every record of this kind. */
  isComplete = false;
  private storedById = new Map<string, Item>();
  private readonly storedBytes = new WeakMap<Item, number>();

  constructor(
    private readonly records: RecordStore,
    private readonly prefix: string,
    private readonly schema: z.ZodMiniType<Item>
  ) {}

  get items(): Item[] {
    return this.state.getState().items;
  }

  /** The items as the next launch will find them. They lag behind `items` after a failed write. */
  get stored(): Item[] {
    return this.items.flatMap(({ id }) => this.storedById.get(id) ?? []);
  }

  nextOrder(): number {
    return Math.max(Date.now(), (this.items[0]?.order ?? 0) + 1);
  }

  async load(): Promise<void> {
    const { records, isComplete } = await this.records.readAll(this.prefix, this.schema);
    this.isComplete = isComplete;
    this.storedById = new Map(records.map(item => [item.id, item]));
    this.show(records);
  }

  /** Adds or replaces. Resolves to whether it was stored too. */
  async put(item: Item): Promise<boolean> {
    this.show([item, ...this.items.filter(({ id }) => id !== item.id)]);
    const isStored = await this.records.write(this.prefix + item.id, item);
    if (isStored) this.storedById.set(item.id, item);
    return isStored;
  }

  /** Takes back whatever could not be stored. */
  revert(): void {
    this.show(this.stored);
  }

  /** Items stay in the list unless they have really left the store. */
  async remove(items: Item[]): Promise<boolean> {
    const ids = new Set(items.map(({ id }) => id));
    const isRemoved = await this.records.remove([...ids].map(id => this.prefix + id));
    if (isRemoved) for (const id of ids) this.storedById.delete(id);
    if (isRemoved && ids.size > 0) this.show(this.items.filter(({ id }) => !ids.has(id)));
    return isRemoved;
  }

  /** Drops the oldest items beyond `KEPT_JOBS`, or beyond their share of the store. */
  async trim(): Promise<void> {
    // An item that could not be stored pushes out none that was.
    const { stored } = this;
    let room = KEPT_BYTES;
    const count = stored.findIndex(
      (item, position) => position === KEPT_JOBS || (room -= this.storedBytesOf(item)) < 0
    );
    if (count > 0) await this.remove(stored.slice(count));
  }

  /** Removes the oldest of the spare items until this many bytes are free. Returns how many are. */
  async giveUp(bytes: number, isSpare: (item: Item) => boolean): Promise<number> {
    const doomed: Item[] = [];
    let freed = 0;
    for (const item of this.items.filter(isSpare).reverse()) {
      if (freed >= bytes) break;
      doomed.push(item);
      freed += this.storedBytesOf(item);
    }
    return (await this.remove(doomed)) ? freed : 0;
  }

  private storedBytesOf(item: Item): number {
    const bytes =
      this.storedBytes.get(item) ?? byteLengthOf(this.prefix + item.id + JSON.stringify(item));
    this.storedBytes.set(item, bytes);
    return bytes;
  }

  /** For launch, when whatever is still marked as running died with the last process. */
  async failUnfinished(
    isUnfinished: (item: Item) => boolean,
    failureOf: (item: Item) => Partial<Item>
  ): Promise<boolean> {
    const unfinished = this.items.filter(isUnfinished);
    for (const item of unfinished) await this.put({ ...item, ...failureOf(item) });
    return unfinished.length > 0;
  }

  private show(items: Item[]): void {
    this.state.setState({ items: items.sort((a, b) => b.order - a.order) });
  }
}
