import { expect, INTERNAL, test } from './app';

const pictures = page => page.locator('img[src^="data:image"]');

test('only what is cheap gets a thumbnail, and a grid of thousands holds few', async ({
  app,
  page,
}) => {
  await app.open();
  await app.scan();
  await app.tap(/^Media,/);
  await app.tap('Show as a grid');
  await expect(pictures(page).first()).toBeAttached();
  await page.mouse.move(200, 500);
  for (let turn = 0; turn < 30; turn++) {
    await page.mouse.wheel(0, 1500);
    await page.waitForTimeout(50);
    expect(await pictures(page).count()).toBeLessThan(100);
  }
  await app.tap('Back');

  await app.tap('SD card', 'radio');
  await app.scan();
  await app.tap(/^Media,/);
  await app.control('Search by name', 'textbox').fill('.CR3');
  await app.sees(/^520 files/);
  await expect(pictures(page)).toHaveCount(0);
});

test('an installer has no Open', async ({ app }) => {
  await app.open();
  await app.scan();
  await app.tap('Free up space');
  await app.tap(/^Installers/);
  await app.tap(/^racing-game/);
  await app.sees('Open folder');
  await expect(app.control('Open')).toHaveCount(0);
});

test("Cache opens Android's dialog, and says what that freed", async ({ app }) => {
  await app.open({ path: '/cache' });
  await app.tap('Clear other apps’ caches');
  await app.tap('Close');
  await app.sees('Nothing was cleared.');
  await app.tap('Clear other apps’ caches');
  await app.tap('Clear');
  await app.sees(/^Android cleared the caches\. Free space grew by [78]\d\d MB\.$/);
  await app.tap('Clear other apps’ caches');
  await app.tap('Clear');
  await app.sees('Android cleared the caches. Free space did not grow.');
});

test("on Android 10 the app clears other apps' caches itself", async ({ app, page }) => {
  await app.open({ path: '/cache?api=29' });
  await app.tap(/Android\/data\/com\.spotify\.music\/cache/, 'checkbox');
  await expect(app.control('Clear other apps’ caches')).toHaveCount(0);
  await app.tap('Clear selected');
  await app.confirm({ Removed: '160' });
  const left = await page.evaluate(
    root =>
      window.samplePhone.tree.find(`${root}/Android/data/com.example.racing/files`).children.size,
    INTERNAL
  );
  expect(left).toBe(8);
});

test('on Android 10 a card says that it is read only, and nothing can be ticked', async ({
  app,
  page,
}) => {
  async function offersNothing(row) {
    await app.sees(/^This Android version lets apps only read a card/, row);
    await expect(page.getByRole('checkbox')).toHaveCount(0);
    await expect(app.control(/^(Select all|Delete|(Remove|Clear) selected)/)).toHaveCount(0);
  }
  await app.open({ path: '/?api=29' });
  await page.evaluate(() => {
    for (const name of ['a.pdf', 'b.pdf', '.thumbnails/1.jpg'])
      window.samplePhone.tree.addFile(`/storage/3A7F-1C09/${name}`, { content: 'twin' });
  });
  await app.tap('SD card', 'radio');
  await app.scan();
  await offersNothing('Worth a look');
  await expect(app.text(/B worth a look$/)).toHaveCount(0);
  await app.tap('Look');
  await offersNothing(/suggestions come to/);
  await app.tap('Back');
  await app.tap(/^Media,/);
  await app.tap(/^Holiday/);
  await offersNothing('Open folder');
  for (const name of ['Show as a grid', /^Sort/, 'Newest']) await app.tap(name);
  await offersNothing(/^[A-Z][a-z]+ 20\d\d$/);
  await app.tap('Back');

  await app.tap('Duplicates');
  await app.tap('Scan');
  await offersNothing('2 copies, 4 B each');
  await app.tap(/2 copies/);
  await offersNothing('Identical copies');
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Empty folders');
  await offersNothing(/Old album$/);
  await app.tap('Back');
  await app.tap('Cache');
  await offersNothing(/\.thumbnails$/);
});

test('the shredder finds what was picked under Recent, Images and Downloads, but no cloud file', async ({
  app,
  page,
}) => {
  await app.open({ path: '/shredder' });
  await app.chooseToShred('Cloud drive', 'Résumé.pdf');
  await app.sees(/^Cannot write to this file/);
  await page.evaluate(
    root => window.samplePhone.tree.addFile(`${root}/DCIM/Camera/0.jpg`),
    INTERNAL
  );
  for (const [shelf, folder, name] of [
    ['Recent', 'Documents', 'Résumé.pdf'],
    ['Images', 'DCIM/Camera', '0.jpg'],
    ['Downloads', 'Download', 'Boarding pass.pdf'],
  ]) {
    await app.chooseToShred(shelf, name);
    await app.startShred('1 pass');
    await app.sees(/was overwritten and deleted/);
    const path = `${INTERNAL}/${folder}/${name}`;
    expect(await page.evaluate(at => window.samplePhone.tree.find(at), path)).toBeUndefined();
  }
});

test('a screen that breaks can be tried again, and Settings shares why', async ({ app, page }) => {
  await app.open();
  await app.scan();
  await app.breakLists();
  await app.tap(/^Media,/);
  await app.sees('Something went wrong');
  await app.mendLists();
  await app.tap('Try again');
  await app.sees(/^(Storage|Media)$/);

  await page.goto(`${app.origin}/settings`);
  const report =
    /^Storage Cleaner 1\.\d\.\d, Android .*API 35.*TypeError: Cannot read property\s+at /s;
  await app.scrollTo(app.text(report));
  await app.tap('Share');
  await expect(page.getByRole('dialog')).toContainText('TypeError');
  await expect(page.getByRole('dialog')).not.toContainText('Holiday');
  await app.tap('Back to the app');
  await app.tap('Clear');
  await app.sees('No unexpected errors.');
});
