import fs from 'node:fs';
import path from 'node:path';

import { filesUnder } from '@/scripts/lib/project';

import { CARD, MemoryPhone } from './phone';

/** By name, each sample of what a release stored. That of format 1 is its records alone. */
export const SAMPLES = Object.fromEntries(
  filesUnder('__tests__/fixtures')
    .filter(file => path.basename(file).startsWith('storedFormat'))
    .map(file => {
      const content = JSON.parse(fs.readFileSync(file, 'utf8'));
      return [path.basename(file, '.json'), content.records ? content : { records: content }];
    })
);

/** The sample's records of one kind, newest first. */
export const dataOf = ({ records }, prefix) =>
  Object.entries(records)
    .filter(([key]) => key.startsWith(prefix))
    .map(([, { data }]) => data)
    .sort((a, b) => b.order - a.order);

/** Stops the clock just after the sample's last scan. Undo it with `jest.restoreAllMocks`. */
export function stopClockAt(sample) {
  jest.spyOn(Date, 'now').mockReturnValue(dataOf(sample, 'snapshot:')[0].startedAt + 1000);
}

/** A phone that holds the sample, and on which today's app has not yet been launched. */
export function phoneWith(sample, files = {}) {
  const phone = new MemoryPhone(files);
  for (const [key, record] of Object.entries(sample.records))
    phone.stored.set(key, JSON.stringify(record));
  for (const [name, base64] of Object.entries(sample.files ?? {}))
    phone.files.set(name, Buffer.from(base64, 'base64'));
  if (phone.storedText.includes(CARD)) phone.insertCard();
  for (const [file, sizeBytes, modifiedAt] of sample.shown?.files ?? [])
    phone.tree.addFile(file, { sizeBytes, modifiedAt });
  for (const { aside } of dataOf(sample, 'movedAside:')) phone.tree.addFile(aside);
  return phone;
}
