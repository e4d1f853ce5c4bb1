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
  await app.tap('Look at the suggestions');
  await app.tap(/^Installers/);
  await app.tap(/^racing-game/);
  await app.sees('Open folder');
  await expect(app.control('Open')).toHaveCount(0);
});
