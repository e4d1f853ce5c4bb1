import { categoryOf, partsOf, type FileClass } from '@/services/categories/fileClass';
import { LIST_LENGTH, listRule, type ListContext } from '@/services/categories/listRules';
import type { FileIndex } from '@/services/fileIndex/fileIndex';
import { largestFiles, totalOf } from '@/services/fileIndex/queries';
import type { FileList, Part, ScanDetails, ScanSnapshot } from '@/services/records/schemas';
import type { Steps } from '@/services/tasks/steps';
import { LIST_IDS, type ListId, type Total } from '@/types/storage';

export function mapLists(
  details: ScanDetails,
  change: (list: FileList, id: ListId) => FileList
): ScanDetails {
  const lists = { ...details.lists };
  for (const id of LIST_IDS) lists[id] = change(lists[id], id);
  return { ...details, lists };
}

/** True when the list could show more files than it has. */
export function needsRefill({ files, fileCount }: FileList): boolean {
  return files.length < Math.min(LIST_LENGTH, fileCount);
}

/** The parts with the amounts added, largest first. An amount is negative for a removed file. */
export function addToParts(parts: Part[], amounts: (Total & { fileClass: FileClass })[]): Part[] {
  const keyOf = ({ category, facet, label }: Part): string => `${category}/${facet}/${label}`;
  const byKey = new Map(parts.map(part => [keyOf(part), { ...part }]));
  for (const { fileClass, bytes, fileCount } of amounts) {
    for (const { facet, label } of partsOf(fileClass)) {
      const blank = { category: categoryOf(fileClass), facet, label, bytes: 0, fileCount: 0 };
      const part = byKey.get(keyOf(blank)) ?? blank;
      part.bytes = Math.max(0, part.bytes + bytes);
      part.fileCount += fileCount;
      byKey.set(keyOf(part), part);
    }
  }
  return [...byKey.values()]
    .filter(part => part.fileCount > 0)
    .sort((a, b) => b.bytes - a.bytes || (keyOf(a) < keyOf(b) ? -1 : 1));
}

export function* buildDetails(index: FileIndex, snapshot: ScanSnapshot): Steps<ScanDetails> {
  const lists: Partial<ScanDetails['lists']> = {};
  for (const id of LIST_IDS) {
    const rule = listRule(id, snapshot);
    lists[id] = { ...(yield* totalOf(index, rule)), files: yield* largestFiles(index, rule) };
  }
  return {
    id: snapshot.id,
    lists: lists as ScanDetails['lists'],
    parts: addToParts([], index.classes.totals),
    growth: [],
    refusedFolders: index.refusedFolders.map(id => index.folders.pathOf(id)),
  };
}

export function* refillLists(
  details: ScanDetails,
  index: FileIndex,
  context: ListContext
): Steps<ScanDetails> {
  const lists = { ...details.lists };
  for (const id of LIST_IDS.filter(listId => needsRefill(lists[listId]))) {
    lists[id] = { ...lists[id], files: yield* largestFiles(index, listRule(id, context)) };
  }
  return { ...details, lists };
}
