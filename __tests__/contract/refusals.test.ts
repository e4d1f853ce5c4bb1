import fs from 'node:fs';
import path from 'node:path';

import { buildEngine } from '@/scripts/host/buildEngine';
import { runAtOnce } from '@/services/platform/steps/steps';
import { findEmptyFolders } from '@/services/tools/emptyFolders/findEmptyFolders';

import { onRealFiles } from '../support/realPhone';
import { TempFolder } from '../support/tempFolder';

const NOBODY = 65534;
const classes = new TempFolder();

/** Nothing is refused to root, so as root the engine runs as another user, from a copy it can read. */
function unprivileged() {
  if (process.getuid() !== 0) return {};
  fs.chmodSync(classes.root, 0o755);
  const copies = buildEngine()
    .split(path.delimiter)
    .map(entry => {
      fs.cpSync(entry, classes.at(path.basename(entry)), { recursive: true });
      return classes.at(path.basename(entry));
    });
  return { uid: NOBODY, classPath: copies.join(path.delimiter) };
}

const real = onRealFiles(unprivileged);
const setMode = (relative, mode) => fs.chmodSync(real.folder.at(relative), mode);
beforeEach(() => setMode('', 0o777));
afterAll(() => classes.dispose());

test('a refused folder is skipped, counted and never offered as empty', async () => {
  const { folder, phone } = real;
  folder.write('seen.txt');
  folder.mkdir('A/B');
  setMode('A/B', 0);
  expect(await phone.scan()).toMatchObject({ status: 'done', fileCount: 1, skippedCount: 1 });
  expect(phone.index.refusedFolders.map(id => phone.index.folders.pathOf(id))).toEqual([
    folder.at('A/B'),
  ]);
  expect(runAtOnce(findEmptyFolders(phone.index, []))).toEqual([]);
  setMode('A/B', 0o755);
});

test('a file that refuses removal is a failure with its reason', async () => {
  const { folder, phone } = real;
  ['a.txt', 'b.txt', 'locked/c.txt'].forEach(name => folder.write(name, 'four'));
  setMode('locked', 0o555);
  await phone.scan();
  expect(await phone.remove('a.txt', 'locked/c.txt', 'b.txt')).toMatchObject({
    doneCount: 2,
    freedBytes: 8,
    failures: [{ path: folder.at('locked/c.txt'), reason: 'DENIED' }],
  });
  setMode('locked', 0o755);
});

test.each([
  ['a read-only file', 0o444, 0o777],
  ['a writable file in a read-only folder', 0o666, 0o555],
])('%s fails to shred and is untouched', async (_what, fileMode, folderMode) => {
  const { folder, phone } = real;
  const file = folder.write('f', 'precious');
  setMode('f', fileMode);
  setMode('', folderMode);
  expect(await phone.shred('f')).toMatchObject({
    status: 'failed',
    error: 'CANNOT_WRITE',
    partlyOverwritten: false,
  });
  expect(fs.readFileSync(file, 'utf8')).toBe('precious');
  setMode('', 0o777);
});
