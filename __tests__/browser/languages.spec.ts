import ar from '@/locales/ar.json';
import de from '@/locales/de.json';
import hi from '@/locales/hi.json';

import { filesIn } from '../support/tempFolder';
import { expect, test } from './app';

async function drag(page, locator, byX, byY = 0) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2 - byX / 2, y + height / 2 - byY / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + byX / 2, y + height / 2 + byY / 2, { steps: 10 });
  await page.mouse.up();
}

test.describe(() => {
  test.use({ locale: 'de-DE' });

  test("the app follows the phone's language, until Settings chooses another", async ({
    app,
    page,
    folder,
  }) => {
    folder.write('a.mp4', 2.5e9);
    await app.open({ folder });
    await app.tap(de.dashboard.scanNow);
    await app.sees('2,5 GB');
    await app.tap(de.shell.tabs.settings, 'tab');
    await app.tap(new RegExp(`^${de.settings.language}`));
    await app.tap('हिन्दी', 'radio');
    await app.sees(hi.settings.language);
    await page.reload();
    await app.tap(new RegExp(`^${hi.settings.language}`));
    await app.tap(hi.settings.phoneLanguage, 'radio');
    await app.sees(de.settings.language);
  });
});

test.describe(() => {
  test.use({ locale: 'ar-EG' });

  test('in Arabic the way back is on the right, and swipes run the other way', async ({
    app,
    page,
    folder,
  }) => {
    ['1 (a).jpg', '2 (b).jpg'].forEach((name, i) => folder.write(`Trip/${name}`, 9 - i));
    await app.open({ folder });
    await app.tap(ar.dashboard.scanNow);
    await app.sees(ar.dashboard.freeUp);
    await app.text(ar.category.names.media).last().click();
    expect((await app.control(ar.common.back).boundingBox()).x).toBeGreaterThan(300);
    await app.tap(ar.files.view.replace('{{name}}', '\u20681 (a).jpg\u2069'));
    const pager = page.getByTestId('pager');
    await drag(page, pager, 200);
    await expect(app.control(ar.viewer.title, 'dialog').getByRole('heading')).toHaveText(
      '2 (b).jpg'
    );
    await drag(page, pager, 0, -300);
    await app.tap(ar.viewer.review);
    await app.tap(ar.review.confirm);
    await app.tap(ar.review.result.done);
    expect(filesIn(folder)).toEqual([expect.stringMatching(/trashed-\d+-2/), 'Trip/1 (a).jpg']);

    await app.tap(ar.common.back);
    await app.tap(ar.shell.tabs.history, 'tab');
    await drag(page, app.control(new RegExp(ar.category.names.media), 'group'), 260);
    await app.sees(ar.history.views.cleanups.emptyTitle);
  });
});
