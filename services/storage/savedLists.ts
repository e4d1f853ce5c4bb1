import * as z from 'zod/mini';

import { foldCase } from '@/services/platform/device/paths';
import type { PlatformServices } from '@/services/platform/platform';
import { Collection } from '@/services/platform/records/collection';

import type { FileFilter } from './query/fileFilter';
import { filterSchema } from './query/narrowing';

const savedListSchema = z.object({
  id: z.string(),
  order: z.number(),
  volumeId: z.string(),
  name: z.string(),
  filter: filterSchema,
});
export type SavedList = z.infer<typeof savedListSchema>;

export const LONGEST_LIST_NAME = 60;
export const MOST_SAVED_LISTS = 30;

export type SaveProblem = 'noName' | 'longName' | 'takenName' | 'tooMany' | 'notSaved';

/** Filters that the user has named. They hold no files, and remove nothing. */
export class SavedLists {
  readonly all: Collection<SavedList>;

  constructor(private readonly services: PlatformServices) {
    this.all = new Collection(services.records, 'savedList:', savedListSchema);
  }

  async add(volumeId: string, name: string, filter: FileFilter): Promise<SaveProblem | null> {
    if (this.all.items.filter(list => list.volumeId === volumeId).length >= MOST_SAVED_LISTS)
      return 'tooMany';
    const id = this.services.device.newId();
    return this.save({
      id,
      order: this.all.nextOrder(),
      volumeId,
      name,
      filter: filterSchema.parse(filter),
    });
  }

  rename(list: SavedList, name: string): Promise<SaveProblem | null> {
    return this.save({ ...list, name });
  }

  async remove(list: SavedList): Promise<SaveProblem | null> {
    return (await this.all.remove([list])) ? null : 'notSaved';
  }

  private async save(list: SavedList): Promise<SaveProblem | null> {
    const name = list.name.trim();
    if (name === '') return 'noName';
    if (Array.from(name).length > LONGEST_LIST_NAME) return 'longName';
    const others = this.all.items.filter(
      ({ id, volumeId }) => volumeId === list.volumeId && id !== list.id
    );
    if (others.some(other => foldCase(other.name) === foldCase(name))) return 'takenName';
    if (await this.all.put({ ...list, name })) return null;
    this.all.revert();
    return 'notSaved';
  }
}
