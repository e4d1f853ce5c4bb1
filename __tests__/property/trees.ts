import * as fc from 'fast-check';

import { LONG_AGO } from '../support/phone';

export const SEEDED = { seed: 20270106, numRuns: 60 };

const folder = fc.array(
  fc.constantFrom('Download', 'DCIM', 'Android', 'media', 'a', 'b #1', '.h', '照片'),
  { maxLength: 3 }
);
const name = fc.constantFrom(
  'x.jpg',
  'y.MP4',
  'z.pdf',
  'app.apk',
  '.dot.txt',
  '.trashed-1-t.jpg',
  'plain',
  'q%20.zip'
);
const pathIn = (folders, last) => [...folders, last].join('/');

/** Small trees in the form that `MemoryPhone` takes, with files from `file` and some bare folders. */
export function trees(file) {
  const files = fc.array(fc.tuple(folder, name, file, fc.nat(5)), {
    minLength: 1,
    maxLength: 25,
    size: 'max',
  });
  return fc
    .tuple(files, fc.array(folder, { maxLength: 8 }))
    .map(([entries, bare]) =>
      Object.fromEntries([
        ...entries.map(([folders, last, options, age]) => [
          pathIn(folders, last),
          { ...options, modifiedAt: LONG_AGO + age * 1000 },
        ]),
        ...bare.filter(folders => folders.length > 0).map(folders => [pathIn(folders, ''), 0]),
      ])
    );
}

export const sizedFiles = fc.record({ sizeBytes: fc.nat(2000) });

/** Few sizes and contents, on both sides of the partial hash's bound, differing at one byte. */
export const collidingFiles = fc
  .tuple(fc.constantFrom(0, 9, 9, 140_000), fc.constantFrom(0, 0.5, 0.999), fc.nat(1))
  .map(([size, where, byte]) => ({
    content: new Uint8Array(size).fill(byte, size * where, size * where + 1),
  }));

export const scanSettings = fc.record({
  showHidden: fc.boolean(),
  scanDepth: fc.constantFrom(null, null, 2),
});
