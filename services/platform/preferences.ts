import { createStore } from 'zustand/vanilla';

import type { RecordStore } from '@/services/platform/records/recordStore';
import { settingsSchema, type Settings } from '@/services/platform/records/schemas';
import type { ScanScope } from '@/types/storage';

const KEY = 'settings';

export function isSameScope(a: ScanScope, b: ScanScope): boolean {
  return a.depth === b.depth && a.showHidden === b.showHidden;
}

export class Preferences {
  readonly state = createStore<Settings>(() => settingsSchema.parse({}));

  constructor(private readonly records: RecordStore) {}

  get scope(): ScanScope {
    const { scanDepth, showHidden } = this.state.getState();
    return { depth: scanDepth, showHidden };
  }

  async load(): Promise<void> {
    const [stored] = await this.records.read([KEY], settingsSchema);
    if (stored) this.state.setState(stored);
  }

  /** Applies at once. Resolves to whether it will also survive a restart. */
  update(change: Partial<Settings>): Promise<boolean> {
    this.state.setState(change);
    return this.records.write(KEY, this.state.getState());
  }
}
