import * as z from 'zod/mini';

import { decodeReceipt, encodeReceipt } from '@/services/operations/history/receiptFormat';
import type { PlatformServices } from '@/services/platform/platform';
import {
  readBundle,
  removeBundle,
  removeOtherBundles,
  writeBundle,
} from '@/services/platform/records/bundles';
import { Collection } from '@/services/platform/records/collection';
import { bundleSchema } from '@/services/platform/records/schemas';
import { runToEnd } from '@/services/platform/steps/steps';
import { DAY_MS } from '@/services/platform/time';
import { SORTS } from '@/services/storage/query/firstRows';
import { filterSchema, narrowingSchema } from '@/services/storage/query/narrowing';

import type { Sitting } from './listStore';

/** `id` names the volume and the list, and `order` is when it was saved. */
const sittingSchema = z.object({
  id: z.string(),
  order: z.number(),
  volumeId: z.string(),
  scope: z.object({
    filter: filterSchema,
    folder: z.optional(z.string()),
  }),
  choices: z.partial(z.extend(narrowingSchema, { sort: z.enum(SORTS), isGrid: z.boolean() })),
  /** The marked files and then, with `hasPlace`, the one that the user had come to. */
  bundle: bundleSchema,
  hasPlace: z.boolean(),
});
export type SittingRecord = z.infer<typeof sittingSchema>;

const PREFIX = 'marks-';
const KEPT_MS = 30 * DAY_MS;

/** The marks of each list, for the next launch. Calls for one id must not overlap. */
export class SavedSittings {
  private readonly records: Collection<SittingRecord>;

  constructor(private readonly services: PlatformServices) {
    this.records = new Collection(services.records, 'marks:', sittingSchema);
  }

  async load(): Promise<void> {
    const { records } = this;
    await records.load();
    await records.remove(records.items.filter(({ order }) => Date.now() - order > KEPT_MS));
    const bundles = records.items.map(({ bundle }) => bundle);
    if (records.isComplete) await removeOtherBundles(this.services.device, PREFIX, bundles);
  }

  on(volumeId: string): SittingRecord[] {
    return this.records.items.filter(record => record.volumeId === volumeId);
  }

  /** Null if it cannot be read. */
  async read({ bundle, hasPlace }: SittingRecord): Promise<Sitting | null> {
    const { device } = this.services;
    const content = await readBundle(device, bundle).catch(() => null);
    if (!content) return null;
    const marks = await runToEnd(decodeReceipt(content), device);
    return { place: (hasPlace && marks.pop()) || null, marks };
  }

  /** If this fails, the earlier marks go too: one of them may have been taken back since. */
  async save(
    list: Pick<SittingRecord, 'id' | 'volumeId' | 'scope' | 'choices'>,
    { marks, place }: Sitting
  ): Promise<void> {
    const { device } = this.services;
    const earlier = this.records.items.find(({ id }) => id === list.id);
    const content = await runToEnd(encodeReceipt(marks.concat(place ?? [])), device);
    const bundle =
      marks.length > 0 && (await writeBundle(device, PREFIX, content).catch(() => null));
    if (bundle)
      await this.records.put({ ...list, order: Date.now(), bundle, hasPlace: place !== null });
    else if (earlier) await this.records.remove([earlier]);
    if (earlier) await removeBundle(device, earlier.bundle);
  }
}
