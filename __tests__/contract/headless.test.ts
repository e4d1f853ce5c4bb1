import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';

import { programPath } from '@/scripts/lib/programs';
import { PROJECT_ROOT } from '@/scripts/lib/project';

import { TempFolder } from '../support/tempFolder';

const OPTIONS = { cwd: PROJECT_ROOT, encoding: 'utf8', maxBuffer: 1e9 };
const call = (...args) => spawnSync('npm', ['run', '-s', 'headless', '--', ...args], OPTIONS);
const report = (...args) => JSON.parse(call(...args).stdout);
const sum = numbers => numbers.reduce((a, b) => a + b, 0);

let folder;
beforeEach(() => void (folder = new TempFolder()));
afterEach(() => folder.dispose());

test('a scan of node_modules agrees with find', () => {
  const sizes = execFileSync('find', ['node_modules', '-type', 'f', '-printf', '%s\\n'], OPTIONS)
    .trim()
    .split('\n')
    .map(Number);
  const { fileCount, categories } = report('scan', 'node_modules', '--hidden');
  const found = Object.values(categories);
  expect([fileCount, sum(found.map(({ bytes }) => bytes))]).toEqual([sizes.length, sum(sizes)]);
  const descending = (a, b) => b - a;
  const largest = found.flatMap(category => category.largest.map(file => file.sizeBytes));
  expect(largest.sort(descending).slice(0, 100)).toEqual(sizes.sort(descending).slice(0, 100));
});

test('the duplicates in node_modules are those of jdupes', () => {
  const normalised = groups => groups.map(paths => paths.sort().join('\n')).sort();
  const theirs = execFileSync(programPath('jdupes'), ['-rq', 'node_modules'], OPTIONS)
    .trim()
    .split('\n\n')
    .map(group => group.split('\n').map(path => path.replace('node_modules/', '')));
  const { groups } = report('duplicates', 'node_modules', '--hidden');
  expect(groups.length).toBeGreaterThan(100);
  expect(normalised(groups.map(({ members }) => members.map(({ path }) => path)))).toEqual(
    normalised(theirs)
  );
});

test('each job prints its result with relative paths', () => {
  folder.write('top.pdf', 'abc');
  folder.write('DCIM/.thumbnails/1.jpg', 'thumb');
  folder.mkdir('Test/Empty');
  expect(report('scan', folder.root, '--depth', '1', '--runs', '2')).toMatchObject({
    status: 'done',
    depthUsed: 1,
    categories: {
      documents: { bytes: 3, fileCount: 1, largest: [{ path: 'top.pdf', sizeBytes: 3 }] },
    },
    runsMs: [expect.any(Number), expect.any(Number)],
  });
  expect(report('empty', folder.root).folders).toEqual([{ path: 'Test' }, { path: 'Test/Empty' }]);
  expect(report('cache', folder.root).folders).toEqual([
    { path: 'DCIM/.thumbnails', sizeBytes: 5 },
  ]);
  const job = report('shred', folder.write('a#1: 100%.txt'), '--passes', '3', '--confirm', 'SHRED');
  expect(job).toMatchObject({ status: 'done', passes: 3, fileName: 'a#1: 100%.txt' });
  expect(folder.has('a#1: 100%.txt')).toBe(false);
});

test('--keep and --protect change what is offered', () => {
  ['DCIM/Camera/a.jpg', 'Download/a.jpg', 'Trips/a.jpg'].forEach((name, i) => {
    folder.write(name, 'same');
    folder.setModified(name, 1e12 + i * 1000);
  });
  folder.mkdir('Download/Empty');
  const kept = (...options) =>
    report('duplicates', folder.root, ...options)
      .groups[0].members.filter(m => m.keep)
      .map(m => m.path);
  expect(kept()).toEqual(['Trips/a.jpg', 'DCIM/Camera/a.jpg']);
  expect(kept('--keep', 'original')).toEqual(['DCIM/Camera/a.jpg']);
  expect(kept('--keep', 'original', '--protect', 'download/', '--protect', 'Trips')).toEqual([
    'Trips/a.jpg',
    'Download/a.jpg',
    'DCIM/Camera/a.jpg',
  ]);
  expect(report('duplicates', folder.root).groups[0].members.map(m => m.reasons)).toEqual([
    ['newest'],
    [],
    ['camera', 'original'],
  ]);
  expect(report('empty', folder.root, '--protect', 'Download').folders).toEqual([]);
});

test('files prints true dates, and its date and folder filters combine', () => {
  const shots = ['00', '01', '02'].map(second => `DCIM/Camera/IMG_20190704_1200${second}.jpg`);
  [...shots, 'Trips/IMG_20190801_120000.jpg', 'Trips/pass.pdf'].forEach(name => folder.write(name));
  folder.setModified('Trips/pass.pdf', 0);
  const files = (...options) => report('files', folder.root, '--sort', 'oldest', ...options).files;
  const paths = (...options) => files(...options).map(({ path }) => path);
  expect(files('--folder', 'trips').map(({ date }) => date)).toEqual([
    new Date('2019-08-01T12:00').getTime(),
    null,
  ]);
  expect(paths('--since', '2019-07-04', '--before', '2019-08-01', '--older-than', '1')).toEqual(
    shots
  );
  expect(paths('--before', '2019-08-01', '--older-than', '9000')).toEqual([]);
  expect(paths('--suggestion', 'bursts')).toEqual(shots);
  for (const wrong of [
    ['--since', '2019-02-30'],
    ['--before', 'May'],
    ['--folder', '..'],
  ])
    expect(call('files', folder.root, ...wrong)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`${wrong[0]} takes a`),
    });
});

test('a name is read as local time, also in the night that the clocks change', () => {
  const times = {
    '20210328_013000': '2021-03-28T00:30Z',
    '20210328_033000': '2021-03-28T01:30Z',
    '20211031_003000': '2021-10-30T22:30Z',
    '20211031_233000': '2021-10-31T22:30Z',
  };
  Object.keys(times).forEach(time => folder.write(`IMG_${time}.jpg`));
  const inBerlin = { ...OPTIONS, env: { ...process.env, TZ: 'Europe/Berlin' } };
  const args = ['run', '-s', 'headless', '--', 'files', folder.root, '--sort', 'oldest'];
  const { files } = JSON.parse(execFileSync('npm', args, inBerlin));
  expect(files.map(({ date }) => date)).toEqual(Object.values(times).map(Date.parse));
});

test('with --state a saved index answers, and a scan says what grew', () => {
  const state = new TempFolder();
  const other = new TempFolder();
  const withState = (command, root, ...options) =>
    report(command, root, '--state', state.at('made/here'), ...options);
  folder.write('DCIM/Camera/a.jpg', 5e6);
  folder.setModified('DCIM/Camera/a.jpg', 1e12);
  expect(withState('scan', folder.root).growth).toEqual([]);
  folder.write('Download/b.apk', 7e6);
  expect(withState('files', folder.root)).toMatchObject({
    scanned: false,
    fileCount: 1,
    bytes: 5e6,
    files: [
      {
        path: 'DCIM/Camera/a.jpg',
        sizeBytes: 5e6,
        modifiedAt: 1e12,
        category: 'media',
        type: 'photo',
        source: 'Camera',
      },
    ],
  });
  expect(withState('scan', folder.root)).toMatchObject({
    growth: [{ path: 'Download', bytes: 7e6 }],
    suggestions: { installers: { bytes: 7e6, fileCount: 1 } },
  });
  expect(withState('files', folder.root, '--new').files).toMatchObject([
    { path: 'Download/b.apk' },
  ]);
  expect(withState('files', folder.root, '--depth', '1')).toMatchObject({
    scanned: true,
    fileCount: 0,
  });
  expect(withState('files', other.root)).toMatchObject({ scanned: true, fileCount: 0 });
  [state, other].forEach(temporary => temporary.dispose());
});

test.each([
  ['', /^Usage/],
  ['scan DIR --state DIR/f', /--state takes a folder/],
  ['files DIR --type picture', /--type takes one of/],
  ['files DIR --older-than soon', /--older-than takes a whole number/],
  ['duplicates DIR --keep oldest', /--keep takes one of newest, original/],
  ['empty DIR --protect missing', /--protect takes a folder inside/],
  ['empty DIR --protect ..', /--protect takes a folder inside/],
  ['shred DIR/f --confirm SHRED --protect .', /a folder that you protected/],
  ['scan DIR/missing', /^Not a folder/],
  ['scan DIR --depth 0', /--depth takes a whole number from 1 to 20/],
  ['scan DIR --hash full', /scan does not take --hash/],
  ['scan DIR --fast', /Unknown option/],
  ['move DIR --confirm MOVE', /move needs --to CARD/],
  ['move DIR --to DIR --confirm MOVE', /a folder outside DIR/],
  ['move DIR --to DIR/none --confirm MOVE', /^Not a folder/],
  ['shred DIR --confirm SHRED', /^Not an ordinary file/],
  ['shred DIR/f --passes 2 --confirm SHRED', /--passes takes one of 1, 3, 7/],
  ['shred DIR/f --passes 1', /Type SHRED to confirm/],
])('the bad call "%s" gets one line and changes nothing', (line, message) => {
  const file = folder.write('f', 'kept');
  const { status, stdout, stderr } = call(
    ...line
      .split(' ')
      .filter(Boolean)
      .map(word => word.replace('DIR', folder.root))
  );
  expect([status, stdout, stderr.trim().split('\n')]).toEqual([
    1,
    '',
    [expect.stringMatching(message)],
  ]);
  expect(fs.readFileSync(file, 'utf8')).toBe('kept');
});

test('trash, restore and delete act on every match, and only with their own word', () => {
  ['Trip/a #1.jpg', 'Trip/b.jpg', 'Keep/c.jpg', 'd.pdf'].forEach(name => folder.write(name, 10));
  const listing = () => fs.readdirSync(folder.root, { recursive: true }).sort();
  const before = listing();
  const photos = [folder.root, '--type', 'photo'];
  expect(call('trash', ...photos, '--confirm', 'DELETE')).toMatchObject({
    status: 1,
    stderr: 'trash needs --confirm TRASH.\n',
  });
  expect(report('trash', ...photos, '--protect', 'Keep', '--confirm', 'TRASH')).toEqual({
    doneCount: 2,
    bytes: 20,
    failures: [{ path: 'Keep/c.jpg', reason: 'PROTECTED' }],
    runsMs: [expect.any(Number)],
  });
  expect(listing().filter(path => path.includes('/.trashed-'))).toHaveLength(2);
  expect(report('restore', folder.root, '--confirm', 'RESTORE')).toMatchObject({
    doneCount: 2,
    failures: [],
  });
  expect(listing()).toEqual(before);
  expect(report('delete', ...photos, '--confirm', 'DELETE').doneCount).toBe(3);
  expect(listing()).toEqual(['Keep', 'Trip', 'd.pdf']);
});

test('move takes every match to the card', () => {
  const card = new TempFolder();
  try {
    ['Trip/a "#1".jpg', 'Trip/b.jpg', 'Keep/c.jpg', 'd.pdf'].forEach(name =>
      folder.write(name, 10)
    );
    card.write('Trip/b.jpg');
    expect(
      report(
        'move',
        folder.root,
        '--to',
        card.root,
        '--type',
        'photo',
        '--protect',
        'Keep',
        '--confirm',
        'MOVE'
      )
    ).toEqual({
      doneCount: 2,
      bytes: 20,
      failures: [{ path: 'Keep/c.jpg', reason: 'PROTECTED' }],
      renamed: [{ path: 'Trip/b.jpg', name: 'b (1).jpg' }],
      runsMs: [expect.any(Number)],
    });
    expect(fs.readdirSync(card.at('Trip')).sort()).toEqual(['a "#1".jpg', 'b (1).jpg', 'b.jpg']);
    expect([folder.has('Trip/b.jpg'), folder.has('d.pdf')]).toEqual([false, true]);
  } finally {
    card.dispose();
  }
});
