import { Access } from './access';
import type { Device } from './device/gateway';
import { ErrorLog } from './errors/errorLog';
import { Notices } from './notices';
import { Preferences } from './preferences';
import { RecordStore } from './records/recordStore';
import { Volumes } from './volumes';

/** The phone as the app meets it. It knows nothing of what the files are. */
export interface PlatformServices {
  device: Device;
  notices: Notices;
  records: RecordStore;
  errorLog: ErrorLog;
  access: Access;
  preferences: Preferences;
  volumes: Volumes;
}

export function createPlatform(device: Device): PlatformServices {
  const notices = new Notices();
  const records = new RecordStore(device.store, notices);
  return {
    device,
    notices,
    records,
    errorLog: new ErrorLog(records),
    access: new Access(device, records),
    preferences: new Preferences(records),
    volumes: new Volumes(device, notices),
  };
}
