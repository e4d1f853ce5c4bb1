import dayjs from 'dayjs';

import type { Device } from '@/services/platform/device/gateway';
import { Collection } from '@/services/platform/records/collection';
import type { RecordStore } from '@/services/platform/records/recordStore';
import { loggedErrorSchema, type LoggedError } from '@/services/platform/records/schemas';

import { describeError } from './describeError';
import { Refusal, reasonCodeOf, type ReasonCode } from './reasons';

const KEPT_ERRORS = 5;

/** The last few unexpected errors. They stay on the phone unless the user shares them. */
export class ErrorLog {
  readonly entries: Collection<LoggedError>;

  constructor(records: RecordStore) {
    this.entries = new Collection(records, 'error:', loggedErrorSchema);
  }

  /** Ignores what the app expects and explains, such as a refusal or a full disk. Never rejects. */
  async record(error: unknown): Promise<void> {
    if (error instanceof Refusal || !['IO', 'UNEXPECTED'].includes(reasonCodeOf(error))) return;
    const { entries } = this;
    const text = describeError(error);
    const order = entries.nextOrder();
    // One fault that strikes for each of a thousand files must not push out all the others.
    const id = entries.items.find(entry => entry.text === text)?.id ?? String(order);
    await entries.put({ id, order, at: Date.now(), text });
    // An error that could not be stored pushes out none that was.
    const keptIds = entries.stored.slice(0, KEPT_ERRORS).map(entry => entry.id);
    await entries.remove(
      entries.items.slice(KEPT_ERRORS).filter(entry => !keptIds.includes(entry.id))
    );
  }

  /** For a failure that goes no further than a job's result. */
  readonly reasonCodeOf = (error: unknown): ReasonCode => {
    void this.record(error);
    return reasonCodeOf(error);
  };

  async clear(): Promise<void> {
    await this.entries.remove(this.entries.items);
  }
}

/** All that Settings shows, and all that is shared. */
export function reportOf({ app, android }: Device['versions'], errors: LoggedError[]): string {
  return [
    `Storage Cleaner ${app}, Android ${android}`,
    ...errors.map(({ at, text }) => `${dayjs(at).format('YYYY-MM-DD HH:mm')} ${text}`),
  ].join('\n\n');
}
