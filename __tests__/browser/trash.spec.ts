import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import { contentsOf, filesIn } from '../support/tempFolder';
import { expect, test } from './app';

const TRASHED = /(^|\/)\.trashed-\d{10}-/;
const HOUR_SECONDS = 3600;

const trashedName = (name, daysLeft) =>
  `.trashed-${Math.floor(Date.now() / 1000) + (daysLeft * 24 - 1) * HOUR_SECONDS}-${name}`;

async function openScanned(app, folder, list) {
  await app.open({ folder });
  await app.scan();
  await app.tap(new RegExp(`^${list},`));
}

async function trashAll(app, figures) {
  await app.tap(/^Select all/);
  await app.tap('Delete selected');
  await app.confirm(figures);
}

async function trashTwoDocuments(app, folder) {
  ['Documents/a.pdf', 'Documents/b.pdf'].forEach(name => folder.write(name, randomBytes(1e6)));
  const before = contentsOf(folder);
  await openScanned(app, folder, 'Documents');
  await trashAll(app, { Trashed: '2', Size: '2 MB' });
  return before;
}

test('600 real files are trashed, and all come back unchanged after a restart', async ({
  app,
  page,
  folder,
}) => {
  const places = ['DCIM/Camera', 'Pictures/Été 🐊', 'Recordings/100% #1'];
  for (let i = 0; i < 600; i++) {
    const path = `${places[i % 3]}/${i} (é).${['jpg', 'png', 'm4a'][i % 3]}`;
    folder.write(path, randomBytes(1000 + i));
    folder.setModified(path, 1.5e12 + i * 86_400_123);
  }
  const before = contentsOf(folder);
  await openScanned(app, folder, 'Media');
  await trashAll(app, { Trashed: '600' });
  expect(filesIn(folder).map(path => TRASHED.test(path))).toEqual(Array(600).fill(true));

  await page.goto(app.origin);
  await app.tap('Trash, 600 files, 780 kB');
  await app.sees('599 (é).m4a', /30 days left$/);
  await app.tap('Select all 600');
  await app.tap('Restore');
  await app.seesFigures({ Restored: '600' });
  expect(contentsOf(folder)).toEqual(before);
  await app.tap('Done');
  await app.sees('The trash is empty');
  await app.tap('Back');
  await expect(app.control(/^Media, 780 kB/)).toBeVisible();
  await expect(app.control(/^Trash, /)).toHaveCount(0);
});

test('Undo brings the files back, also the second time and after a change of mind', async ({
  app,
  folder,
}) => {
  const before = await trashTwoDocuments(app, folder);
  await expect(app.control(/^Freed/, 'group')).toHaveCount(0);
  await app.tap('Undo');
  await app.sees('Back from the trash');
  await app.tap('Done');
  await trashAll(app, { Trashed: '2' });
  await app.tap('Free 2 MB now');
  await app.tap('Cancel');
  await app.tap('Undo');
  await app.seesFigures({ Restored: '2' });
  expect(contentsOf(folder)).toEqual(before);
});

test('"Free now" deletes just what was trashed, after a review', async ({ app, folder }) => {
  const other = `DCIM/${trashedName('other.jpg', 5)}`;
  folder.write(other);
  await trashTwoDocuments(app, folder);
  await app.tap('Free 2 MB now');
  await app.sees(/^This is permanent/);
  await expect(app.page.getByRole('dialog').getByRole('radio')).toHaveCount(0);
  expect(filesIn(folder)).toHaveLength(3);
  await app.confirm({ Removed: '2', Freed: '2 MB' });
  await expect(app.control(/^Free (before|now): /, 'group')).toHaveCount(2);
  expect(filesIn(folder)).toEqual([other]);
  await app.tap(/^Trash, /);
  await app.sees('other.jpg');
  await app.tap('Back');
  await expect(app.text('other.jpg')).toHaveCount(0);
});

test('a restore to a taken name keeps both files, and says so', async ({ app, folder }) => {
  const [a] = await trashTwoDocuments(app, folder);
  const newer = folder.write('Documents/a.pdf', 'a new draft');
  await app.tap('Undo');
  await app.sees(/^One name was taken/, 'a (1).pdf');
  expect(fs.readFileSync(newer, 'utf8')).toBe('a new draft');
  expect(contentsOf(folder)).toContainEqual({ ...a, path: 'Documents/a (1).pdf' });
});

test('a file with too long a name stays, with its reason', async ({ app, folder }) => {
  const long = `${'x'.repeat(240)}.pdf`;
  [long, 'a.pdf'].forEach(name => folder.write(name));
  await openScanned(app, folder, 'Documents');
  await trashAll(app, { Trashed: '1', Failed: '1' });
  await app.scrollTo(app.text('Its name is too long for this'));
  expect(folder.has(long)).toBe(true);
});

test("another app's trashed file is found by its real name, and restored", async ({
  app,
  folder,
}) => {
  folder.write(`DCIM/Camera/${trashedName('beach.jpg', 12)}`, 2e6);
  folder.write(`DCIM/Camera/${trashedName('cat.jpg', -2)}`, 1e6);
  await openScanned(app, folder, 'Trash');
  await app.sees(/12 days left$/, /its days are up$/);
  await app.control('Search by name', 'textbox').fill('beach');
  await app.sees('1 file, 2 MB');
  await app.tap(/^beach\.jpg/);
  await app.sees('DCIM/Camera/beach.jpg');
  await app.tap('Restore');
  await app.seesFigures({ Restored: '1' });
  expect(filesIn(folder)).toEqual([expect.stringMatching(TRASHED), 'DCIM/Camera/beach.jpg']);
});

test("a vendor's bin names the app that restores from it", async ({ app, folder }) => {
  folder.write('Android/.Trash/com.sec.android.gallery3d/a.jpg');
  await openScanned(app, folder, 'Trash');
  await app.sees('Restore it in Samsung Gallery');
  await app.tap('Select a.jpg', 'checkbox');
  await app.sees(/only that app can restore it/);
  await expect(app.control('Restore')).toHaveCount(0);
  await app.tap('Delete for good');
  await app.confirm({ Removed: '1' });
  expect(filesIn(folder)).toEqual([]);
});

test('a trashed file is marked in other lists, and left out of other suggestions', async ({
  app,
  folder,
}) => {
  folder.write(`Movies/${trashedName('old.mp4', 3)}`, 7e8);
  folder.write('Movies/new.mp4', 6e8);
  await openScanned(app, folder, 'Media');
  await expect(app.control(/^old\.mp4/)).toContainText('In trash, 3 days left');
  await expect(app.control(/^new\.mp4/)).not.toContainText('In trash');
  await app.tap('Back');
  await app.tap('Free up space');
  await expect(app.control('Videos over 500 MB, 600 MB, 1 file')).toBeVisible();
});

test('a trashed folder stays until its last file goes, and then goes if ticked', async ({
  app,
  page,
  folder,
}) => {
  ['Trip/a.jpg', 'Trip/day/b.jpg', 'Else/c.jpg'].forEach(name => folder.write(name));
  await openScanned(app, folder, 'Media');
  await page.goto(`${app.origin}/folder`);
  await app.tap('Select the folder Trip', 'checkbox');
  await app.tap('Delete selected');
  await app.confirm({ Trashed: '2' });
  await page.goto(`${app.origin}/trash`);
  await app.tap('Select all 2');
  await app.tap('Delete for good');
  const tick = app.control(/^Also remove the 2 folders/, 'checkbox');
  await expect(tick).not.toBeChecked();
  await tick.click();
  await app.confirm({ Removed: '4' });
  expect(fs.readdirSync(folder.root)).toEqual(['Else']);
});

test("the trash is still there after the app's data is cleared", async ({ app, page, folder }) => {
  const before = await trashTwoDocuments(app, folder);
  await page.evaluate(() => localStorage.clear());
  await app.setAccess('granted');
  await page.goto(app.origin);
  await app.scan();
  await app.tap('Trash, 2 files, 2 MB');
  await app.tap('Select all 2');
  await app.tap('Restore');
  await app.seesFigures({ Restored: '2' });
  expect(contentsOf(folder)).toEqual(before);
});

test('trash and Undo work when no record can be written', async ({ app, folder }) => {
  ['a.pdf', 'b.pdf'].forEach(name => folder.write(name));
  const before = contentsOf(folder);
  await openScanned(app, folder, 'Documents');
  await app.fillStore();
  await trashAll(app, { Trashed: '2' });
  await app.tap('Undo');
  await app.seesFigures({ Restored: '2' });
  expect(contentsOf(folder)).toEqual(before);
});

test('what is at stake is named before a deletion, also by way of the trash', async ({
  app,
  page,
  folder,
}) => {
  ['DCIM/Camera/a.jpg', 'Backups/b.jpg', 'Sync/c.jpg'].forEach(name => folder.write(name, 1e6));
  folder.mkdir('Sync/.stfolder');
  const stakes =
    /^One is from your camera.+ One is a current backup.+ One is in a synced folder.+ This is permanent/;
  await openScanned(app, folder, 'Media');
  await app.tap('Select all 3');
  await page.setViewportSize({ width: 760, height: 360 });
  await app.tap('Delete selected');
  await app.chooseToDelete();
  await expect(page.getByRole('alert').getByText(stakes)).toBeInViewport({ ratio: 1 });
  await app.tap(/^Move to trash/, 'radio');
  await app.confirm({ Trashed: '3' });
  await app.tap('Free 3 MB now');
  await app.sees(stakes);
});

test("History's entry lists its files, and restores those still in the trash", async ({
  app,
  page,
  folder,
}) => {
  const [, b] = await trashTwoDocuments(app, folder);
  await app.tap('Free 2 MB now');
  await app.tap(/^Documents\/b\.pdf/, 'checkbox');
  await app.confirm({ Removed: '1' });
  await page.goto(`${app.origin}/history`);
  await app.sees('Done · 2 items · 2 MB moved to the trash', 'Done · 1 item · 1 MB freed');
  await app
    .control(/^Show the files of Documents/)
    .last()
    .click();
  await app.sees('a.pdf', 'b.pdf');
  await expect(app.text('In trash, 30 days left')).toHaveCount(1);
  await expect(app.text('No longer in the trash')).toHaveCount(1);
  await app.tap('Restore 1 file');
  await app.seesFigures({ Restored: '1' });
  expect(contentsOf(folder)).toEqual([b]);
  await app.tap('Done');
  await app.sees(/none of these in the trash/);
  await expect(app.control(/^Restore/)).toHaveCount(0);
});

test("History opens on the latest entry, but the Shredder's link opens Shreds", async ({
  app,
  folder,
}) => {
  await trashTwoDocuments(app, folder);
  await app.tap('Done');
  await app.tap('Back');
  await app.tap('History', 'tab');
  await expect(app.control('Cleanups', 'radio')).toBeChecked();
  await app.tap('Storage', 'tab');
  await app.tap('Shredder');
  await app.tap('History');
  await app.sees('No shred jobs yet');
});

test("a second Review outlives the first one's result, and both results show", async ({
  app,
  folder,
}) => {
  folder.write('a.pdf', 1e6);
  folder.write('b.pdf', 2e6);
  await openScanned(app, folder, 'Documents');
  const release = app.holdDisk(method => method === 'renameFiles');
  await app.tap(/^a\.pdf/);
  await app.tap('Delete');
  await app.tap('Confirm');
  await app.tap('Hide');
  await app.tap('Select b.pdf', 'checkbox');
  await app.tap('Delete selected');
  await app.chooseToDelete();
  release();
  await app.sees(/^The earlier cleanup has ended/);
  await app.confirm({ Removed: '1', Freed: '2 MB' });
  await app.tap('Done');
  await app.seesFigures({ Trashed: '1', Size: '1 MB' });
  await app.tap('Undo');
  await app.seesFigures({ Restored: '1' });
  expect(filesIn(folder)).toEqual(['a.pdf']);
});

test('a cleanup that loses access still shows its result', async ({ app, page }) => {
  await app.open();
  await app.scan();
  await app.tap(/^Media,/);
  await app.tap(/^Select all/);
  await app.tap('Delete selected');
  await page.evaluate(() => {
    const { tree } = window.samplePhone;
    const put = tree.put.bind(tree);
    tree.put = (...args) => {
      localStorage.setItem('simulator:access', 'denied');
      return put(...args);
    };
  });
  await app.tap('Confirm');
  await app.sees('Stopped', /^Storage access was removed, so [\d,]+ items stayed\.$/);
  await expect(app.control(/^Trashed: [1-9]/, 'group')).toBeVisible();
  await expect(app.control('Undo')).toBeDisabled();
  await app.tap('Done');
  await expect(app.control('Grant access')).toBeVisible();
});
