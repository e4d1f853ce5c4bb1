import * as z from 'zod/mini';

import type { KeyValueStore } from '@/services/device/gateway';
import type { Notices } from '@/services/notices/notices';

const FORMAT_VERSION = 1;
const SET_ASIDE = 'damaged:';

const COULD_NOT_SAVE =
  'Something could not be saved, most likely because the phone is full. Scanning and cleaning still work.';
const COULD_NOT_READ = 'Some saved data could not be read. Your files are not affected.';
const WAS_DAMAGED = 'A damaged record was set aside. Your files are not affected.';

const envelopeSchema = z.object({ v: z.int().check(z.positive()), data: z.unknown() });

function envelopeOf(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/**
 * Versioned, validated records, one to a key, so that a damaged one costs only itself. Nothing
 * here throws: a full disk is when the app is needed most.
 */
export class RecordStore {
  constructor(
    private readonly store: KeyValueStore,
    private readonly notices: Notices
  ) {}

  async keysWith(...prefixes: string[]): Promise<string[]> {
    const keys = await this.attempt(this.store.getAllKeys(), COULD_NOT_READ);
    return keys?.value.filter(key => prefixes.some(prefix => key.startsWith(prefix))) ?? [];
  }

  async read<Data>(keys: string[], schema: z.ZodMiniType<Data>): Promise<Data[]> {
    const records: Data[] = [];
    for (const [key, text] of await this.readTexts(keys)) {
      const envelope = envelopeOf(text);
      // A later release's record is not damaged. It stays for that release.
      if (envelope && envelope.v > FORMAT_VERSION) continue;
      const parsed = envelope && schema.safeParse(envelope.data);
      if (parsed?.success) records.push(parsed.data);
      else await this.setAside(key, text);
    }
    return records;
  }

  /**
   * For a record whose loss must not pass for its absence. One that cannot be read stays in place,
   * so the next launch finds the same trouble.
   */
  async readVital<Data>(
    key: string,
    schema: z.ZodMiniType<Data>
  ): Promise<Data | 'absent' | 'unreadable'> {
    try {
      const [[, text]] = await this.store.multiGet([key]);
      if (text === null) return 'absent';
      const envelope = envelopeOf(text);
      return envelope && envelope.v <= FORMAT_VERSION ? schema.parse(envelope.data) : 'unreadable';
    } catch {
      return 'unreadable';
    }
  }

  /** Resolves to whether it was stored. */
  async write(key: string, data: unknown): Promise<boolean> {
    const text = JSON.stringify({ v: FORMAT_VERSION, data });
    return (await this.attempt(this.store.setItem(key, text), COULD_NOT_SAVE)) !== null;
  }

  async remove(keys: string[]): Promise<boolean> {
    if (keys.length === 0) return true;
    return (await this.attempt(this.store.multiRemove(keys), COULD_NOT_SAVE)) !== null;
  }

  /** A damaged record cannot be edited, so one that holds any of the names goes whole. */
  async removeSetAsideNaming(names: string[]): Promise<boolean> {
    const written = names.map(name => JSON.stringify(name).slice(1, -1));
    const texts = await this.readTexts(await this.keysWith(SET_ASIDE));
    return this.remove(
      texts.filter(([, text]) => written.some(name => text.includes(name))).map(([key]) => key)
    );
  }

  private async readTexts(keys: string[]): Promise<[key: string, text: string][]> {
    if (keys.length === 0) return [];
    try {
      const pairs = await this.store.multiGet(keys);
      return pairs.flatMap(([key, text]) =>
        text === null ? [] : [[key, text] as [string, string]]
      );
    } catch {
      // On Android one unreadable entry fails the whole call.
      if (keys.length > 1)
        return (await Promise.all(keys.map(key => this.readTexts([key])))).flat();
      this.notices.post(COULD_NOT_READ);
      return [];
    }
  }

  private async setAside(key: string, text: string): Promise<void> {
    if (await this.attempt(this.store.setItem(SET_ASIDE + key, text), COULD_NOT_SAVE)) {
      await this.remove([key]);
    }
    this.notices.post(WAS_DAMAGED);
  }

  private async attempt<Value>(
    call: Promise<Value>,
    notice: string
  ): Promise<{ value: Value } | null> {
    try {
      return { value: await call };
    } catch {
      this.notices.post(notice);
      return null;
    }
  }
}
