import { createStore } from 'zustand/vanilla';

import { ListStore } from '@/services/operations/selection/listStore';
import { Review } from '@/services/operations/selection/review';
import { runAtOnce } from '@/services/platform/steps/steps';
import { EmptyFolderSelection } from '@/services/tools/emptyFolders/emptyFolderSelection';
import { findEmptyFolders } from '@/services/tools/emptyFolders/findEmptyFolders';

/** A list as its screen holds it. Without a filter, it browses `folder`. */
export async function openList(phone, filter = null, folder = phone.root) {
  const scope = filter ? { filter } : { filter: { beneath: [folder] }, folder };
  const list = new ListStore(phone.app, phone.tools.shown, scope);
  list.watch();
  await list.settled();
  return list;
}

export const rowsOf = list => list.state.getState().ticked.list.rows;
export const noteOf = list => list.state.getState().ticked.note;

/** Taps the tick boxes of the rows whose paths end so. */
export function tap(list, ...endings) {
  for (const ending of endings) {
    const row = rowsOf(list).find(({ path }) => path.endsWith(`/${ending}`));
    list.dispatch({ type: 'toggled', item: row });
  }
}

export const itemsOf = ({ files, folders }) => [...files, ...folders.map(path => ({ path }))];

export async function tickedIn(phone, selection) {
  await selection.settled();
  return itemsOf(runAtOnce(selection.plan())).map(phone.relative).sort();
}

/** The Review sheet on a selection, as a person operates it. */
export async function openSheet(phone, selection, action = 'delete') {
  const review = await Review.of(selection, phone.app);
  if (action) review?.choose({ action });
  const rows = review ? itemsOf(review.offered) : [];
  return (
    review && {
      review,
      rows,
      set: (name, isTicked) =>
        review.set(
          rows.find(row => phone.relative(row) === name),
          isTicked
        ),
      confirm: () => review.confirm(plan => phone.app.runner.confirm(plan)),
    }
  );
}

export async function removeTicked(phone, selection) {
  return (await openSheet(phone, selection)).confirm();
}

/** The Empty folders screen on the shown scan, with no new one. */
export function emptyFoldersOf(phone) {
  const rows = runAtOnce(findEmptyFolders(phone.index, []));
  return { rows, selection: new EmptyFolderSelection(createStore(() => ({ result: rows }))) };
}
