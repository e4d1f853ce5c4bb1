import fs from 'node:fs';

import { expect, test } from './app';

async function openCategory(app, folder, name) {
  await app.open({ folder });
  await app.scan();
  await app.tap(new RegExp(`^${name},`));
}

test('odd names show as they are, and only the chosen files go', async ({ app, folder }) => {
  const chosen = ['🐊.jpg', 'Film [1080p].mkv', 'a#1.jpg', 'a%20b?.txt'];
  chosen.forEach(name => folder.write(`Download/100%25 #~/${name}`, 2e6));
  ['a', 'a b'].forEach(name => folder.write(`Download/100%25 #~/${name}`, 1));
  await openCategory(app, folder, 'Downloads');
  await app.tap(/^a#1\.jpg/);
  await app.tap('Open');
  await app.sees('A viewer opens a#1.jpg');
  await app.tap('Back to the app');
  await app.tap('Open folder');
  await app.sees('100%25 #~', '6 files, 8 MB');

  for (const name of chosen) await app.tap(`Select ${name}`, 'checkbox');
  await app.sees('4 files, 8 MB');
  await app.tap('Delete selected');
  await app.sees(/^This is permanent/);
  await expect(app.control('Download/100%25 #~/a%20b?.txt, 2 MB', 'checkbox')).toBeChecked();
  await app.sees('a%20b?.txt', '2 MB · Download/100%25 #~');
  await app.confirm({ Removed: '4', Freed: '8 MB' });
  expect(fs.readdirSync(folder.at('Download/100%25 #~')).sort()).toEqual(['a', 'a b']);
  await app.tap('Done');
  await app.sees('2 files, 2 B');
  await expect(app.control('Delete selected')).toHaveCount(0);
  await app.tap('Back');
  await app.sees('Downloads', '2 files, 2 B');
  expect(await app.records('snapshot:')).toHaveLength(1);
});

test('Cancel removes nothing, and neither does a double tap that opens the sheet', async ({
  app,
  page,
  folder,
}) => {
  folder.write('a.pdf');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openCategory(app, folder, 'Documents');
  await app.tap('Select a.pdf', 'checkbox');
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  const { x, y, width, height } = await app.control('Delete selected').boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(300);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
  await app.tap('Cancel');
  await expect(app.text('Review')).toHaveCount(0);
  expect([folder.has('a.pdf'), await app.records('cleanup:')]).toEqual([true, []]);
});

test('the sheet names the first 50 paths, and can show all', async ({ app, folder }) => {
  for (let i = 10; i < 70; i++) folder.mkdir(`empty-${i}`);
  await app.open({ folder, path: '/empty-folders' });
  await app.tap('Select all');
  await app.tap('Clear');
  await expect(app.control('Remove selected')).toBeDisabled();
  await app.tap('Select all');
  await app.tap('Remove selected');
  await app.seesFigures({ Items: '60' });
  const showAll = await app.scrollTo(app.control('Show all 60'));
  await app.sees('empty-59');
  await expect(app.page.getByRole('dialog').getByText('empty-60')).toHaveCount(0);
  await showAll.click();
  await app.scrollTo(app.text('empty-69'));
});

test('a job goes on when its sheet closes, and holds back other jobs', async ({ app, folder }) => {
  ['a.pdf', 'b.pdf'].forEach(name => folder.write(name, 1e6));
  await openCategory(app, folder, 'Documents');
  const release = app.holdDisk(method => method === 'unlinkFiles');
  await app.tap(/^a\.pdf/);
  await app.tap('Delete');
  await app.chooseToDelete();
  await app.control('Confirm').dblclick();
  await app.tap('Hide');
  await app.tap('Select b.pdf', 'checkbox');
  await app.tap('Delete selected');
  await app.sees(/^Another removal is still running/);
  await expect(app.control('Confirm')).toBeDisabled();
  await app.tap('Cancel');
  await app.tap('Back');
  await app.sees('Removing');
  release();
  await app.seesFigures({ Removed: '1', Freed: '1 MB' });
  expect([fs.readdirSync(folder.root), await app.records('cleanup:')]).toMatchObject([
    ['b.pdf'],
    [{ status: 'done' }],
  ]);
});

test('a job that died with the app is failed at the next launch', async ({ app, page, folder }) => {
  folder.write('a.pdf');
  await openCategory(app, folder, 'Documents');
  app.holdDisk(method => method === 'unlinkFiles');
  await app.tap(/^a\.pdf/);
  await app.tap('Delete');
  await app.chooseToDelete();
  await app.tap('Confirm');
  await expect.poll(() => app.records('cleanup:')).toMatchObject([{ status: 'running' }]);
  await page.goto(app.origin);
  await app.sees(/^A cleanup stopped when the app was closed/);
  expect(await app.records('cleanup:')).toMatchObject([{ status: 'failed' }]);
});

test('losing access during a removal returns to the gate', async ({ app, folder }) => {
  folder.write('a.pdf');
  await openCategory(app, folder, 'Documents');
  await app.tap(/^a\.pdf/);
  await app.tap('Delete');
  await app.chooseToDelete();
  await app.setAccess('denied');
  await app.tap('Confirm');
  await app.sees('Storage access was removed');
  expect(folder.has('a.pdf')).toBe(true);
});
