import { expect, test } from './app';

const listed = app =>
  app.control(/^View /).evaluateAll(all => all.map(one => one.ariaLabel).sort());

test('a row opens exactly its new files, says what it leaves out, and outlives a restart', async ({
  app,
  page,
  folder,
}) => {
  folder.write('Music/was here.mp3', 2e9);
  await app.open({ folder });
  await app.scan();
  for (const [name, size] of [
    ['Music/a.mp3', 400e6],
    ['Music/Live/b.mp3', 500e6],
    ['Data/.blob', 900e6],
  ]) {
    folder.write(name, size);
    folder.setModified(name, 1e12);
  }
  await app.scan();
  await page.reload();
  await app.scan();
  await app.tap('Music, +400 MB, Apart from Live');
  await expect.poll(() => listed(app)).toEqual(['View a.mp3']);
  await app.tap('Back');
  await app.tap(/^900 MB new since/);
  await expect.poll(() => listed(app)).toEqual(['View a.mp3', 'View b.mp3']);
  await app.tap('Back');
  for (const name of [/^Media,/, 'Age or date', /^New since/]) await app.tap(name);
  await app.sees('2 files, 900 MB');
  await app.tap('Back');
  await app.tap(/^Data, \+900 MB/);
  await app.sees('Hidden files hold 900 MB of this.');
  await app.tap('Scan with hidden folders');
  await app.sees('.blob');
});

test('a hidden folder is named as not measured, and can be, which is no growth', async ({
  app,
  page,
  folder,
}) => {
  folder.write('Vault/.media/a.mp4', 5e9);
  await app.open({ folder });
  await app.scan();
  await app.tap(/^Apps,/);
  await app.tap('Installed apps are not listed here');
  await app.sees('1 hidden folder', 'In Vault');
  await app.tap(/^Apps by size/);
  await app.sees("Android's list of apps by size opens");

  await page.goto(`${app.origin}/folder`);
  await app.tap(/^Vault, 0 B.*, 1 hidden folder not measured$/);
  await app.tap('Scan with hidden folders');
  await app.sees('.media', '1 file, 5 GB');
  await app.tap('Back');
  await app.tap('Back');
  await app.sees(/^No folder has grown/);
});

test('a scan that failed says so wherever the older figures show', async ({
  app,
  page,
  folder,
}) => {
  folder.write('Download/a.apk');
  await app.open({ folder });
  await app.scan();
  app.beforeDiskCall = async method => method === 'nextBatch' && Promise.reject({ code: 'IO' });
  await app.tap('Scan now');
  await expect.poll(async () => (await app.records('snapshot:'))[0].status).toBe('failed');
  for (const path of ['/', '/category/downloads', '/suggestion', '/not-scanned']) {
    await page.goto(app.origin + path);
    await app.sees('The last scan failed, so these figures are from an earlier one.');
  }
});
