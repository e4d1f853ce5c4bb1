import type { RecordStore } from '@/services/platform/records/recordStore';
import {
  protectedFoldersSchema,
  protectionDetailsSchema,
  type Protection,
} from '@/services/platform/records/schemas';
import { SerialQueue } from '@/services/platform/steps/serialQueue';

import { isSamePlace, protectionAt } from './protection';

const LIST_KEY = 'protectedFolders';
const DETAILS_KEY = 'protectionDetails';

/** Two records: the list, which alone says what is protected, and the details that help to follow it. */
export class StoredProtections {
  /** The last write failed, in whole or in part. */
  isBehind = false;
  private readonly storedJson = new Map<string, string>();
  private readonly queue = new SerialQueue();

  constructor(private readonly records: RecordStore) {}

  async read(): Promise<Protection[] | 'unreadable'> {
    this.storedJson.clear();
    const list = await this.records.readVital(LIST_KEY, protectedFoldersSchema);
    if (list === 'unreadable') return list;
    if (list === 'absent') return [];
    const [details = []] = await this.records.read([DETAILS_KEY], protectionDetailsSchema);
    this.storedJson.set(LIST_KEY, JSON.stringify(list));
    return list.map(
      folder => details.find(known => isSamePlace(known, folder)) ?? protectionAt(folder)
    );
  }

  /** Resolves to whether the list is stored. */
  write(protections: Protection[]): Promise<boolean> {
    return this.queue.add(async () => {
      const list = protections.map(({ volumeId, path }) => ({ volumeId, path }));
      const hasList = await this.writeIfChanged(LIST_KEY, list);
      // An old list needs its old details, by which the next launch finds a moved folder again.
      this.isBehind = !hasList || !(await this.writeIfChanged(DETAILS_KEY, protections));
      return hasList;
    });
  }

  private async writeIfChanged(key: string, data: unknown): Promise<boolean> {
    const json = JSON.stringify(data);
    if (this.storedJson.get(key) !== json && !(await this.records.write(key, data))) return false;
    this.storedJson.set(key, json);
    return true;
  }
}
