import { runAtOnce } from '@/services/platform/steps/steps';
import { duplicateSelection } from '@/services/tools/duplicates/duplicateSelection';
import { isKept } from '@/services/tools/duplicates/groups';

import { launchWith, LONG_AGO } from './phone';

/** One of several identical files, this many seconds newer than the oldest. */
export const copy = (seconds = 0, content = 'same', sizeBytes = 2000) => ({
  content,
  sizeBytes,
  modifiedAt: LONG_AGO + seconds * 1000,
});

const stateOf = phone => phone.tools.duplicates.state.getState();
export const groupsOf = phone => stateOf(phone).result.groups;

export const marksOf = phone =>
  groupsOf(phone).map(({ copies }) =>
    copies.map(c => phone.relative(c) + (isKept(c, stateOf(phone).keepRule) ? ' keep' : ''))
  );

export const planOf = phone => runAtOnce(duplicateSelection(phone.tools.duplicates).plan());

export const selectedOf = phone => planOf(phone).files.map(phone.relative).sort();
export const removeSelected = phone => phone.app.runner.confirm(planOf(phone));

export async function searched(files, settings = null) {
  const phone = await launchWith(files, settings);
  await phone.tools.duplicates.find();
  await phone.settled();
  return phone;
}

/** Taps the mark that a copy does not have now. */
export function toggleMark(phone, group, path) {
  const keeps = isKept(
    group.copies.find(copy => copy.path === path),
    stateOf(phone).keepRule
  );
  return phone.tools.duplicates.setMark(group.id, path, !keeps);
}
