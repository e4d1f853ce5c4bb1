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
  /** For each tag, its count, bytes and largest size in the page being added. Otherwise zero. */
  private tally = new Float64Array(0);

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

  /** Adds a page's files to their groups. Returns the largest size under each tag. */
  add(tags: Int32Array, sizes: Float64Array): Map<number, number> {
    const length = 3 * this.places.length * TAGS_PER_PLACE;
    if (this.tally.length < length) this.tally = new Float64Array(2 * length);
    const { tally } = this;
    const seen: number[] = [];
    for (let slot = 0, end = tags.length; slot < end; slot++) {
      const at = 3 * tags[slot];
      const size = sizes[slot];
      if (tally[at]++ === 0) seen.push(tags[slot]);
      tally[at + 1] += size;
      if (size > tally[at + 2]) tally[at + 2] = size;
    }
    const largestByTag = new Map<number, number>();
    for (const tag of seen) {
      const group = this.groupOf(tag);
      const at = 3 * tag;
      group.fileCount += tally[at];
      group.bytes += tally[at + 1];
      largestByTag.set(tag, tally[at + 2]);
      tally[at] = tally[at + 1] = tally[at + 2] = 0;
    }
    return largestByTag;
  }

  /** 1 at each tag that the rule accepts. */
  maskOf(accepts: (traits: Traits) => boolean): Uint8Array {
    const mask = new Uint8Array(this.places.length * TAGS_PER_PLACE);
    for (const { tag, traits } of this.groups) mask[tag] = accepts(traits) ? 1 : 0;
    return mask;
  }
}
