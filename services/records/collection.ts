import type * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import type { RecordStore } from './recordStore';

export const KEPT_JOBS = 1000;

/** Records of one kind, newest first. Memory leads, so the app works when the store does not. */
export class Collection<Item extends { id: string; order: number }> {
  readonly state = createStore<{ items: Item[] }>(() => ({ items: [] }));

  constructor(
    private readonly records: RecordStore,
    private readonly prefix: string,
    private readonly schema: z.ZodMiniType<Item>
  ) {}

  get items(): Item[] {
    return this.state.getState().items;
  }

  nextOrder(): number {
    return Math.max(Date.now(), (this.items[0]?.order ?? 0) + 1);
  }

  async load(): Promise<void> {
    this.show(await this.records.read(await this.records.keysWith(this.prefix), this.schema));
  }

  /** Adds or replaces. Resolves to whether it was stored too. */
  put(item: Item): Promise<boolean> {
    this.show([item, ...this.items.filter(({ id }) => id !== item.id)]);
    return this.records.write(this.prefix + item.id, item);
  }

  /** Items stay in the list unless they have really left the store. */
  async remove(items: Item[]): Promise<boolean> {
    const ids = new Set(items.map(({ id }) => id));
    const isRemoved = await this.records.remove([...ids].map(id => this.prefix + id));
    if (isRemoved && ids.size > 0) this.show(this.items.filter(({ id }) => !ids.has(id)));
    return isRemoved;
  }

  async keepNewest(count: number): Promise<void> {
    await this.remove(this.items.slice(count));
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
