import { createStore } from 'zustand/vanilla';

import { nameOf } from '@/services/device/paths';
import type { Notices } from '@/services/notices/notices';
import { Collection } from '@/services/records/collection';
import type { RecordStore } from '@/services/records/recordStore';
import {
  detailsSchema,
  folderSizesSchema,
  snapshotSchema,
  type FolderSizes,
  type ScanDetails,
  type ScanSnapshot,
} from '@/services/records/schemas';

import { mapLists } from './details';
import { isUsable, shownSnapshot } from './snapshots';

export const KEPT_SNAPSHOTS = 30;
// AsyncStorage holds 6 MB in all, and cannot read an entry over about 2 MB.
const KEPT_DETAILS = 4;
const KEPT_FOLDER_SIZES = 6;
const PATH_CHARACTERS_PER_LIST = 30_000;

const DETAILS = 'details:';
const FOLDERS = 'folders:';

/** The ids of the newest snapshot under each of the first few keys. */
function newestPer(
  snapshots: ScanSnapshot[],
  count: number,
  keyOf: (s: ScanSnapshot) => string
): string[] {
  const ids = new Map<string, string>();
  for (const snapshot of snapshots)
    if (!ids.has(keyOf(snapshot))) ids.set(keyOf(snapshot), snapshot.id);
  return [...ids.values()].slice(0, count);
}

function storable(details: ScanDetails, forgotten: Set<string>): ScanDetails {
  return mapLists(details, list => {
    let room = PATH_CHARACTERS_PER_LIST;
    const files = list.files
      .filter(
        ({ path }) => !forgotten.has(nameOf(path).toLowerCase()) && (room -= path.length) >= 0
      )
      .map(({ path, sizeBytes, modifiedAt }) => ({ path, sizeBytes, modifiedAt }));
    return { ...list, files };
  });
}

/** All that is stored about scans. */
export class ScanArchive {
  readonly snapshots: Collection<ScanSnapshot>;
  /** By snapshot id. */
  readonly details = createStore<Partial<Record<string, ScanDetails>>>(() => ({}));
  /** Names, in lower case, that this process never stores again, though an index may hold them. */
  private readonly forgotten = new Set<string>();
  /** Volumes whose latest results are only in memory. */
  private readonly unsaved = new Set<string>();

  constructor(
    private readonly records: RecordStore,
    private readonly notices: Notices
  ) {
    this.snapshots = new Collection(records, 'snapshot:', snapshotSchema);
  }

  async load(): Promise<void> {
    await this.snapshots.load();
    if (
      await this.snapshots.failUnfinished(
        s => s.status === 'running',
        () => ({ status: 'failed' })
      )
    ) {
      this.notices.post('The last scan did not finish because the app was closed.');
    }
    const stored = await this.records.read(await this.records.keysWith(DETAILS), detailsSchema);
    this.details.setState(Object.fromEntries(stored.map(details => [details.id, details])));
  }

  /** Shows both at once. The details are stored first, so a stored snapshot has its lists. */
  async save(snapshot: ScanSnapshot, details: ScanDetails | undefined): Promise<void> {
    const [, isSaved] = await Promise.all([
      details && this.saveDetails(details),
      this.snapshots.put(snapshot),
    ]);
    if (isSaved) this.unsaved.delete(snapshot.volumeId);
    else this.unsaved.add(snapshot.volumeId);
  }

  async readFolderSizes(snapshot: ScanSnapshot): Promise<FolderSizes | undefined> {
    return (await this.records.read([FOLDERS + snapshot.id], folderSizesSchema))[0];
  }

  async saveFolderSizes(snapshot: ScanSnapshot, sizes: FolderSizes): Promise<void> {
    await this.records.write(FOLDERS + snapshot.id, sizes);
  }

  /** Takes files with these names out of every stored list. Resolves to whether the store no longer has them. */
  async forgetNames(names: string[]): Promise<boolean> {
    names.forEach(name => this.forgotten.add(name.toLowerCase()));
    const all = Object.values(this.details.getState());
    return (await Promise.all(all.map(details => !details || this.saveDetails(details)))).every(
      Boolean
    );
  }

  /** Drops the volume's oldest snapshots, and whatever belongs to none that is still needed. */
  async prune(volumeId: string): Promise<void> {
    // What is stored is all that the next launch will have.
    if (this.unsaved.size > 0) return;
    const own = this.snapshots.items.filter(snapshot => snapshot.volumeId === volumeId);
    const shown = shownSnapshot(own, volumeId);
    const others = own.filter(snapshot => snapshot !== shown);
    await this.snapshots.remove(others.slice(KEPT_SNAPSHOTS - (shown ? 1 : 0)));

    const keys = await this.records.keysWith(DETAILS, FOLDERS);
    // No await from here to the removal: another volume's scan may end at any time.
    const usable = this.snapshots.items.filter(isUsable);
    const detailIds = newestPer(usable, KEPT_DETAILS, s => s.volumeId);
    const folderIds = newestPer(
      usable,
      KEPT_FOLDER_SIZES,
      s => `${s.volumeId}/${s.depthUsed}/${s.showHidden}`
    );
    this.details.setState(all => Object.fromEntries(detailIds.map(id => [id, all[id]])), true);
    const needed = [...detailIds.map(id => DETAILS + id), ...folderIds.map(id => FOLDERS + id)];
    await this.records.remove(keys.filter(key => !needed.includes(key)));
  }

  private async saveDetails(details: ScanDetails): Promise<boolean> {
    this.details.setState({ [details.id]: details });
    const key = DETAILS + details.id;
    // Lists that cannot be updated would go on naming removed files.
    return (
      (await this.records.write(key, storable(details, this.forgotten))) ||
      this.records.remove([key])
    );
  }
}
