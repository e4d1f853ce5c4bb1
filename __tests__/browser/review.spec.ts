import fs from 'node:fs';

import { expect, INTERNAL, test } from './app';

const inSheet = (app, name, role = 'checkbox') =>
  app.page.getByRole('dialog').getByRole(role, { name });

async function reviewAll(app, folder, category) {
  await app.open({ folder });
  await app.scan();
  await app.tap(new RegExp(`^${category},`));
  await app.tap(/^Select all/);
  await app.tap('Delete selected');
}

test("Review gives totals by place, lets rows out, and names the camera's files before they go", async ({
  app,
  folder,
}) => {
  for (let i = 0; i < 22; i++) folder.write(`DCIM/Camera/${i}.jpg`, 1e6);
  folder.write('Trips/a.jpg', 5e5);
  await reviewAll(app, folder, 'Media');
  const sheet = app.page.getByRole('dialog');
  await expect(sheet).toContainText(['Camera photos', 'DCIM/Camera', '22 MB', '22 files'].join(''));
  await expect(sheet).toContainText(['Trips', '500 kB', '1 file'].join(''));
  await expect(inSheet(app, /^Move to trash/, 'radio')).toBeChecked();
  const leftOut = inSheet(app, /^DCIM\/Camera\//).first();
  const [path] = (await leftOut.getAttribute('aria-label')).split(',');
  await leftOut.click();
  await app.chooseToDelete();
  await app.sees(/21 are from your camera/);
  await app.confirm({ Removed: '22', Freed: '21.5 MB' });
  expect(fs.readdirSync(folder.at('DCIM/Camera'))).toEqual([path.split('/').pop()]);

  await app.page.goto(`${app.origin}/history`);
  await app.sees('Media', 'Done · 22 items · 21.5 MB freed', '21 from Camera photos, 21 MB');
  await app.tap('Clear history');
  await app.sees('No cleanups yet');
});

test("a duplicate's row names the copy that stays", async ({ app, folder }) => {
  ['Download/a.pdf', 'Documents/a.pdf'].forEach((name, i) => {
    folder.write(name, 'same');
    folder.setModified(name, 1e12 + i * 1000);
  });
  await app.open({ folder, path: '/duplicates' });
  await app.tap('Scan');
  await app.tap('Remove selected');
  await expect(inSheet(app, 'Download/a.pdf, 4 B, Stays: Documents/a.pdf')).toBeChecked();
});

test('Review opens on 100,000 files, and draws only a few', async ({ app, page }) => {
  await app.open();
  await app.sees('Run a scan to see storage');
  await page.evaluate(root => {
    for (let i = 0; i < 100_000; i++)
      window.samplePhone.tree.addFile(`${root}/Many/${i}.zip`, { sizeBytes: 10 });
  }, INTERNAL);
  await app.scan();
  await app.tap(/^Other,/);
  await app.tap(/^Select all/);
  await app.tap('Delete selected');
  await expect(page.getByRole('dialog')).toContainText(['Many', '1 MB', '100,000 files'].join(''));
  expect(await inSheet(app, /./).count()).toBeLessThanOrEqual(50);
});

test('Stop ends a cleanup, and the result says what stayed', async ({ app, folder }) => {
  ['a.pdf', 'b.pdf'].forEach(name => folder.write(name));
  await reviewAll(app, folder, 'Documents');
  await app.chooseToDelete();
  const release = app.holdDisk(method => method === 'unlinkFiles');
  await app.tap('Confirm');
  await app.tap('Stop');
  await app.sees('Stopping');
  release();
  await app.sees('You stopped it, so 2 items stayed.');
  expect(fs.readdirSync(folder.root)).toHaveLength(2);
});

test("a hidden cleanup shows on its tool's screen, and its true result follows a second review", async ({
  app,
  page,
  folder,
}) => {
  for (let i = 0; i < 380; i++) folder.write(`DCIM/.thumbnails/${i}.jpg`);
  await app.open({ folder, path: '/cache' });
  await app.tap(/^DCIM thumbnails/, 'checkbox');
  await app.tap('Clear selected');
  const release = app.holdDisk(method => method === 'unlinkFiles');
  await app.tap('Confirm');
  await app.tap('Hide');
  await expect(app.control('Removing, 0 of 380')).toBeVisible();
  await app.tap('Clear selected');
  await app.sees('Review');
  release();
  await app.sees(/^The earlier cleanup has ended/);
  await expect(app.control('Confirm')).toBeDisabled();
  await app.tap('Cancel');
  await app.sees('All removed');
  await app.seesFigures({ Removed: '380' });

  // A tap that was meant for the screen beneath.
  await page.mouse.click(200, 20);
  await app.tap('Done');
  await app.sees('No reachable cache');
});

test('with many changed files the whole result shows, and a retry works', async ({
  app,
  folder,
}) => {
  for (let i = 0; i < 12; i++) folder.write(`${i}.pdf`, 1000);
  await reviewAll(app, folder, 'Documents');
  await app.chooseToDelete();
  for (let i = 0; i < 9; i++) folder.write(`${i}.pdf`, 2000);
  fs.rmSync(folder.at('9.pdf'));
  await app.confirm({ Removed: '2', Failed: '9' });
  await expect(app.control('Done')).toBeInViewport({ ratio: 1 });
  await app.scrollTo(app.text('already gone'));
  await app.tap('Done');
  await app.sees('9 files, 18 kB');
  await app.tap('Select all 9');
  await app.tap('Delete selected');
  await app.deleteForGood({ Removed: '9' });
});

test('a card that is pulled during a cleanup gives a result, and no banner once it is back', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('SD card', 'radio');
  await app.scan();
  await app.tap(/^Media,/);
  await app.tap(/^Audio, /);
  await app.tap('Select all 330');
  await app.tap('Delete selected');
  await page.evaluate(() => {
    const { tree, volumes } = window.samplePhone;
    const remove = tree.remove.bind(tree);
    let count = 0;
    tree.remove = path => {
      remove(path);
      if (++count === 29) remove((window.card = volumes.pop()).root);
    };
  });
  await app.confirm({ Removed: '29' });
  await app.sees('Its card or drive was removed, so 301 items stayed.');
  await app.tap('Done');
  await app.sees('SD card was removed.');
  await page.evaluate(() => window.samplePhone.volumes.push(window.card));
  await app.returnToForeground();
  await expect(app.text(/was removed/)).toHaveCount(0);
});
