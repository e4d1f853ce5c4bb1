import { runAtOnce } from '@/services/platform/steps/steps';
import { findEmptyFolders } from '@/services/tools/emptyFolders/findEmptyFolders';

import { launchWith, scanned } from '../support/phone';
import { emptyFoldersOf, tickedIn } from '../support/selection';

const rowsOf = phone => runAtOnce(findEmptyFolders(phone.index, []));
const treeOf = paths => Object.fromEntries(paths.map(path => [path, 1]));
function tiedTo(phone, position) {
  const { rows, selection } = emptyFoldersOf(phone);
  selection.set([rows[position]], true);
  return selection.state.getState().paths;
}
const removeTicked = (phone, ticked) =>
  phone.app.runner.confirm({
    action: 'delete',
    tool: 'emptyFolders',
    files: [],
    folders: [...ticked],
  });

test.each([
  [['Test/Empty/Inner/'], {}, ['Test', 'Test/Empty', 'Test/Empty/Inner']],
  [['Test/Empty/Inner/', 'Test/note'], {}, ['Test/Empty', 'Test/Empty/Inner']],
  [['A/.h/x'], {}, []],
  [['A/.h/'], {}, []],
  [['A/.h/'], { showHidden: true }, ['A', 'A/.h']],
  [['A/.nomedia'], {}, []],
  [['\uFFFD\u2060G%FF/e/'], {}, []],
  [['A/B/x', 'C/'], { scanDepth: 1 }, []],
  [['A/B/', 'C/'], { scanDepth: 2 }, ['C']],
  [['Sync/.stfolder/'], { showHidden: true }, []],
  [
    ['dcim/camera/', 'DOWNLOAD/', 'Pictures/', 'Music/', 'Documents/', 'Movies/', 'Ringtones/'],
    {},
    [],
  ],
  [['Alarms/', 'Audiobooks/', 'Notifications/', 'Podcasts/', 'Recordings/'], {}, []],
  [
    ['LOST.DIR/', '.android_secure/', 'DCIM/Screenshots/', 'Pictures/Screenshots/'],
    { showHidden: true },
    [],
  ],
  [['A/.h/inner/'], { showHidden: true }, []],
  [['Code/.git/refs/heads/', 'Code/.git/HEAD', 'Code/build/'], { showHidden: true }, []],
  [['Code/.git/HEAD', 'Code/src/empty/'], {}, []],
  [['Code/.git/'], { showHidden: true }, []],
  [['Bare/refs/tags/', 'Bare/objects/info/', 'Bare/HEAD'], {}, []],
  [['Sync/.stfolder/', 'Sync/Projects/', 'Else/'], {}, ['Else']],
  [['World/level.dat', 'World/packs/'], {}, []],
  [['Android/media/com.x/empty/', 'Android/else/'], {}, []],
  [['DCIM/Old/', 'Work/Music/', 'Work/x'], {}, ['DCIM/Old', 'Work/Music']],
])('in %j with %j, the rows are %j', async (paths, settings, expected) => {
  const phone = await scanned(treeOf(paths), settings);
  expect(rowsOf(phone).map(phone.relative)).toEqual(expected);
});

test('an unreadable folder or a link counts as content', async () => {
  const phone = await launchWith(treeOf(['A/B/']));
  phone.node('A/B').refuses = 'reading';
  phone.tree.put(phone.at('L/link'), { kind: 'link' });
  await phone.scan();
  expect(rowsOf(phone)).toEqual([]);
});

test('ticking a folder removes what is beneath it, and updates the index', async () => {
  const phone = await scanned(treeOf(['Test/Empty/Inner/', 'Test/Other/']));
  expect((await removeTicked(phone, tiedTo(phone, 1))).doneCount).toBe(2);
  expect([phone.has('Test/Empty'), phone.snapshot.folderCount]).toEqual([false, 2]);
  expect(rowsOf(phone).map(phone.relative)).toEqual(['Test', 'Test/Other']);
});

test('unticking a folder unticks those above it', async () => {
  const phone = await scanned(treeOf(['A/B/C/', 'A/D/']));
  const { rows, selection } = emptyFoldersOf(phone);
  selection.setAll(true);
  selection.set([rows[2]], false);
  expect(await tickedIn(phone, selection)).toEqual(['A/D']);
});

test('a file that appears before Confirm stays, with its folders', async () => {
  const phone = await scanned(treeOf(['A/B/', 'A/C/']));
  const ticked = tiedTo(phone, 0);
  phone.add('A/B/photo.jpg');
  const { failures } = await removeTicked(phone, ticked);
  expect(failures.map(failure => [phone.relative(failure), failure.reason])).toEqual([
    ['A/B', 'CHANGED'],
    ['A', 'CHANGED'],
  ]);
  expect([phone.has('A/B/photo.jpg'), phone.has('A/C')]).toEqual([true, false]);
});

test('each search looks at storage afresh, and its rows follow a removal', async () => {
  const phone = await scanned(treeOf(['A/']));
  phone.add('B/');
  const { emptyFolders } = phone.tools;
  expect((await emptyFolders.find()).map(phone.relative)).toEqual(['A', 'B']);
  await removeTicked(phone, [phone.at('A')]);
  expect(emptyFolders.state.getState().result.map(phone.relative)).toEqual(['B']);
});

test('removing the sign of a synced folder does not lay its tree open', async () => {
  const phone = await scanned(treeOf(['Sync/.stignore', 'Sync/Projects/']), { showHidden: true });
  await phone.remove('Sync/.stignore');
  expect([phone.has('Sync/.stignore'), rowsOf(phone)]).toEqual([false, []]);
});

test('a new protection takes its rows and those above it off the list', async () => {
  const phone = await launchWith(treeOf(['A/Keep/Inner/', 'A/Other/']));
  const finder = phone.tools.emptyFolders;
  await finder.find();
  finder.selection.setAll(true);
  await phone.app.protectedFolders.protect(phone.at('A/Keep'));
  await finder.settled();
  expect(finder.state.getState().result).toEqual([{ path: phone.at('A/Other'), depth: 0 }]);
  expect(await tickedIn(phone, finder.selection)).toEqual(['A/Other']);
});
