import { Access } from '@/services/access/access';
import { ChangeFeed } from '@/services/changes/changeFeed';
import type { Device } from '@/services/device/gateway';
import { ErrorLog } from '@/services/errorLog/errorLog';
import { Guard } from '@/services/guard/guard';
import { ProtectedFolders } from '@/services/guard/protectedFolders';
import { Notices } from '@/services/notices/notices';
import { RecordStore } from '@/services/records/recordStore';
import { IndexStore } from '@/services/savedIndex/indexStore';
import { ScanHistory } from '@/services/scan/scanHistory';
import { Preferences } from '@/services/settings/preferences';
import { DestructiveLock } from '@/services/tasks/destructiveLock';
import { Volumes } from '@/services/volumes/volumes';

/** What every job depends on. */
export interface Core {
  device: Device;
  notices: Notices;
  records: RecordStore;
  errorLog: ErrorLog;
  access: Access;
  preferences: Preferences;
  volumes: Volumes;
  protectedFolders: ProtectedFolders;
  guard: Guard;
  scans: ScanHistory;
  indexStore: IndexStore;
  changes: ChangeFeed;
  lock: DestructiveLock;
}

export function createCore(device: Device): Core {
  const notices = new Notices();
  const records = new RecordStore(device.store, notices);
  const errorLog = new ErrorLog(records);
  const volumes = new Volumes(device, notices);
  const access = new Access(device, records);
  const protectedFolders = new ProtectedFolders(device, records, volumes, access);
  return {
    device,
    notices,
    records,
    errorLog,
    access,
    preferences: new Preferences(records),
    volumes,
    protectedFolders,
    guard: new Guard(device, volumes, protectedFolders, records, errorLog),
    scans: new ScanHistory(device, records, notices),
    indexStore: new IndexStore(device, records),
    changes: new ChangeFeed(() => volumes.refresh()),
    lock: new DestructiveLock(),
  };
}
