import { lightPalette } from '@/theme/colors';

import { expect, INTERNAL, test } from './app';

const addSampleFile = (page, path, sizeBytes) =>
  page.evaluate(
    ([at, size]) => void window.samplePhone.tree.addFile(at, { sizeBytes: size }),
    [`${INTERNAL}/${path}`, sizeBytes]
  );

test('a scan goes on in another tab, and Cancel keeps what it has', async ({ app, folder }) => {
  folder.write('Photos/a.jpg', 3e6);
  await app.open({ folder });
  let batches = 0;
  const release = app.holdDisk(method => method === 'nextBatch' && ++batches === 2);
  await app.tap('Scan now');
  await app.tap('Settings', 'tab');
  await app.tap('Storage', 'tab');
  await app.sees('Scanning', /^\d files?, 1 folder$/);
  await app.tap('Cancel');
  release();
  await app.sees(/^This scan was cancelled/);
  expect(await app.records('snapshot:')).toMatchObject([{ status: 'cancelled', folderCount: 1 }]);
});

test('a second scan shows what changed, and where', async ({ app, page }) => {
  await app.open();
  await app.scan();
  await expect(app.text('What changed')).toHaveCount(0);
  await addSampleFile(page, 'Movies/Telegram/new.mp4', 700e6);
  await app.returnToForeground();
  await app.sees('+700 MB used since this scan');
  await app.scan();
  await expect(app.control(/^Media,.*\+700 MB since \d\d:\d\d/)).toBeVisible();
  await expect(app.control(/^Used space went from/, 'img')).toBeVisible();
  await expect(app.control(/^[^,]+, \+\d/)).toHaveCount(1);
  await app.tap('Telegram, +700 MB, Movies');
  await app.sees('new.mp4');
});

test('the breakdown is one tap away, and a part of it filters the list', async ({ app }) => {
  await app.open();
  await app.scan();
  await app.tap(/^Media,/);
  await app.tap('Show the breakdown');
  await app.sees('Where it came from', 'How old it is');
  await app.tap(/^Show only Audio/);
  await expect(app.control(/^Select /, 'checkbox').first()).toHaveAccessibleName(
    /^Select Voice \d+\.m4a/
  );
});

test('with nothing to suggest and one volume, there is no figure and no choice', async ({
  app,
  folder,
}) => {
  folder.write('a.txt');
  await app.open({ folder });
  await app.scan();
  await app.sees('Documents');
  await expect(app.text(/worth a look/)).toHaveCount(0);
  await expect(app.control('Volume', 'radiogroup')).toHaveCount(0);
});

test('Other says what was left out, and one tap scans it', async ({ app, folder }) => {
  folder.write('.hidden/a.zip', 1e6);
  folder.write('deep/b.zip', 2e6);
  await app.open({ folder, records: { settings: { scanDepth: 1 } } });
  await app.scan();
  await app.tap(/^Other,/);
  await app.tap(/^Not scanned,/);
  await app.sees('1 hidden folder', '1 folder past depth 1');
  await app.tap('Scan at full depth');
  await expect(app.text('1 folder past depth 1')).toHaveCount(0);
  await app.tap('Scan with hidden folders');
  await app.tap('Back');
  await app.sees('2 files, 3 MB');
  await app.tap(/^Not scanned,/);
  await app.tap("Android's storage settings");
  await app.sees("Android's storage settings open");
});

test('an SD card has its own figures, and pulling it in mid-scan says so until it is back', async ({
  app,
  page,
}) => {
  await app.open();
  await app.scan();
  await app.tap('SD card', 'radio');
  await app.seesFigures({ Total: '63.8 GB' });
  await app.sees('Run a scan to see storage');
  await app.scan();
  await app.tap('About these figures');
  await app.sees(/^Scanned 851 files/);
  await page.evaluate(() => {
    const { tree, volumes } = window.samplePhone;
    const find = tree.find.bind(tree);
    // The walk looks its root up first.
    tree.find = path => (path === volumes[1]?.root && (window.card ??= volumes.pop()), find(path));
  });
  await app.tap('Scan now');
  await app.sees('SD card was removed.', /^Scanned 18,\d+ files/);
  await app.seesFigures({ Total: '118 GB' });

  await page.evaluate(() => window.samplePhone.volumes.push(window.card));
  await app.returnToForeground();
  await app.tap('SD card', 'radio');
  await app.seesFigures({ Total: '63.8 GB' });
  await expect(app.text(/was removed/)).toHaveCount(0);
});

test('settings survive a restart and apply to the next run', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  for (const choice of ['Limited', 'Full', '7 passes', 'Dark']) await app.tap(choice, 'radio');
  await app.tap('Less deep');
  await app.tap(/^Show hidden files/, 'switch');
  await page.reload();
  await app.sees('4 levels', 'Granted');
  await expect(app.text('Scan depth')).toHaveCSS('color', 'rgb(243, 244, 240)');
  await app.tap('Storage', 'tab');
  await app.scan();
  expect(await app.records('snapshot:')).toMatchObject([{ depthUsed: 4, showHidden: true }]);
  await app.tap('Shredder');
  await app.chooseToShred('Documents/', 'Passport scan.pdf');
  await expect(app.control('7 passes', 'radio')).toBeChecked();
  await expect(app.control('Shred file')).toBeDisabled();
});

for (const [width, height, fontScale] of [
  [390, 844, 2],
  [320, 640, 2],
  [760, 360, 2],
  [760, 360, 1],
  [320, 640, 1],
  [390, 844, 1.3],
]) {
  test(`Scan now shows its progress and Cancel at ${width} by ${height}, text at ${fontScale}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await page.clock.install();
    await app.open({ path: `/?fontScale=${fontScale}` });
    await app.sees('Not scanned yet');
    // The sample phone lists folders on a timer, so this holds the scan.
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.tap('Scan now');
    for (const part of [
      app.text('Scanning'),
      app.text(/ files, .* folders?$/),
      app.control('Cancel'),
    ])
      await expect(part).toBeInViewport({ ratio: 1 });
  });
}

test('the whole screen follows a change of the phone’s theme while it opens', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open();
  await app.scan();
  await app.control('Free up space').click();
  await page.emulateMedia({ colorScheme: 'light' });
  const [red, green, blue] = Buffer.from(lightPalette.text.slice(1), 'hex');
  for (const words of ['Worth a look', 'Old chat media'])
    await expect(app.text(words)).toHaveCSS('color', `rgb(${red}, ${green}, ${blue})`);
});
