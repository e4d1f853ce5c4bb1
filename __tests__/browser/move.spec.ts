import { randomBytes } from 'node:crypto';

import { contentsOf, filesIn } from '../support/tempFolder';
import { expect, INTERNAL, test } from './app';

async function reviewMoveOfAll(app, list) {
  await app.scan();
  for (const name of [list, /^Select all/, 'Move']) await app.tap(name);
}

test('real files move to the card, and come back unchanged from History after a restart', async ({
  app,
  page,
  folder,
  card,
}) => {
  const places = ['DCIM/Camera', 'Pictures/Été 🐊 #1', 'Android/media/com.whatsapp/WhatsApp/Media'];
  for (let i = 0; i < 120; i++) {
    const path = `${places[i % 3]}/${i}.mp4`;
    folder.write(path, randomBytes(i === 0 ? 9e6 : 100 * i));
    folder.setModified(path, 1.5e12 + i * 86_400_250);
  }
  const before = contentsOf(folder);
  await app.open({ folder, card });
  await reviewMoveOfAll(app, /^Media,/);
  await app.sees('WhatsApp will no longer find its files.');
  await app.confirm({ Moved: '120' });
  const moved = before.map(file => ({
    ...file,
    path: file.path.replace('Android/media/com.whatsapp/', ''),
  }));
  expect([filesIn(folder), new Set(contentsOf(card))]).toEqual([[], new Set(moved)]);
  await expect.poll(async () => (await app.records('cleanup:'))[0].receipt?.isWhole).toBe(true);

  await page.goto(`${app.origin}/history`);
  await app.tap(/^Show the files of Media/);
  await app.tap('Move 120 files back');
  await app.seesFigures({ Moved: '120' });
  expect([contentsOf(folder), filesIn(card)]).toEqual([before, []]);
  await app.tap('Done');
  await app.sees('None of these is where the move put it any more.');
});

test('a stopped move is finished by the next, and the result moves its files back', async ({
  app,
  folder,
  card,
}) => {
  ['a.pdf', 'b.pdf'].forEach(name => folder.write(name, randomBytes(1000)));
  await app.open({ folder, card });
  await reviewMoveOfAll(app, /^Documents,/);
  const release = app.holdDisk(
    (method, args) => method === 'copyRange' && args[1].endsWith('b.pdf')
  );
  await app.tap('Confirm');
  await expect.poll(() => filesIn(folder)).toEqual(['b.pdf']);
  await app.tap('Stop');
  release();
  await app.sees('You stopped it, so 1 item stayed.');
  for (const name of ['Done', 'Move']) await app.tap(name);
  await app.confirm({ Moved: '1' });
  expect(filesIn(card)).toEqual(['a.pdf', 'b.pdf']);
  await app.tap('Move back');
  await expect.poll(() => [filesIn(folder), filesIn(card)]).toEqual([['b.pdf'], ['a.pdf']]);
});

test('what cannot fit is refused on the sheet, and a pulled card too', async ({ app, page }) => {
  await app.open();
  await reviewMoveOfAll(app, /^Media,/);
  await app.sees(/^SD card is [\d.]+ GB short/);
  await expect(app.control('Confirm')).toBeDisabled();
  await page.evaluate(() => window.samplePhone.volumes.pop());
  await app.returnToForeground();
  await expect(app.control('Review', 'dialog').getByText('SD card was removed')).toBeVisible();
  await expect(app.control('Confirm')).toBeDisabled();
  await app.tap('Cancel');
  await expect(app.control('Move')).toHaveCount(0);
});

test("Worth a look offers the camera's old videos, and FAT32 says why one stays", async ({
  app,
  page,
}) => {
  await app.open({ path: '/?fat32' });
  await app.sees('Scan now');
  await page.evaluate(
    root =>
      window.samplePhone.tree.addFile(`${root}/DCIM/Camera/Long.mp4`, {
        sizeBytes: 4.4e9,
        modifiedAt: 1e12,
      }),
    INTERNAL
  );
  await app.scan();
  for (const name of ['Free up space', /^Old camera videos/, /^Select all/, 'Move', 'Confirm'])
    await app.tap(name);
  await expect(app.text('Some were not moved')).toBeVisible({ timeout: 120_000 });
  await app.sees('Long.mp4', /FAT32 stops at 4 GB$/);
});

test("a card's files move to the phone", async ({ app }) => {
  await app.open();
  await app.tap(/^SD card/, 'radio');
  await app.scan();
  await app.tap(/^Media,/);
  await app.tap(/^Select Holiday/, 'checkbox');
  await app.tap('Move');
  await expect(app.control(/^Move to Internal storage/, 'radio')).toBeChecked();
  await app.confirm({ Moved: '1', Size: '5 GB' });
});
