import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import { sourceOf, type FileClass } from '@/services/storage/categories/fileClass';
import type { FileKind } from '@/services/storage/categories/fileKinds';
import type { Source } from '@/services/storage/categories/sources';
import type { Total } from '@/types/storage';

import type { Matches } from './matches';

/** The matches that share one value. */
export interface Part<Value> extends Total {
  value: Value;
}

export interface Parts {
  types: Part<FileKind>[];
  sources: Part<Source | null>[];
}

/** What the matches are made of, each way largest first. */
export function* partsOf({ index, pages }: Matches): Steps<Parts> {
  const { classes } = index;
  const bytes = new Float64Array(classes.idCount);
  const counts = new Int32Array(classes.idCount);
  yield* eachInSteps(pages, 1, ({ page: { classIds, sizes }, slots }) => {
    for (let position = 0, end = slots.length; position < end; position++) {
      const slot = slots[position];
      bytes[classIds[slot]] += sizes[slot];
      counts[classIds[slot]]++;
    }
  });

  function splitBy<Value extends string | null>(
    valueOf: (fileClass: FileClass) => Value
  ): Part<Value>[] {
    const parts = new Map<Value, Part<Value>>();
    for (const { classId, fileClass } of classes.totals) {
      if (counts[classId] === 0) continue;
      const value = valueOf(fileClass);
      const part = parts.get(value) ?? { value, bytes: 0, fileCount: 0 };
      part.bytes += bytes[classId];
      part.fileCount += counts[classId];
      parts.set(value, part);
    }
    return [...parts.values()].sort(
      (a, b) => b.bytes - a.bytes || (`${a.value}` < `${b.value}` ? -1 : 1)
    );
  }
  return { types: splitBy(({ kind }) => kind), sources: splitBy(sourceOf) };
}
