import { createStore } from 'zustand/vanilla';

import { foldCase, relativeTo } from '@/services/device/paths';
import type { RecordStore } from '@/services/records/recordStore';
import { protectedFoldersSchema, type ProtectedFolder } from '@/services/records/schemas';
import { Refusal } from '@/services/tasks/errors';
import { volumeHolding, type Volumes } from '@/services/volumes/volumes';
import type { Volume } from '@/types/storage';

export interface ProtectionState {
  folders: ProtectedFolder[];
  /** `unsaved`: the list holds until the app closes. `unreadable`: nothing may be removed. */
  problem: 'unsaved' | 'unreadable' | null;
}

const KEY = 'protectedFolders';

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
  readonly state = createStore<ProtectionState>(() => ({ folders: [], problem: null }));

  constructor(
    private readonly records: RecordStore,
    private readonly volumes: Volumes
  ) {}

  async load(): Promise<void> {
    const stored = await this.records.readVital(KEY, protectedFoldersSchema);
    if (stored === 'unreadable') this.state.setState({ problem: stored });
    else this.state.setState({ folders: stored === 'absent' ? [] : stored, problem: null });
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
    if (!this.covers(path)) await this.save([...this.state.getState().folders, folder]);
  }

  unprotect(folder: ProtectedFolder): Promise<void> {
    return this.save(this.state.getState().folders.filter(other => other !== folder));
  }

  /** The user's way on from a list that cannot be read. */
  startAgain(): Promise<void> {
    return this.save([]);
  }

  /** For when space has been freed. */
  async saveIfUnsaved(): Promise<void> {
    const { folders, problem } = this.state.getState();
    if (problem === 'unsaved') await this.save(folders);
  }

  private async save(folders: ProtectedFolder[]): Promise<void> {
    this.state.setState({ folders });
    this.state.setState({ problem: (await this.records.write(KEY, folders)) ? null : 'unsaved' });
  }
}
