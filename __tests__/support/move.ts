import { planToMove } from '@/services/operations/plan/move';
import { planToMoveBack } from '@/services/operations/plan/moveBack';

import { CARD, MemoryPhone } from './phone';

/** A phone with a FAT32 card, not yet launched. */
export function withCard(files, cardFiles = {}, card = {}) {
  const phone = new MemoryPhone(files);
  phone.insertCard({ isFat32: true, ...card });
  for (const [path, content] of Object.entries(cardFiles))
    phone.tree.addFile(`${CARD}/${path}`, { content });
  return phone;
}

export const cardToolsOf = ({ app }) => app.toolsFor(app.volumes.mounted[1]);

export async function scanBoth(phone) {
  await cardToolsOf(phone).scanner.scan();
  await phone.scan();
  return phone;
}

export const scannedWithCard = async (...setUp) => scanBoth(await withCard(...setUp).launch());

/** The card's files, also while it is pulled. */
export const onCard = phone => phone.contents(phone.pulled?.folder ?? phone.tree.find(CARD));

export const moveAll = (phone, filter = {}) =>
  phone.app.runner.confirm(
    planToMove(phone.find(filter, 'largest', Infinity), phone.app.volumes.mounted[1])
  );

/** As History does it, for the latest entry. */
export async function moveBack({ app }) {
  const moved = await app.history.receipts.filesOf(app.history.jobs.items[0].id);
  return app.runner.confirm(await planToMoveBack(app, moved, null));
}

export const reasonsOf = ({ failures }) => failures.map(({ reason }) => reason);

/** Collects the arguments of each call of a disk method from now on. */
export function callsOf(phone, method) {
  const calls = [];
  phone.beforeDiskCall = (called, args) => void (called === method && calls.push(args));
  return calls;
}
