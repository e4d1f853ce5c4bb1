import { isUnderAndroid, placeOf } from '@/services/categories/places';
import { planForFiles, type RemovalPlan } from '@/services/cleanup/plan';
import { comparePaths, segmentsUnder } from '@/services/device/paths';
import type { FileEntry } from '@/types/storage';

/** How likely a copy is to vanish by itself: 1 in an app's folder, 2 in a hidden or scratch one. */
export type Risk = 0 | 1 | 2;

export interface DuplicateMember extends FileEntry {
  keep: boolean;
  risk: Risk;
}

export interface DuplicateGroup {
  /** The content's SHA-256. */
  id: string;
  sizeBytes: number;
  /** Newest first. */
  members: DuplicateMember[];
}

const FLEETING_NAME = /^(\..*|cache|lost\.dir)$/i;

function riskOf(root: string, path: string): Risk {
  const names = segmentsUnder(root, path) ?? [];
  if (names.some(name => FLEETING_NAME.test(name))) return 2;
  return names.length > 1 && isUnderAndroid(placeOf([names[0]])) ? 1 : 0;
}

function safestOf(members: DuplicateMember[]): DuplicateMember {
  return members.reduce((safest, member) => (member.risk < safest.risk ? member : safest));
}

/** Keeps the newest copy, and the newest in the safest place if that is another. */
function withDefaultKeeps(members: DuplicateMember[]): DuplicateMember[] {
  const safest = safestOf(members);
  return members.map((member, i) => ({
    ...member,
    keep: member.keep || i === 0 || member === safest,
  }));
}

export function createGroup(root: string, id: string, copies: FileEntry[]): DuplicateGroup {
  const members = copies
    .map(file => ({ ...file, keep: false, risk: riskOf(root, file.path) }))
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

/** If the safest kept copies are gone by then, a fleeting one does not stand in for them. */
export function planForGroups(groups: DuplicateGroup[]): RemovalPlan {
  const files = groups.flatMap(({ id, members }) => {
    const kept = members.filter(member => member.keep);
    const { risk } = safestOf(kept);
    const twinOf = { sha256: id, keptCopies: kept.filter(member => member.risk === risk) };
    return members.filter(member => !member.keep).map(member => ({ ...member, twinOf }));
  });
  return planForFiles('duplicates', files);
}
