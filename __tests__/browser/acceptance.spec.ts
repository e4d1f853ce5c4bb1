import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import { expect, test } from './app';

const MB = 1e6;

async function findTwoCopies(app, folder) {
  const content = randomBytes(5 * MB);
  folder.write('Download/older.bin', content);
  folder.write('Download/newer.bin', content);
  folder.setModified('Download/older.bin', Date.now() - 86_400_000);
  await app.open({ folder });
  await app.tap('Duplicates');
  await app.tap('Scan');
  await app.sees(/^1 group\./, '2 copies, 5 MB each', '5 MB reclaimable');
}

test('1. Permission denied', async ({ app, folder }) => {
  const diskCalls = new Set();
  app.beforeDiskCall = async method => void diskCalls.add(method);
  await app.open({ folder, granted: false });
  await app.tap('Grant access');
  await app.tap("Don't allow");
  await app.tap('Continue without access');
  await app.tap(/^Duplicates, locked/);
  await app.sees('Locked');
  await expect(app.control('Grant access')).toBeVisible();
  expect([...diskCalls].sort()).toEqual(['getStats', 'listVolumes']);
  expect(await app.records('snapshot:')).toEqual([]);
});

test('2. Grant and scan', async ({ app, page }) => {
  await app.open();
  await app.sees('Run a scan to see storage', 'Not scanned yet');
  await app.tap('Scan now');
  await app.sees(/^[1-9][\d,]* files, \d+ folders$/);
  await app.sees('Last scan just now');

  const gigabytesIn = label => {
    const [, amount, unit] = /([\d.]+) ([GM])B/.exec(label);
    return unit === 'G' ? Number(amount) : amount / 1000;
  };
  const used = gigabytesIn(await app.control(/^Used:/, 'group').getAttribute('aria-label'));
  const rows = await page
    .getByRole('button', { name: /B, \d+%/ })
    .evaluateAll(all => all.map(row => row.ariaLabel));
  expect(rows.map(row => row.split(',')[0])).toEqual([
    'Media',
    'Documents',
    'Downloads',
    'Apps',
    'Other',
  ]);
  expect(Math.abs(rows.reduce((sum, row) => sum + gigabytesIn(row), 0) / used - 1)).toBeLessThan(
    0.01
  );
  expect(rows.reduce((sum, row) => sum + Number(/(\d+)%/.exec(row)[1]), 0)).toBe(100);
});

test('3. Keep at least one copy', async ({ app, folder }) => {
  await findTwoCopies(app, folder);
  await app.tap(/^newer\.bin/);
  await expect(app.mark('Download/older.bin', 'Remove')).toBeChecked();
  await app.mark('Download/newer.bin', 'Remove').click();
  await app.sees(/^At least one copy must stay/);
  await expect(app.mark('Download/newer.bin', 'Keep')).toBeChecked();
});

test('4. Remove a duplicate', async ({ app, folder }) => {
  await findTwoCopies(app, folder);
  await app.tap('Remove selected');
  await app.confirm({ Removed: '1', Freed: '5 MB' });
  expect(fs.readdirSync(folder.at('Download'))).toEqual(['newer.bin']);
  await app.tap('Done');
  await app.sees('No duplicates');
});

test('5. Changed since scan', async ({ app, folder }) => {
  await findTwoCopies(app, folder);
  fs.appendFileSync(folder.at('Download/older.bin'), 'an edit');
  await app.tap('Remove selected');
  await app.confirm({ Removed: '0', Freed: '0 B', Failed: '1' });
  await expect(app.page.getByRole('dialog')).toContainText(
    /older\.bin\s*Download\s*changed since scan/
  );
  expect(fs.readdirSync(folder.at('Download'))).toHaveLength(2);
});

test('6. Empty folder with subfolder', async ({ app, folder }) => {
  folder.mkdir('Test/Empty/Inner');
  folder.mkdir('DCIM');
  await app.open({ folder });
  await app.tap('Empty folders');
  await app.tap('Test/Empty', 'checkbox');
  await expect(app.control(/DCIM/, 'checkbox')).toHaveCount(0);
  await app.tap('Remove selected');
  await app.confirm({ Removed: '2' });
  expect(['Test/Empty', 'Test', 'DCIM'].map(path => folder.has(path))).toEqual([false, true, true]);
});

test('7. Heatmap drill-down', async ({ app, folder }) => {
  folder.write('Big/film.mp4', 200 * MB);
  folder.write('Small/song.mp3', 20 * MB);
  await app.open({ folder });
  await app.tap('Heatmap');
  await app.tap('Big, 200 MB');
  await expect(app.control('film.mp4, 200 MB')).toBeVisible();
  await app.tap('Go to Internal storage');
  await expect(app.control('Small, 20 MB')).toBeVisible();
});

test('8. Three-pass shred', async ({ app, folder }) => {
  folder.write('secret.bin', randomBytes(10 * MB));
  await app.open({ folder });
  let pass = 0;
  // A pass cannot end until the screen has shown it.
  app.beforeDiskCall = async method => method === 'syncFile' && app.sees(`Pass ${++pass}/3`);
  await app.tap('Shredder');
  await app.chooseToShred('secret.bin');
  await app.startShred('3 passes');
  await app.sees('secret.bin was overwritten and deleted.');
  expect([pass, fs.readdirSync(folder.root)]).toEqual([3, []]);
  await app.tap('History');
  await app.sees('secret.bin', 'Done · 3 passes · 10 MB');
});

test('9. Cancelled shred', async ({ app, folder }) => {
  folder.write('large.bin', 24 * MB);
  await app.open({ folder });
  const release = app.holdDisk((method, [, , bytes]) => method === 'writeAt' && bytes[0] === 0xff);
  await app.tap('Shredder');
  await app.chooseToShred('large.bin');
  await app.startShred('7 passes', 'shred ');
  await app.sees('Pass 2/7');
  await app.tap('Cancel');
  release();
  await app.sees('Cancelled. The file is partly overwritten.');
  await app.tap('History');
  await app.sees('Cancelled · 7 passes · 24 MB', 'Partly overwritten');
  expect(fs.statSync(folder.at('large.bin')).size).toBe(24 * MB);
});

test('10. Scan depth', async ({ app, folder }) => {
  folder.write('top.pdf');
  folder.write('Nested/inner.pdf');
  await app.open({ folder, records: { settings: { scanDepth: 1 } } });
  await app.scan();
  await app.tap('About these figures');
  await app.sees(/^Scanned 1 file /, /^This scan stopped at depth 1/);
  expect(await app.records('snapshot:')).toMatchObject([{ depthUsed: 1, fileCount: 1 }]);
});

test('11. History cleanup', async ({ app, page, folder }) => {
  const names = ['one.txt', 'two.txt', 'three.txt'];
  names.forEach(name => folder.write(name));
  await app.open({ folder, path: '/shredder' });
  for (const name of names) {
    await app.chooseToShred(name);
    await app.startShred('1 pass');
    await app.sees(`${name} was overwritten and deleted.`);
  }
  await app.tap('History');
  const entries = app.control(/\.txt, Done/, 'group');
  await expect(entries).toHaveCount(3);

  await entries.nth(1).hover();
  const { x, y, width, height } = await entries.nth(1).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 160, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(entries).toHaveText([/three\.txt/, /one\.txt/]);

  await app.tap('Clear history');
  await app.sees('No shred jobs yet');
  expect(await app.records('shred:')).toEqual([]);
});

test('12. No network', async ({ app, page, context, folder }) => {
  const foreign = [];
  const failed = [];
  page.on(
    'request',
    request =>
      /^(data|blob):/.test(request.url()) ||
      request.url().startsWith(`${app.origin}/`) ||
      foreign.push(request.url())
  );
  page.on('requestfailed', request => failed.push(request.url()));
  page.on('websocket', socket => foreign.push(socket.url()));
  ['a.pdf', 'b.pdf'].forEach(name => folder.write(name, 'same'));
  folder.write('DCIM/.thumbnails/1.jpg');
  folder.write('secret.txt');
  folder.mkdir('Empty');
  await app.open({ folder });
  await app.sees('Run a scan to see storage');
  await context.setOffline(true);

  const removeAndLeave = async action => {
    await app.tap(action);
    await app.confirm({ Removed: '1' });
    await app.tap('Done');
    await app.tap('Back');
  };
  await app.scan();
  await app.tap('Duplicates');
  await app.tap('Scan');
  await removeAndLeave('Remove selected');
  await app.tap('Empty folders');
  await app.tap('Select all');
  await removeAndLeave('Remove selected');
  await app.tap('Cache');
  await app.tap(/^DCIM thumbnails/, 'checkbox');
  await removeAndLeave('Clear selected');
  await app.tap('Heatmap');
  await app.sees('secret.txt');
  await app.tap('Back');
  await app.tap('Shredder');
  await app.chooseToShred('secret.txt');
  await app.startShred('1 pass');
  await app.sees(/was overwritten and deleted/);

  await expect(page.getByRole('alert')).toHaveCount(0);
  expect({ foreign, failed }).toEqual({ foreign: [], failed: [] });
});
