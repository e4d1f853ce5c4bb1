import { isUnderAndroid, placeOf } from '@/services/categories/places';
import { planForFiles, type RemovalPlan } from '@/services/cleanup/plan';
import { comparePaths, parentOf, segmentsUnder } from '@/services/device/paths';
import type { FileEntry } from '@/types/storage';

export interface DuplicateMember extends FileEntry {
  keep: boolean;
  /** It lies where files vanish by themselves: under `Android`, or in a hidden folder. */
  isAtRisk: boolean;
}

export interface DuplicateGroup {
  /** The content's SHA-256. */
  id: string;
  sizeBytes: number;
  /** Newest first. */
  members: DuplicateMember[];
}

function isAtRisk(root: string, path: string): boolean {
  const folders = segmentsUnder(root, parentOf(path)) ?? [];
  return isUnderAndroid(placeOf(folders.slice(0, 1))) || folders.some(name => name.startsWith('.'));
}

/** Keeps the newest copy, and the newest in a safe place if that is another. */
function withDefaultKeeps(members: DuplicateMember[]): DuplicateMember[] {
  const newestSafe = members.find(member => !member.isAtRisk);
  return members.map((member, i) => ({
    ...member,
    keep: member.keep || i === 0 || member === newestSafe,
  }));
}

export function createGroup(root: string, id: string, copies: FileEntry[]): DuplicateGroup {
  const members = copies
    .map(file => ({ ...file, keep: false, isAtRisk: isAtRisk(root, file.path) }))
    .sort((a, b) => b.modifiedAt - a.modifiedAt || comparePaths(a.path, b.path));
  return { id, sizeBytes: copies[0].sizeBytes, members: withDefaultKeeps(members) };
}

export function unkeptCountOf({ members }: DuplicateGroup): number {
  return members.filter(member => !member.keep).length;
}

export function reclaimableBytesOf(group: DuplicateGroup): number {
  return group.sizeBytes * unkeptCountOf(group);
}

export function byReclaimable(groups: DuplicateGroup[]): DuplicateGroup[] {
  return groups
    .map(group => ({ group, bytes: reclaimableBytesOf(group) }))
    .sort((a, b) => b.bytes - a.bytes || (a.group.id < b.group.id ? -1 : 1))
    .map(({ group }) => group);
}

/** Null when that would leave no copy kept. */
export function withKeepToggled(group: DuplicateGroup, path: string): DuplicateGroup | null {
  const members = group.members.map(m => (m.path === path ? { ...m, keep: !m.keep } : m));
  return members.some(member => member.keep) ? { ...group, members } : null;
}

/** Null when it is no longer a group. When a kept copy went, the default marks are added again. */
export function withoutPaths(group: DuplicateGroup, paths: Set<string>): DuplicateGroup | null {
  const members = group.members.filter(({ path }) => !paths.has(path));
  if (members.length < 2) return null;
  const lostKeep = group.members.some(({ keep, path }) => keep && paths.has(path));
  return { ...group, members: lostKeep ? withDefaultKeeps(members) : members };
}

export function planForGroups(groups: DuplicateGroup[]): RemovalPlan {
  const files = groups.flatMap(({ id, members }) => {
    const twinOf = { sha256: id, keptCopies: members.filter(member => member.keep) };
    return members.filter(member => !member.keep).map(member => ({ ...member, twinOf }));
  });
  return planForFiles('duplicates', files);
}
