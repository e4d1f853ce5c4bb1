import { planTo } from '@/services/operations/plan/plan';

export const run = (phone, action, files) => phone.app.runner.confirm(planTo(action, files, null));
export const trash = (phone, ...names) => run(phone, 'trash', phone.planFor(...names).files);
export const trashedOf = phone => phone.find({ inTrash: true }, 'largest', Infinity);
export const restoreAll = phone => run(phone, 'restore', trashedOf(phone));
export const realPathOf = path => path.replace(/\.trashed-\d+-/, '');

/** Each file's bytes and time, by its path, with no trash prefix unless asked for. */
export function filesOf(phone, pathOf = realPathOf) {
  return Object.entries(phone.contents())
    .map(([path, bytes]) => `${pathOf(path)} ${phone.node(path).modifiedAt} ${bytes}`)
    .sort();
}

/** From now on the app can store nothing. */
export function fillUp(phone) {
  phone.store.setItem = phone.privateFiles.write = () =>
    Promise.reject(new Error('database or disk is full'));
}
