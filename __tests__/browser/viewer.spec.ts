import fs from 'node:fs';

import dayjs from 'dayjs';

import { filesIn } from '../support/tempFolder';
import { expect, test } from './app';

test.use({ hasTouch: true });

const viewerOf = app => app.control('Viewer', 'dialog');
const shows = (app, name) => expect(viewerOf(app).getByRole('heading')).toHaveText(name);

/** Moves one finger, or two, between points that count from the middle of the picture. */
async function touch(page, ...fingers) {
  const box = await page.getByTestId('pager').boundingBox();
  const client = await page.context().newCDPSession(page);
  const pointsAt = share =>
    fingers.map(([[x0, y0], [x1, y1]], id) => ({
      id,
      x: box.x + box.width / 2 + x0 + (x1 - x0) * share,
      y: box.y + box.height / 2 + y0 + (y1 - y0) * share,
    }));
  for (let step = 0; step <= 8; step++) {
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await client.send('Input.dispatchTouchEvent', { type, touchPoints: pointsAt(step / 8) });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await client.detach();
}
const swipe = (page, x, y) =>
  touch(page, [
    [-x / 2, -y / 2],
    [x / 2, y / 2],
  ]);

/** Real JPEGs, named newest first. */
async function writePhotos(page, folder, count) {
  const pictures = await page.evaluate(length => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
    const pen = canvas.getContext('2d');
    return Array.from({ length }, (_, i) => {
      pen.fillStyle = `hsl(${i * 7} 60% 60%)`;
      pen.fillRect(0, 0, 1600, 1200);
      return canvas.toDataURL('image/jpeg').split(',')[1];
    });
  }, count);
  return pictures.map((base64, i) => {
    const name = `IMG_${dayjs('2021-08-31').subtract(i, 'day').format('YYYYMMDD')}_120000.jpg`;
    folder.write(`DCIM/Camera/${name}`, Buffer.from(base64, 'base64'));
    return name;
  });
}

test('50 real pictures are gone through across a restart, and exactly the marked ones are trashed', async ({
  app,
  page,
  folder,
}) => {
  const names = await writePhotos(page, folder, 50);
  const isUnwanted = i => i % 3 === 0;
  async function goThrough(from, to) {
    for (let i = from; i < to; i++) {
      await shows(app, names[i]);
      await expect(viewerOf(app).getByRole('img', { name: names[i] })).toHaveJSProperty(
        'naturalWidth',
        1600
      );
      expect(await viewerOf(app).locator('img').count()).toBeLessThanOrEqual(3);
      if (i % 5 === 0) await app.tap(isUnwanted(i) ? 'Mark' : 'Keep');
      else await (isUnwanted(i) ? swipe(page, 0, -200) : swipe(page, -200, 0));
    }
  }

  await app.open({ folder });
  await app.scan();
  await app.tap(/^Media,/);
  for (const name of [/^Sort/, 'Newest', 'Show as a grid']) await app.tap(name);
  await app.sees('August 2021');
  await app.tap(`View ${names[0]}`);
  await goThrough(0, 24);
  const beforeLastMark = await app.records('marks:');
  await goThrough(24, 25);
  await expect.poll(() => app.records('marks:')).not.toEqual(beforeLastMark);

  await page.goto(app.origin);
  await app.tap(/^Media,/);
  await app.sees('The files that you marked last time are still ticked.', /^9 files, /);
  await expect(app.control(`View ${names[25]}`)).toBeInViewport();
  await app.tap(`View ${names[25]}`);
  await swipe(page, 0, -200);
  await app.sees(/^10 marked/);
  await app.tap('Step back');
  await app.sees(/^9 marked/);
  await goThrough(25, 50);
  await app.sees('That was the last one.', /^17 marked/);
  expect(filesIn(folder).join()).not.toContain('.trashed');

  await app.tap('Review');
  await app.tap('Confirm');
  await expect(app.control('Undo')).toBeVisible();
  expect(
    filesIn(folder)
      .map(path => path.replace(/\.trashed-\d+-/, 'trash:'))
      .sort()
  ).toEqual(names.map((name, i) => `DCIM/Camera/${isUnwanted(i) ? 'trash:' : ''}${name}`).sort());
});

test("last summer's photos are on screen in six taps, and closing the viewer returns to its file", async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(new Date('2027-01-06T12:00'));
  await page.setViewportSize({ width: 412, height: 915 });
  await app.open();
  await app.scan();
  for (const name of [/^Media,/, /^Photos,/, /^Camera,/, 'Age or date', 'June 2026', 'August 2026'])
    await app.tap(name);
  await app.sees('Jun 2026 – Aug 2026', /^4\d\d files, /);
  const tile = app.control(/^View IMG_202608/).first();
  await expect(tile).toBeInViewport();
  await tile.tap();
  await app.tap('Mark');
  for (let i = 0; i < 120; i++) await app.control('Keep').dispatchEvent('click');
  await app.sees(/^122 of 4\d\d$/);
  const name = await viewerOf(app).getByRole('heading').textContent();
  await app.tap('Close the viewer');
  await expect(app.control(`View ${name}`)).toBeInViewport();

  await app.tap('Back');
  await app.tap(/^Media,/);
  await expect(app.control(`View ${name}`)).toBeInViewport();
  await app.tap('Remove the filter Camera');
  await app.tap('Undo');
  await app.sees(/^1 file, /);
  await expect(app.control('Select all of August 2026', 'checkbox')).toHaveAttribute(
    'aria-checked',
    'mixed'
  );
});

test('a pinch and a double tap zoom, and a drag then moves the picture and marks nothing', async ({
  app,
  page,
  folder,
}) => {
  const names = await writePhotos(page, folder, 1);
  await app.open({ folder });
  await app.scan();
  await app.tap(/^Media,/);
  await app.tap(`View ${names[0]}`);
  const width = async () => Math.round((await viewerOf(app).locator('img').boundingBox()).width);
  await expect.poll(width).toBe(390);
  await touch(
    page,
    [
      [-40, 0],
      [-150, 0],
    ],
    [
      [40, 0],
      [150, 0],
    ]
  );
  await expect.poll(width).toBeGreaterThan(600);
  await swipe(page, 0, -200);
  await page.getByTestId('pager').dblclick();
  await expect.poll(width).toBe(4 * 390);
  await swipe(page, 0, -200);
  await page.getByTestId('pager').dblclick();
  await expect.poll(width).toBe(390);
  await expect(app.control('Review')).toBeDisabled();
  await swipe(page, 0, -200);
  await app.sees('Marked');
});

test('a damaged, a missing and an unshowable file each say so', async ({ app, folder }) => {
  ['a.jpg', 'b.mp4', 'c.jpg', 'd #1.pdf'].forEach((name, i) =>
    folder.write(name, 'x'.repeat(9 - i))
  );
  await app.open({ folder });
  await app.scan();
  fs.rmSync(folder.at('c.jpg'));
  await app.tap('Search all files');
  await app.tap('View a.jpg');
  for (const words of [
    /may be damaged/,
    /may be damaged/,
    /no longer here/,
    /cannot be shown here/,
  ]) {
    await expect(
      viewerOf(app).getByTestId('pager').locator('> :not([aria-hidden=true])')
    ).toContainText(words);
    await app.tap('Keep');
  }
  await app.tap('Open');
  await app.sees('A viewer opens d #1.pdf');
});

test('a video plays, and its scrubber does not turn the page', async ({ app, page }) => {
  await app.open();
  await app.scan();
  await app.tap(/^Media,/);
  await app.tap('View VID_wedding_speech.mp4');
  const video = page.locator('video');
  const seconds = () => video.evaluate(({ currentTime }) => currentTime);
  await expect(video).toHaveJSProperty('readyState', 4);
  const { x, y, width, height } = await video.boundingBox();
  await page.mouse.click(x + 24, y + height - 48);
  await expect.poll(seconds).toBeGreaterThan(0.3);
  await page.mouse.click(x + 24, y + height - 48);
  await page.mouse.move(x + 60, y + height - 22);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8, y + height - 22, { steps: 5 });
  await page.mouse.up();
  await expect.poll(seconds).toBeGreaterThan(5);
  await shows(app, 'VID_wedding_speech.mp4');
});

test('what is kept in the viewer over Review is unticked there and in its list', async ({
  app,
}) => {
  await app.open();
  await app.scan();
  await app.tap(/^Media,/);
  for (const name of [/^Select Concert/, /^Select VID_wedding/]) await app.tap(name, 'checkbox');
  await app.tap('Delete selected');
  await app
    .control('Review', 'dialog')
    .getByRole('button', { name: /^View Concert/ })
    .click();
  await app.tap('Keep');
  await app.tap('Review');
  await app.seesFigures({ Item: '1', Size: '2.3 GB' });
  await app.tap('Cancel');
  await expect(app.control(/^Select Concert/, 'checkbox')).not.toBeChecked();
});

test('the viewer over duplicates cannot mark the last copy', async ({ app, folder }) => {
  for (const name of ['a.jpg', 'b.jpg']) folder.write(`Download/${name}`, 'same');
  await app.open({ folder });
  await app.tap('Duplicates');
  await app.tap('Scan');
  await app.tap(/^[ab]\.jpg, /);
  await app
    .control(/^View /)
    .first()
    .click();
  await expect(viewerOf(app)).toContainText(/one copy/i);
  await expect(app.control('Mark')).toBeDisabled();
  await app.tap('Keep');
  await app.sees('Marked', /^1 marked/);
});
