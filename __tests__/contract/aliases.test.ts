import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';

import { programPath } from '@/scripts/lib/programs';
import { planToDelete } from '@/services/operations/plan/plan';

import { groupsOf } from '../support/duplicates';
import { LONG_AGO, withInodesByPath } from '../support/phone';
import {
  listed,
  protect,
  refusalOf,
  removable,
  withFolderNumbersByPath,
} from '../support/protection';
import { onRealFiles } from '../support/realPhone';
import { TempFolder } from '../support/tempFolder';

const real = onRealFiles();

/** Returns the function that unmounts it, or null where FUSE cannot be mounted. */
function mountView(folder) {
  folder.mkdir('View');
  const args = ['--no-allow-other', folder.at('DCIM'), folder.at('View')];
  if (spawnSync(programPath('bindfs'), args).status !== 0) return null;
  return () => execFileSync('fusermount', ['-uz', folder.at('View')]);
}

function canMount() {
  const folder = new TempFolder();
  folder.mkdir('DCIM');
  const unmount = mountView(folder);
  unmount?.();
  folder.dispose();
  return unmount !== null;
}

(canMount() ? describe : describe.skip)('with DCIM mounted again as View', () => {
  let unmount;
  beforeEach(() => {
    real.folder.write('DCIM/only.jpg', 'precious');
    unmount = mountView(real.folder);
  });
  afterEach(() => unmount());

  test('the two paths form no group', async () => {
    await real.phone.tools.duplicates.find();
    expect([real.phone.snapshot.fileCount, groupsOf(real.phone)]).toEqual([2, []]);
  });

  describe.each([
    ['the same', device => device],
    ['different', withFolderNumbersByPath],
  ])('and protected, with %s folder numbers', (_numbers, renumber) => {
    beforeEach(async () => {
      fs.cpSync(real.folder.at('DCIM'), real.folder.at('Copy'), {
        recursive: true,
        preserveTimestamps: true,
      });
      await real.phone.launch(null, renumber(real.phone.device));
    });

    test('View is refused before any scan, and a copy is not', async () => {
      const { folder, phone } = real;
      await protect(phone, 'DCIM');
      expect(await refusalOf(phone, 'View/only.jpg')).toBe('PROTECTED');
      expect(await refusalOf(phone, 'Copy/only.jpg')).toBeUndefined();
      expect(folder.has('DCIM/only.jpg')).toBe(true);
    });

    test.each(['DCIM', 'View'])(
      'protecting %s takes both out of the lists, at once and after a scan',
      async name => {
        const { phone } = real;
        await phone.scan();
        await protect(phone, name);
        expect(removable(phone)).toEqual(['Copy/only.jpg']);
        await phone.scan();
        expect([removable(phone), listed(phone)]).toEqual([['Copy/only.jpg'], [name]]);
      }
    );
  });

  describe.each([
    ['the same', device => device],
    ['different', withInodesByPath],
  ])('and %s inode numbers', (_inodes, renumber) => {
    test.each([
      ['View', 'DCIM'],
      ['DCIM', 'View'],
    ])('a plan to remove the file in %s and keep it in %s is refused', async (goes, stays) => {
      const { folder, phone } = real;
      const { engine } = phone.device;
      await phone.launch(null, renumber(phone.device));
      const [path, keptPath] = [goes, stays].map(name => folder.at(`${name}/only.jpg`));
      const [{ sha256, ...facts }] = await engine.hashFiles('plan', [path]);
      const twinOf = { sha256, keptCopies: [{ ...facts, path: keptPath }] };

      const { failures } = await phone.app.runner.confirm(
        planToDelete('duplicates', [{ ...facts, path, twinOf }])
      );
      expect(failures).toEqual([{ path, reason: 'KEPT_COPY_IS_SAME_FILE' }]);
      expect(fs.readdirSync(folder.at('DCIM'))).toEqual(['only.jpg']);
    });
  });
});

describe('a protected folder on real files', () => {
  beforeEach(async () => {
    real.folder.write('Download/Tax/2024/return.pdf');
    real.folder.write('Download/junk.zip');
    await protect(real.phone, 'Download/Tax');
  });

  test.each([
    ['renamed', (from, to) => fs.renameSync(from, to)],
    [
      'copied and deleted',
      (from, to) => {
        fs.cpSync(from, to, { recursive: true });
        fs.rmSync(from, { recursive: true });
      },
    ],
  ])('%s, with a new folder under its name: both are protected', async (_how, move) => {
    const { folder, phone } = real;
    move(folder.at('Download/Tax'), folder.at('Download/Tax 2024'));
    folder.write('Download/Tax/new.pdf');
    expect(await refusalOf(phone, 'Download/Tax 2024/2024/return.pdf')).toBe('PROTECTED');
    await (await phone.launch()).scan();
    expect(listed(phone)).toEqual(['Download/Tax', 'Download/Tax 2024']);
    expect(removable(phone)).toEqual(['Download/junk.zip']);
    expect(fs.readdirSync(folder.at('Download/Tax 2024'), { recursive: true })).toEqual([
      '2024',
      '2024/return.pdf',
    ]);
  });
});

describe('when a folder becomes a link to DCIM', () => {
  const CACHE = 'Android/media/com.x/cache';

  beforeEach(() => {
    for (const name of [`${CACHE}/a.jpg`, 'DCIM/a.jpg']) {
      real.folder.write(name, 'same size');
      real.folder.setModified(name, LONG_AGO);
    }
  });

  function swapInLink() {
    fs.rmSync(real.folder.at(CACHE), { recursive: true });
    fs.symlinkSync(real.folder.at('DCIM'), real.folder.at(CACHE));
  }

  test('just before its cache walk, nothing is followed', async () => {
    const { phone } = real;
    phone.beforeDiskCall = (method, [, root]) =>
      method === 'startWalk' && root === phone.at(CACHE) && swapInLink();
    expect(await phone.tools.cache.find()).toEqual([]);
  });

  test('between Review and the unlink, nothing is removed', async () => {
    const { folder, phone } = real;
    const [{ files }] = await phone.tools.cache.find();
    phone.onCall('unlinkFiles', 1, swapInLink);
    const { failures } = await phone.app.runner.confirm(planToDelete('cache', files));
    expect([failures[0].reason, folder.has('DCIM/a.jpg')]).toEqual(['LINKED', true]);
  });

  test('after a file in it was chosen to shred, nothing is overwritten', async () => {
    const { folder, phone } = real;
    const target = await phone.choose(`${CACHE}/a.jpg`);
    swapInLink();
    expect((await phone.app.shredder.shred({ target, passes: 1, typed: 'SHRED' })).error).toBe(
      'LINKED'
    );
    expect(fs.readFileSync(folder.at('DCIM/a.jpg'), 'utf8')).toBe('same size');
  });
});
