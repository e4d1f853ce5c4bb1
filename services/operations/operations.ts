import { OperationHistory } from '@/services/operations/history/history';
import { Collection } from '@/services/platform/records/collection';
import { lastClearOutSchema, type LastClearOut } from '@/services/platform/records/schemas';
import type { StorageServices } from '@/services/storage/storage';

import { Guard } from './guard/guard';
import { DestructiveLock } from './runner/destructiveLock';
import { KeptFiles } from './selection/keptFiles';
import { SavedSittings } from './selection/savedSittings';

/** What it takes to change a file. */
export interface OperationServices extends StorageServices {
  guard: Guard;
  lock: DestructiveLock;
  history: OperationHistory;
  sittings: SavedSittings;
  keptFiles: KeptFiles;
  lastClearOuts: Collection<LastClearOut>;
}

export function createOperations(storage: StorageServices): OperationServices {
  return {
    ...storage,
    guard: new Guard(storage),
    history: new OperationHistory(storage),
    sittings: new SavedSittings(storage),
    lastClearOuts: new Collection(storage.records, 'clearOut:', lastClearOutSchema),
    keptFiles: new KeptFiles(storage),
    lock: new DestructiveLock(),
  };
}
