import { planToDelete } from '@/services/operations/plan/plan';
import { inspectFile } from '@/services/platform/device/inspectFile';

export const protect = (phone, relative) => phone.app.protectedFolders.protect(phone.at(relative));
export const stateOf = phone => phone.app.protectedFolders.state.getState();

/** The protections as Settings lists them, each lost one with its state. */
export function listed(phone) {
  return stateOf(phone)
    .protections.map(({ path, lost }) => (lost ? `${path}: ${lost}` : path))
    .sort();
}

/** What Select all would take. */
export function removable(phone) {
  return phone.find({ isRemovable: true }, 'largest', Infinity).map(phone.relative).sort();
}

/** Tries to remove the file as it is now, with no scan. Gives the reason if it stays. */
export async function refusalOf(phone, relative) {
  const path = phone.at(relative);
  const file = { path, ...(await inspectFile(phone.device, path)) };
  const { failures } = await phone.app.runner.confirm(planToDelete('dashboard', [file]));
  return failures[0]?.reason;
}

/** The device as it is on a mount that numbers its folders by path. */
export function withFolderNumbersByPath(device) {
  const inspectFolders = async paths =>
    (await device.engine.inspectFolders(paths)).map((facts, i) =>
      facts.error ? facts : { ...facts, inode: paths[i] }
    );
  return { ...device, engine: { ...device.engine, inspectFolders } };
}
