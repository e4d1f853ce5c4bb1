import { FILE_KINDS } from '@/services/categories/fileKinds';
import { ROOT_PLACE, type Place } from '@/services/categories/places';
import type { Traits } from '@/services/categories/traits';
import { VISIBILITIES } from '@/services/categories/visibility';
import type { Total } from '@/types/storage';

export const TAGS_PER_KIND = VISIBILITIES.length;
export const TAGS_PER_PLACE = FILE_KINDS.length * TAGS_PER_KIND;

export interface TagGroup extends Total {
  tag: number;
  traits: Traits;
}

/**
 * A tag is a file's traits as one small number. Rules are then asked once per tag and not once per
 * file, and totals come from a few hundred groups.
 */
export class TagTable {
  readonly places: Place[] = [];
  readonly groups: TagGroup[] = [];
  private readonly placeIds = new Map<string, number>();
  private readonly groupsByTag = new Map<number, TagGroup>();

  constructor() {
    this.placeId(ROOT_PLACE);
  }

  placeId(place: Place): number {
    const key = `${place.zone}/${place.app}/${place.origin}/${place.inRecycleBin}`;
    let id = this.placeIds.get(key);
    if (id === undefined) {
      id = this.places.push(place) - 1;
      this.placeIds.set(key, id);
    }
    return id;
  }

  groupOf(tag: number): TagGroup {
    let group = this.groupsByTag.get(tag);
    if (!group) {
      const traits = {
        place: this.places[Math.floor(tag / TAGS_PER_PLACE)],
        kind: FILE_KINDS[Math.floor((tag % TAGS_PER_PLACE) / TAGS_PER_KIND)],
        visibility: VISIBILITIES[tag % TAGS_PER_KIND],
      };
      group = { tag, traits, bytes: 0, fileCount: 0 };
      this.groupsByTag.set(tag, group);
      this.groups.push(group);
    }
    return group;
  }

  /** 1 at each tag that the rule accepts. */
  maskOf(accepts: (traits: Traits) => boolean): Uint8Array {
    const mask = new Uint8Array(this.places.length * TAGS_PER_PLACE);
    for (const { tag, traits } of this.groups) mask[tag] = accepts(traits) ? 1 : 0;
    return mask;
  }
}
