import type { Access } from '@/services/platform/access';
import type { Device } from '@/services/platform/device/gateway';
import { parentOf, relativeTo } from '@/services/platform/device/paths';
import type { Protection } from '@/services/platform/records/schemas';
import { LargeMap } from '@/services/platform/steps/largeMap';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import type { Volumes } from '@/services/platform/volumes';
import type {
  ChangeListener,
  StopSignal,
  StorageChanges,
} from '@/services/storage/changes/changeFeed';
import type { FileIndex } from '@/services/storage/fileIndex/fileIndex';
import type { Volume } from '@/types/storage';

import { isUntouched } from './findFolder';
import { placeKeyOf } from './protection';
import { mayBeOneFolder, secondMountsOf } from './secondMounts';
import { isAsLastSeen, successorsOf } from './successors';
import { VolumeLook } from './volumeLook';

interface ProtectionList {
  all(): Protection[];
  covers(path: string): boolean;
  update(successorsOf: (protection: Protection) => Protection[]): Promise<void>;
}

/** Decides when protected folders are looked for. A failed or stopped look throws, and changes nothing. */
export class FolderTracker implements ChangeListener {
  private readonly queue = new SerialQueue();
  private readonly shownIndexes = new Map<string, FileIndex>();
  /** While a job runs, the folders that it has looked at. */
  private checkedByJob: LargeMap<true> | undefined;
  private stoppableJob: { changes: StorageChanges; stop: StopSignal } | undefined;

  constructor(
    private readonly device: Device,
    private readonly volumes: Volumes,
    private readonly access: Access,
    private readonly list: ProtectionList
  ) {}

  noteShown(volume: Volume, index: FileIndex): void {
    this.shownIndexes.set(volume.id, index);
  }

  /** Brings the volume's protections up to date. `scan` has just ended, and is rolled up. */
  follow(volume: Volume, scan?: FileIndex, stop?: StopSignal): Promise<void> {
    return this.lookAt(
      volume,
      scan?.isComplete ? scan : undefined,
      look => this.settle(look, this.followedOn(volume), scan),
      stop
    );
  }

  /** For a new protection, whose second mounts may be in the lists already. */
  followAdded(volume: Volume): Promise<void> {
    return this.lookAt(volume, undefined, look =>
      this.settle(look, this.followedOn(volume), this.shownIndexes.get(volume.id))
    );
  }

  /** For paths that may lie in a protected folder under a name that no scan has seen yet. */
  async followBeforeTouching(paths: string[], stop = this.stoppableJob?.stop): Promise<void> {
    if (this.list.all().length === 0) return;
    const parents = [...new Set(paths.map(parentOf))].filter(path => !this.list.covers(path));
    for (const volume of this.volumes.mounted) {
      const folders = parents.flatMap(path => relativeTo(volume.root, path) ?? []);
      if (folders.length > 0)
        await this.lookAt(volume, undefined, look => this.check(look, folders), stop);
    }
  }

  async prepare(_paths: string[], changes: StorageChanges, stop?: StopSignal): Promise<void> {
    if (stop) this.stoppableJob = { changes, stop };
    this.checkedByJob = new LargeMap();
  }

  apply(changes: StorageChanges): void {
    if (this.stoppableJob?.changes === changes) this.stoppableJob = undefined;
    this.checkedByJob = undefined;
  }

  /** A volume's root cannot move, so it needs no following. */
  private followedOn({ id }: Volume): Protection[] {
    return this.list.all().filter(({ volumeId, path }) => volumeId === id && path !== '');
  }

  private async lookAt(
    volume: Volume,
    scan: FileIndex | undefined,
    work: (look: VolumeLook) => Promise<void>,
    stop?: StopSignal
  ): Promise<void> {
    if (this.followedOn(volume).length === 0) return;
    await this.queue.add(() => work(new VolumeLook(this.device, volume, scan, stop)));
  }

  private async check(look: VolumeLook, folders: string[]): Promise<void> {
    const checked = this.checkedByJob;
    const keyOf = (path: string): string => `${look.volume.id}/${path}`;
    const unchecked = new Set<string>();
    for (const folder of folders) {
      for (let path = folder; path && !checked?.has(keyOf(path)); path = parentOf(path))
        unchecked.add(path);
    }
    if (await this.mayAnyBeProtected(look, [...unchecked])) await look.widen();
    // Only an index can show a lost folder elsewhere, and its own path is covered as it is.
    const followed = this.followedOn(look.volume).filter(({ lost }) => look.index || !lost);
    await this.settle(look, followed);
    unchecked.forEach(path => checked?.set(keyOf(path), true));
  }

  private async mayAnyBeProtected(look: VolumeLook, paths: string[]): Promise<boolean> {
    const followed = this.followedOn(look.volume);
    const facts = await look.factsOf(followed.map(({ path }) => path).concat(paths));
    const others = facts.slice(followed.length).filter(other => other !== null);
    return followed.some(({ identity }, position) => {
      const own = facts[position];
      return others.some(other =>
        own ? mayBeOneFolder(own, other) : identity && isUntouched(identity, other)
      );
    });
  }

  private async settle(
    look: VolumeLook,
    followed: Protection[],
    partial?: FileIndex
  ): Promise<void> {
    // One call for all of them.
    await look.factsOf(followed.flatMap(({ path, formerPaths }) => [path, ...formerPaths]));
    const changed = new Map<string, Protection[]>();
    for (const protection of followed) {
      const isSame = !look.index && (await isAsLastSeen(look, protection));
      if (isSame && !partial) continue;
      const successors: Protection[] = [];
      for (const next of isSame ? [protection] : await successorsOf(look, protection)) {
        successors.push({ ...next, secondMounts: await secondMountsOf(look, next, partial) });
      }
      if (JSON.stringify(successors) !== JSON.stringify([protection]))
        changed.set(placeKeyOf(protection), successors);
    }
    if (changed.size === 0) return;
    // Without access, or without the card, every folder would merely look empty or gone.
    await this.access.require();
    await this.volumes.requireMounted([look.volume.root]);
    await this.list.update(protection => changed.get(placeKeyOf(protection)) ?? [protection]);
  }
}
