import * as z from 'zod/mini';

import type { KeyValueStore } from '@/services/platform/device/gateway';
import type { NoticeId, Notices } from '@/services/platform/notices';

import { FORMAT_VERSION, inTodaysFormat } from './migrations';
import { tryTwice } from './tryTwice';

const SET_ASIDE = 'damaged:';

/** SQLite's and a browser's words for a store at its limit. Neither gives a code. */
const FULL = /full|quota/i;

export function byteLengthOf(text: string): number {
  return new TextEncoder().encode(text).length;
}

const envelopeSchema = z.object({ v: z.int().check(z.positive()), data: z.unknown() });

/** With its data in today's format, unless it is of a later one. */
function envelopeOf(key: string, text: string): z.infer<typeof envelopeSchema> | null {
  try {
    const { v, data } = envelopeSchema.parse(JSON.parse(text));
    return { v, data: inTodaysFormat(key, v, data) };
  } catch {
    return null;
  }
}

interface Reading<Data> {
  records: Data[];
  /** False when the store may hold more. Nothing may then be deleted for lack of a record. */
  isComplete: boolean;
}

/**
 * Versioned, validated records, one to a key, so that a damaged one costs only itself. Nothing
 * here throws: a full disk is when the app is needed most.
 */
export class RecordStore {
  /** Removes records worth this many bytes. Resolves to whether any went. */
  makeRoom: (bytes: number) => Promise<boolean> = async () => false;
  private isRoomOfUse = true;

  constructor(
    private readonly store: KeyValueStore,
    private readonly notices: Notices
  ) {}

  async keysWith(...prefixes: string[]): Promise<string[]> {
    return (await this.listKeys(prefixes)) ?? [];
  }

  async read<Data>(keys: string[], schema: z.ZodMiniType<Data>): Promise<Data[]> {
    return (await this.readKeys(keys, schema)).records;
  }

  async readAll<Data>(prefix: string, schema: z.ZodMiniType<Data>): Promise<Reading<Data>> {
    const keys = await this.listKeys([prefix]);
    return keys ? this.readKeys(keys, schema) : { records: [], isComplete: false };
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
      const envelope = envelopeOf(key, text);
      return envelope && envelope.v <= FORMAT_VERSION ? schema.parse(envelope.data) : 'unreadable';
    } catch {
      return 'unreadable';
    }
  }

  /** Resolves to whether it was stored. */
  async write(key: string, data: unknown): Promise<boolean> {
    const text = JSON.stringify({ v: FORMAT_VERSION, data });
    const written = this.store.setItem(key, text).catch(async (error: unknown) => {
      if (!FULL.test(String(error)) || !this.isRoomOfUse) throw error;
      if (!(await this.makeRoom(byteLengthOf(key + text)))) throw error;
      // If room in the store does not help, no more of the user's history is given up for it.
      this.isRoomOfUse = false;
      return this.store.setItem(key, text);
    });
    const isWritten = (await this.attempt(written, 'couldNotSave')) !== null;
    this.isRoomOfUse ||= isWritten;
    return isWritten;
  }

  async remove(keys: string[]): Promise<boolean> {
    if (keys.length === 0) return true;
    return (await this.attempt(this.store.multiRemove(keys), 'couldNotSave')) !== null;
  }

  /** A damaged record cannot be edited, so one that holds any of the names goes whole. */
  async removeSetAsideNaming(names: string[]): Promise<boolean> {
    const written = names.map(name => JSON.stringify(name).slice(1, -1));
    const texts = await this.readTexts(await this.keysWith(SET_ASIDE));
    return this.remove(
      texts.filter(([, text]) => written.some(name => text.includes(name))).map(([key]) => key)
    );
  }

  /** Resolves to whether there were any. */
  async removeSetAside(): Promise<boolean> {
    const keys = await this.keysWith(SET_ASIDE);
    return keys.length > 0 && this.remove(keys);
  }

  private async listKeys(prefixes: string[]): Promise<string[] | undefined> {
    const keys = await this.attempt(
      tryTwice(() => this.store.getAllKeys()),
      'couldNotRead'
    );
    return keys?.value.filter(key => prefixes.some(prefix => key.startsWith(prefix)));
  }

  private async readKeys<Data>(
    keys: string[],
    schema: z.ZodMiniType<Data>
  ): Promise<Reading<Data>> {
    const texts = await this.readTexts(keys);
    const records: Data[] = [];
    let isComplete = texts.length === keys.length;
    for (const [key, text] of texts) {
      const envelope = envelopeOf(key, text);
      // A later release's record is not damaged. It stays for that release.
      if (envelope && envelope.v > FORMAT_VERSION) {
        isComplete = false;
        continue;
      }
      const parsed = envelope && schema.safeParse(envelope.data);
      if (parsed?.success) records.push(parsed.data);
      else await this.setAside(key, text);
    }
    return { records, isComplete };
  }

  private async readTexts(keys: string[]): Promise<[key: string, text: string][]> {
    if (keys.length === 0) return [];
    try {
      const pairs = await tryTwice(() => this.store.multiGet(keys));
      return pairs.flatMap(([key, text]) =>
        text === null ? [] : [[key, text] as [string, string]]
      );
    } catch {
      // On Android one unreadable entry fails the whole call.
      if (keys.length > 1)
        return (await Promise.all(keys.map(key => this.readTexts([key])))).flat();
      this.notices.post('couldNotRead');
      return [];
    }
  }

  private async setAside(key: string, text: string): Promise<void> {
    if (await this.attempt(this.store.setItem(SET_ASIDE + key, text), 'couldNotSave')) {
      await this.remove([key]);
    }
    this.notices.post('recordSetAside');
  }

  private async attempt<Value>(
    call: Promise<Value>,
    notice: NoticeId
  ): Promise<{ value: Value } | null> {
    try {
      return { value: await call };
    } catch {
      this.notices.post(notice);
      return null;
    }
  }
}
