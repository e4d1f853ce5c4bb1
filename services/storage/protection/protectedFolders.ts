import { createStore } from 'zustand/vanilla';

import type { Access } from '@/services/platform/access';
import type { Device } from '@/services/platform/device/gateway';
import { foldCase, relativeTo } from '@/services/platform/device/paths';
import { Refusal } from '@/services/platform/errors/reasons';
import type { RecordStore } from '@/services/platform/records/recordStore';
import type { ProtectedFolder, Protection } from '@/services/platform/records/schemas';
import { volumeHolding, type Volumes } from '@/services/platform/volumes';
import type { Volume } from '@/types/storage';

import { FolderTracker } from './folderTracker';
import {
  isSamePlace,
  oneForEachPlace,
  placeKeyOf,
  placesCoveredBy,
  protectionAt,
} from './protection';
import { StoredProtections } from './storedProtections';

export interface ProtectionState {
  /** Every place that a protection covers. The array is replaced only when they change. */
  folders: ProtectedFolder[];
  protections: Protection[];
  /** Those that the user ended and can still bring back. They are not stored. */
  ended: Protection[];
  /** `unsaved`: the list holds until the app closes. `unreadable`: nothing may be removed. */
  problem: 'unsaved' | 'unreadable' | null;
}

function locate(path: string, volumes: Volume[]): ProtectedFolder | undefined {
  const volume = volumeHolding(volumes, path);
  return volume && { volumeId: volume.id, path: relativeTo(volume.root, path) ?? '' };
}

function holds(folder: ProtectedFolder, inner: ProtectedFolder): boolean {
  if (folder.volumeId !== inner.volumeId) return false;
  return folder.path === '' || relativeTo(foldCase(folder.path), foldCase(inner.path)) !== null;
}

/** The outermost protected folder that is this path, or has it somewhere beneath. */
export function protectorOf(
  path: string,
  folders: ProtectedFolder[],
  volumes: Volume[]
): ProtectedFolder | undefined {
  const located = folders.length > 0 ? locate(path, volumes) : undefined;
  if (!located) return undefined;
  const around = folders.filter(folder => holds(folder, located));
  return around.sort((a, b) => a.path.length - b.path.length)[0];
}

/** The folders in which the user allows no removal. */
export class ProtectedFolders {
  readonly state = createStore<ProtectionState>(() => ({
    folders: [],
    protections: [],
    ended: [],
    problem: null,
  }));
  readonly tracker: FolderTracker;
  private readonly stored: StoredProtections;

  constructor(
    device: Device,
    records: RecordStore,
    private readonly volumes: Volumes,
    access: Access
  ) {
    this.stored = new StoredProtections(records);
    this.tracker = new FolderTracker(device, volumes, access, {
      all: () => this.protections,
      covers: path => this.covers(path),
      update: successorsOf => this.update(successorsOf),
    });
  }

  async load(): Promise<void> {
    const stored = await this.stored.read();
    if (stored === 'unreadable') this.state.setState({ problem: stored });
    else this.state.setState({ ...this.stateFor(stored), problem: null });
  }

  covers(path: string, volumes: Volume[] = this.volumes.mounted): boolean {
    return protectorOf(path, this.state.getState().folders, volumes) !== undefined;
  }

  isAnyInside(path: string): boolean {
    const outer = locate(path, this.volumes.mounted);
    return outer !== undefined && this.state.getState().folders.some(inner => holds(outer, inner));
  }

  /** The protected folders of one volume, relative to its root. */
  pathsOn(volumeId: string): string[] {
    const { folders } = this.state.getState();
    return folders.filter(folder => folder.volumeId === volumeId).map(({ path }) => path);
  }

  /** Throws while it is not known what is protected. */
  async requireKnown(): Promise<void> {
    if (this.state.getState().problem === 'unreadable') await this.load();
    if (this.state.getState().problem === 'unreadable') throw new Refusal('PROTECTION_UNKNOWN');
  }

  async protect(path: string): Promise<void> {
    await this.requireKnown();
    const folder = locate(path, this.volumes.mounted);
    if (!folder) throw new Refusal('OUTSIDE_STORAGE');
    if (!this.covers(path)) await this.add(protectionAt(folder));
  }

  async unprotect(folder: ProtectedFolder): Promise<void> {
    const protection = this.protections.find(other => isSamePlace(other, folder));
    if (!protection) return;
    await this.save(
      this.protections.filter(other => other !== protection),
      [...this.state.getState().ended, protection]
    );
  }

  async undoUnprotect(folder: ProtectedFolder): Promise<void> {
    const protection = this.state.getState().ended.find(other => isSamePlace(other, folder));
    if (protection) await this.add(protection);
  }

  forgetEnded(): void {
    if (this.state.getState().ended.length > 0) this.state.setState({ ended: [] });
  }

  /** The user's answer that a folder which was not found stays protected. */
  acceptLost(folder: ProtectedFolder): Promise<void> {
    return this.update(protection =>
      protection.lost && isSamePlace(protection, folder)
        ? [{ ...protection, lost: 'accepted' }]
        : [protection]
    );
  }

  /** The user's way on from a list that cannot be read. */
  startAgain(): Promise<void> {
    return this.save([]);
  }

  /** For when space has been freed. */
  async saveIfUnsaved(): Promise<void> {
    if (this.stored.isBehind) await this.save(this.protections);
  }

  private get protections(): Protection[] {
    return this.state.getState().protections;
  }

  private async add(protection: Protection): Promise<void> {
    await this.save([...this.protections, protection]);
    const volume = this.volumes.mounted.find(({ id }) => id === protection.volumeId);
    // It holds by its path already, and each scan and removal looks again.
    if (volume) await this.tracker.followAdded(volume).catch(() => {});
  }

  private update(successorsOf: (protection: Protection) => Protection[]): Promise<void> {
    return this.save(this.protections.flatMap(successorsOf));
  }

  private async save(list: Protection[], ended = this.state.getState().ended): Promise<void> {
    const protections = oneForEachPlace(list);
    this.state.setState({
      ...this.stateFor(protections),
      ended: ended.filter(folder => !protections.some(other => isSamePlace(other, folder))),
    });
    this.state.setState({ problem: (await this.stored.write(protections)) ? null : 'unsaved' });
  }

  private stateFor(protections: Protection[]): Pick<ProtectionState, 'folders' | 'protections'> {
    const before = this.state.getState().folders;
    const now = placesCoveredBy(protections);
    const known = new Set(before.map(placeKeyOf));
    const isSame = now.length === known.size && now.every(place => known.has(placeKeyOf(place)));
    return { protections, folders: isSame ? before : now };
  }
}
