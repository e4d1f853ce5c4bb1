import type { Device } from '@/services/platform/device/gateway';
import { foldCase, joinPath, nameOf, parentOf } from '@/services/platform/device/paths';
import { readBatch } from '@/services/platform/device/walkBatch';
import { LargeMap } from '@/services/platform/steps/largeMap';

import { MOST_NAMES_TRIED, numberedName } from './freeName';

export interface NamedFile {
  name: string;
  sizeBytes: number;
}

/** A folder on a move's target. A card ignores letter case, so its entries are keyed by their folded names. */
export interface TargetFolder {
  /** As it is spelled there. */
  path: string;
  parent: TargetFolder | null;
  exists: boolean;
  /** Each name that is taken, with the files that had it before the move. */
  taken: LargeMap<NamedFile[]>;
  subfolderNames: LargeMap<string>;
  /** Of the files whose names start with a dot. */
  hiddenNames: string[];
  /** Whether it had any other file, or a subfolder, before the move. */
  hasOtherContent: boolean;
}

/** The files that may be this one already: of its size, under its name or a free name that an earlier move gave it. */
export function lookAlikesIn({ taken }: TargetFolder, { name, sizeBytes }: NamedFile): NamedFile[] {
  const found: NamedFile[] = [];
  for (let number = 0; number < MOST_NAMES_TRIED; number++) {
    const others = taken.get(foldCase(numberedName(name, number)));
    if (!others) break;
    found.push(...others.filter(other => other.sizeBytes === sizeBytes));
  }
  return found;
}

/** Reads each folder of a move's target once, when it is first asked for. */
export class TargetFolders {
  private readonly byPath = new LargeMap<Promise<TargetFolder>>();

  constructor(
    private readonly device: Device,
    private readonly root: string
  ) {}

  at(path: string): Promise<TargetFolder> {
    const key = foldCase(path);
    const folder = this.byPath.get(key) ?? this.find(path);
    this.byPath.set(key, folder);
    return folder;
  }

  private async find(path: string): Promise<TargetFolder> {
    const parent = path.length > this.root.length ? await this.at(parentOf(path)) : null;
    const name = parent?.subfolderNames.get(foldCase(nameOf(path)));
    const folder: TargetFolder = {
      path: parent ? joinPath(parent.path, name ?? nameOf(path)) : this.root,
      parent,
      exists: !parent || name !== undefined,
      taken: new LargeMap(),
      subfolderNames: new LargeMap(),
      hiddenNames: [],
      hasOtherContent: false,
    };
    if (folder.exists) await this.read(folder);
    return folder;
  }

  private async read(folder: TargetFolder): Promise<void> {
    const { path, taken, subfolderNames, hiddenNames } = folder;
    const { engine } = this.device;
    const id = this.device.newId();
    await engine.startWalk(id, path, 1, ['']);
    try {
      for (let batch = await engine.nextBatch(id); batch; batch = await engine.nextBatch(id)) {
        const { joinedFileNames, sizes, folderNames } = readBatch(batch);
        joinedFileNames
          .split('/')
          .slice(1)
          .forEach((name, position) => {
            const key = foldCase(name);
            taken.set(key, [...(taken.get(key) ?? []), { name, sizeBytes: sizes[position] }]);
            if (name[0] === '.') hiddenNames.push(name);
            else folder.hasOtherContent = true;
          });
        for (const name of folderNames) {
          const key = foldCase(name);
          folder.hasOtherContent = true;
          subfolderNames.set(key, name);
          taken.set(key, taken.get(key) ?? []);
        }
      }
    } finally {
      engine.cancel(id);
    }
  }
}
