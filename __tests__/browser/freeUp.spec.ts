import { expect, INTERNAL, test } from './app';

const DAY = 86_400_000;

/** Counts every tap that reaches the page. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.countTap ??= () => window.tapCount++;
    addEventListener('pointerdown', window.countTap, true);
  });
  return () => page.evaluate(() => window.tapCount);
}

const bytesOn = page =>
  page.evaluate(
    root => window.samplePhone.tree.bytesUnder(window.samplePhone.tree.find(root)),
    INTERNAL
  );
const add = (page, path, sizeBytes) =>
  page.evaluate(
    ([at, size]) => void window.samplePhone.tree.addFile(at, { sizeBytes: size }),
    [`${INTERNAL}/${path}`, sizeBytes]
  );

test('10 GB are reviewed and freed in eight taps, and a week later that is repeated in four', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(app.control('Scan now')).toBeVisible();
  const atFirst = await bytesOn(page);
  let taps = await countTaps(page);
  await app.scan();
  await app.tap('Free up space');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  const lists = ['Older chat backups', 'Old downloads', 'Old screenshots', 'Old chat media'];
  for (const name of lists) await app.tap(`Select ${name}`, 'checkbox');
  await app.tap('Delete selected');
  for (const name of lists) await expect(app.control('Review', 'dialog')).toContainText(name);
  await app.tap('Confirm');
  await app.sees('All removed');
  expect(await taps()).toBe(8);
  expect(atFirst - (await bytesOn(page))).toBeGreaterThan(10e9);
  await app.tap('Done');
  await app.tap('Back');

  await page.clock.setSystemTime(Date.now() + 7 * DAY + 60_000);
  await add(page, 'Movies/New/film.mkv', 3e9);
  await app.returnToForeground();
  await app.sees('+3 GB', /^A cleanup freed 1\d[.\d]* GB$/);
  const aWeekLater = await bytesOn(page);
  taps = await countTaps(page);
  for (const name of ['Free up space', 'Tick the same as last time', 'Delete selected', 'Confirm'])
    await app.tap(name);
  await app.sees('All removed');
  expect(await taps()).toBe(4);
  expect(aWeekLater - (await bytesOn(page))).toBeGreaterThan(10e6);
});

test('a filtered list is saved, cleared in four taps after a restart, renamed and removed', async ({
  app,
  page,
}) => {
  await app.open();
  await app.scan();
  for (const name of [
    /^Media,/,
    /^Videos,/,
    /^WhatsApp,/,
    'Age or date',
    /^Older than 3 months/,
    'Save this list',
  ])
    await app.tap(name);
  const field = app.control('Name', 'textbox');
  const name = 'WhatsApp videos, Older than 3 months';
  await expect(field).toHaveValue(name);
  await app.tap('Save');
  await app.sees(/^Saved/);

  await page.goto(app.origin);
  const taps = await countTaps(page);
  await app.tap('Free up space');
  await app.tap(`Select ${name}`, 'checkbox');
  await app.tap('Delete selected');
  await app.tap('Confirm');
  await app.sees('All removed');
  expect(await taps()).toBe(4);
  await app.tap('Done');

  await app.tap(`${name}, 0 B, 0 files`);
  await app.sees('Nothing matches today');
  await app.tap('Rename or remove this list');
  await field.fill(' ');
  await app.tap('Save');
  await app.sees('Give the list a name.');
  await field.fill('Clips');
  await field.press('Enter');
  await expect(app.control('Clips', 'heading')).toBeVisible();
  await app.tap('Rename or remove this list');
  await app.tap('Remove this list');
  await app.sees('Worth a look');
  expect(await app.records('savedList:')).toEqual([]);
});
