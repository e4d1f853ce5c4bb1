import { planToDelete } from '@/services/operations/plan/plan';
import { runAtOnce } from '@/services/platform/steps/steps';
import { findEmptyFolders } from '@/services/tools/emptyFolders/findEmptyFolders';

import { copy, groupsOf, marksOf, searched, toggleMark } from '../support/duplicates';
import { CARD, launchWith, LONG_AGO, scanned } from '../support/phone';
import { protect, stateOf } from '../support/protection';

const removePaths = (phone, ...paths) =>
  phone.app.runner.confirm(
    planToDelete(
      'dashboard',
      paths.map(path => ({ path, sizeBytes: 1, modifiedAt: LONG_AGO }))
    )
  );

test('nothing in it goes, in any letter case and after a restart, and its bytes still count', async () => {
  const phone = await launchWith({
    'Éte\u0301/deep/a.jpg': 1,
    'Éte\u0301/empty/': 0,
    'Éte\u0301 2/b.jpg': 1,
  });
  await protect(phone, 'éTÉ');
  await phone.launch();
  expect((await phone.scan()).totals.media.bytes).toBe(2);
  const { failures } = await removePaths(phone, ...Object.keys(phone.contents()).map(phone.at));
  const folders = [phone.at('Éte\u0301/empty')];
  const summary = await phone.app.runner.confirm({
    action: 'delete',
    tool: 'emptyFolders',
    files: [],
    folders,
  });
  expect([...failures, ...summary.failures].map(({ reason }) => reason)).toEqual([
    'PROTECTED',
    'PROTECTED',
  ]);
  expect(Object.keys(phone.contents())).toEqual(['Éte\u0301/deep/a.jpg']);
});

test('the shredder refuses when the file is chosen, and again when it starts', async () => {
  const phone = await launchWith({ 'Keep/a.pdf': 'precious' });
  const target = await phone.choose('Keep/a.pdf');
  await protect(phone, 'Keep');
  await expect(phone.choose('Keep/a.pdf')).rejects.toThrow('PROTECTED');
  expect(await phone.app.shredder.shred({ target, passes: 1, typed: 'SHRED' })).toMatchObject({
    error: 'PROTECTED',
    partlyOverwritten: false,
  });
  expect(phone.contents()).toEqual({ 'Keep/a.pdf': 'precious' });
});

test('no cache or empty folder in it is offered', async () => {
  const phone = await scanned({ 'DCIM/.thumbnails/1.jpg': 1, 'A/Keep/e/': 0, 'A/Else/': 0 });
  await protect(phone, 'dcim');
  await protect(phone, 'a/keep');
  const rows = runAtOnce(
    findEmptyFolders(phone.index, phone.app.protectedFolders.pathsOn('primary'))
  );
  expect([await phone.tools.cache.find(), rows.map(phone.relative)]).toMatchObject([
    [{ files: [], protectedCount: 1 }],
    ['A/Else'],
  ]);
});

test('its copies are kept and cannot be unmarked, from the moment it is protected', async () => {
  const phone = await searched({
    'Keep/a.jpg': copy(),
    'Keep/b.jpg': copy(1),
    'Trips/a.jpg': copy(2),
  });
  const { duplicates } = phone.tools;
  const toggle = name => toggleMark(phone, groupsOf(phone)[0], phone.at(name));
  duplicates.setKeepRule('original');
  await protect(phone, 'Keep');
  await duplicates.settled();
  expect(await toggle('Keep/a.jpg')).toBe('PROTECTED_COPY');
  expect(marksOf(phone)).toEqual([['Trips/a.jpg keep', 'Keep/b.jpg keep', 'Keep/a.jpg keep']]);
  await phone.app.protectedFolders.unprotect(stateOf(phone).folders[0]);
  await duplicates.settled();
  expect(marksOf(phone)).toEqual([['Trips/a.jpg keep', 'Keep/b.jpg', 'Keep/a.jpg']]);

  // A Remove that the user gave earlier yields too.
  await toggle('Keep/b.jpg');
  await protect(phone, 'Keep');
  await duplicates.settled();
  expect(marksOf(phone)).toEqual([['Trips/a.jpg keep', 'Keep/b.jpg keep', 'Keep/a.jpg keep']]);
});

test('it holds for a card that comes back elsewhere, and only for that card', async () => {
  const phone = await launchWith({ 'DCIM/a.jpg': 1 });
  phone.insertCard();
  await phone.app.resume();
  await phone.app.protectedFolders.protect(`${CARD}/DCIM`);
  phone.pullCard();
  await phone.launch();
  phone.insertCard();
  phone.volumes[1].root = '/mnt/card';
  phone.tree.addFile('/mnt/card/DCIM/a.jpg', { sizeBytes: 1, modifiedAt: LONG_AGO });
  await phone.app.resume();
  expect(await removePaths(phone, '/mnt/card/DCIM/a.jpg', phone.at('DCIM/a.jpg'))).toMatchObject({
    doneCount: 1,
    failures: [{ path: '/mnt/card/DCIM/a.jpg', reason: 'PROTECTED' }],
  });
});

test('a list that cannot be saved says so, holds, and is saved once there is room', async () => {
  const phone = await launchWith({ 'Keep/a.jpg': 1, 'b.jpg': 1 });
  const { setItem } = phone.store;
  phone.store.setItem = () => Promise.reject(new Error('full'));
  await protect(phone, 'Keep');
  expect(stateOf(phone).problem).toBe('unsaved');
  phone.store.setItem = setItem;
  expect((await removePaths(phone, phone.at('Keep/a.jpg'), phone.at('b.jpg'))).doneCount).toBe(1);
  expect(stateOf(await phone.launch())).toMatchObject({
    folders: [{ volumeId: 'primary', path: 'Keep' }],
    problem: null,
  });
});

test.each(['{"v":1,"da', '{"v":1,"data":[5]}', '{"v":99,"data":[]}'])(
  'while the list reads %s, nothing goes until the user starts a new one',
  async text => {
    const phone = await launchWith({ 'a.jpg': 1 });
    phone.stored.set('protectedFolders', text);
    await (await phone.launch()).launch();
    const plan = planToDelete('dashboard', [
      { path: phone.at('a.jpg'), sizeBytes: 1, modifiedAt: LONG_AGO },
    ]);
    for (const act of [
      () => phone.app.runner.confirm(plan),
      () => phone.shred('a.jpg'),
      () => protect(phone, 'x'),
    ]) {
      await expect(act()).rejects.toThrow('PROTECTION_UNKNOWN');
    }
    expect([phone.has('a.jpg'), phone.stored.get('protectedFolders')]).toEqual([true, text]);
    await phone.app.protectedFolders.startAgain();
    expect((await phone.app.runner.confirm(plan)).doneCount).toBe(1);
  }
);

test('a list that could not be read at launch is read again before a removal', async () => {
  const phone = await launchWith({ 'Keep/a.jpg': 1 });
  await protect(phone, 'Keep');
  const { multiGet } = phone.store;
  phone.store.multiGet = () => Promise.reject(new Error('busy'));
  await phone.launch();
  phone.store.multiGet = multiGet;
  expect((await removePaths(phone, phone.at('Keep/a.jpg'))).failures[0].reason).toBe('PROTECTED');
});

test('a protected copy on a card stays Keep when the list changes while the card is out', async () => {
  const phone = await launchWith({ 'Else/x': 1 });
  phone.insertCard();
  phone.tree.addFile(`${CARD}/Keep/a.jpg`, copy(0));
  phone.tree.addFile(`${CARD}/DCIM/Camera/a.jpg`, copy(5));
  await phone.app.resume();
  await phone.app.protectedFolders.protect(`${CARD}/Keep`);
  const { duplicates } = phone.app.toolsFor(phone.app.volumes.mounted[1]);
  await duplicates.find();
  phone.volumes.pop();
  await phone.app.resume();
  await phone.app.protectedFolders.protect(phone.at('Else'));
  await duplicates.settled();
  expect(duplicates.state.getState().result.groups[0].copies[1].reasons).toContain('protected');
});
