import { errorCodeOf } from '@/services/platform/device/errors';
import type { Device } from '@/services/platform/device/gateway';
import { joinPath, nameOf, parentOf } from '@/services/platform/device/paths';
import type { RecordStore } from '@/services/platform/records/recordStore';
import { movedAsideSchema } from '@/services/platform/records/schemas';

const PREFIX = 'movedAside:';
/** Leaves room for the id and the extension within 255 bytes. */
const STEM_CHARACTERS = 50;

/** Still visible and of the same type, so the file is in no danger under this name either. */
function asideOf(path: string, id: string): string {
  const [, stem, extension] = /^([^]*?)(\.\w{1,10})?$/.exec(nameOf(path)) ?? [];
  const start = Array.from(stem).slice(0, STEM_CHARACTERS).join('');
  return joinPath(parentOf(path), `${start} ${id}${extension ?? ''}`);
}

/** Runs the removal of a renamed file. If that throws, the file gets its name back. */
export async function whileRenamed(
  { engine }: Device,
  path: string,
  renamed: string,
  remove: () => Promise<void>
): Promise<void> {
  try {
    await remove();
  } catch (error) {
    if (renamed !== path) await engine.renameFile(renamed, path).catch(() => {});
    throw error;
  }
}

/** Removals that rename the file first. Each is noted, so that a launch can undo half of one. */
export class MovedAside {
  constructor(
    private readonly device: Device,
    private readonly records: RecordStore
  ) {}

  async removeAside(path: string, remove: (aside: string) => Promise<void>): Promise<void> {
    const id = this.device.newId();
    const aside = asideOf(path, id);
    await this.records.write(PREFIX + id, { id, path, aside });
    await this.device.engine.renameFile(path, aside);
    await whileRenamed(this.device, path, aside, () => remove(aside));
    await this.records.remove([PREFIX + id]);
  }

  /** Needs access. `isReachable` is false on a card that is out, whose notes then wait. */
  async restore(isReachable: (path: string) => boolean): Promise<void> {
    const notes = await this.records.read(await this.records.keysWith(PREFIX), movedAsideSchema);
    for (const { id, path, aside } of notes.filter(note => isReachable(note.path))) {
      const isSettled = await this.device.engine.renameFile(aside, path).then(
        () => true,
        (error: unknown) => errorCodeOf(error) === 'NOT_FOUND'
      );
      if (isSettled) await this.records.remove([PREFIX + id]);
    }
  }
}
