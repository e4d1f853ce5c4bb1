import { DeviceError, errorCodeOf } from '@/services/platform/device/errors';
import type { Device, FolderFacts, FolderOutcome } from '@/services/platform/device/gateway';
import { joinPath } from '@/services/platform/device/paths';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { runToEnd, type Steps } from '@/services/platform/steps/steps';
import type { StopSignal } from '@/services/storage/changes/changeFeed';
import { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import { ROOT } from '@/services/storage/fileIndex/folderTable';
import { walkInto } from '@/services/storage/fileIndex/walkInto';
import type { Volume } from '@/types/storage';

import type { Listing } from './folderSample';

/** A folder of an index that is still there. */
export interface SeenFolder extends FolderFacts {
  id: number;
  path: string;
}

const FOLDERS_PER_CALL = 200;
const NEVER_STOPPED: StopSignal = { isStopped: false, onStop: () => {}, throwIfStopped: () => {} };

/** One look at a volume, which asks the disk nothing twice. Its paths are relative to the root. */
export class VolumeLook {
  private readonly outcomes = new LargeMap<FolderOutcome>();
  private readonly walks = new Map<string, FileIndex>();

  /** `index` is the volume as it is now: a scan that has just ended, or else the look's own walk. */
  constructor(
    private readonly device: Device,
    readonly volume: Volume,
    public index?: FileIndex,
    private readonly stop = NEVER_STOPPED
  ) {}

  run<Result>(steps: Steps<Result>): Promise<Result> {
    return runToEnd(steps, this.device);
  }

  /** Null where no folder can be seen. */
  async factsOf(paths: string[]): Promise<(FolderFacts | null)[]> {
    return (await this.inspect(paths)).map(outcome => ('error' in outcome ? null : outcome));
  }

  /** The system does not say whether a folder is there. */
  async isClosed(path: string): Promise<boolean> {
    const [outcome] = await this.inspect([path]);
    return 'error' in outcome && ['DENIED', 'GARBLED_NAME'].includes(outcome.error);
  }

  async see({ folders }: FileIndex, ids: number[]): Promise<SeenFolder[]> {
    const seen: SeenFolder[] = [];
    for (let start = 0; start < ids.length; start += FOLDERS_PER_CALL) {
      const some = ids.slice(start, start + FOLDERS_PER_CALL);
      const paths = some.map(id => folders.relativePathOf(id));
      (await this.factsOf(paths)).forEach((facts, i) => {
        if (facts) seen.push({ ...facts, id: some[i], path: paths[i] });
      });
    }
    return seen;
  }

  async findNumbered(index: FileIndex, inode: string): Promise<SeenFolder | undefined> {
    for (let start = ROOT + 1; start < index.folders.length; start += FOLDERS_PER_CALL) {
      this.stop.throwIfStopped();
      const length = Math.min(FOLDERS_PER_CALL, index.folders.length - start);
      const ids = Array.from({ length }, (_, i) => start + i);
      const found = (await this.see(index, ids)).find(folder => folder.inode === inode);
      if (found) return found;
    }
    return undefined;
  }

  /** From `index`, if that lists any file in the folder. */
  async knownListingOf(path: string): Promise<Listing | undefined> {
    const { index } = this;
    if (!index) return undefined;
    const { folders } = index;
    const spellings = await this.run(folders.findInAnyCase(path));
    const folder = spellings.find(id => folders.relativePathOf(id) === path);
    return folder !== undefined && folders.fileCounts[folder] > 0 ? { index, folder } : undefined;
  }

  /** All of the folder, whatever the scan settings say. One that may not be entered lists as empty. */
  async walk(path: string): Promise<Listing> {
    let index = this.walks.get(path);
    if (!index) {
      index = new FileIndex(joinPath(this.volume.root, path), { depth: null, showHidden: true });
      await walkInto(index, this.device, this.stop).catch((error: unknown) => {
        if (path === '' || !['DENIED', 'LINKED'].includes(errorCodeOf(error))) throw error;
      });
      // Half a walk would pass for a folder that has lost its files.
      this.stop.throwIfStopped();
      await this.run(index.folders.rollUp());
      this.walks.set(path, index);
    }
    return { index, folder: ROOT };
  }

  /** Makes `index` the whole volume, hidden and deep folders included. */
  async widen(): Promise<FileIndex> {
    const { index } = this;
    if (index?.scope.showHidden && index.scope.depth === null) return index;
    return (this.index = (await this.walk('')).index);
  }

  private async inspect(paths: string[]): Promise<FolderOutcome[]> {
    const asked = paths.filter(path => !this.outcomes.has(path));
    if (asked.length > 0) {
      const { root } = this.volume;
      const answers = await this.device.engine.inspectFolders(
        asked.map(path => joinPath(root, path))
      );
      // A fault of the disk must not pass for a folder that is gone, or for another folder.
      if (answers.some(answer => 'error' in answer && answer.error === 'IO'))
        throw new DeviceError('IO');
      asked.forEach((path, i) => this.outcomes.set(path, answers[i]));
    }
    return paths.flatMap(path => this.outcomes.get(path) ?? []);
  }
}
