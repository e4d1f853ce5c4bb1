import { expect, INTERNAL, test } from './app';

test('each tool has its empty state', async ({ app, folder }) => {
  await app.open({ folder });
  for (const [tool, message] of [
    ['Heatmap', 'Nothing to draw'],
    ['Empty folders', 'No empty folders'],
    ['Cache', 'No reachable cache'],
  ]) {
    await app.tap(tool);
    await app.sees(message);
    await app.tap('Back');
  }
  await app.tap('Duplicates');
  await app.tap('Scan');
  await app.sees('No duplicates');
});

for (const route of ['heatmap', 'empty-folders', 'cache']) {
  test(`${route} can be cancelled, and started again`, async ({ app, folder }) => {
    await app.open({ folder });
    const release = app.holdDisk(method => method === 'nextBatch');
    await app.page.goto(`${app.origin}/${route}`);
    await app.tap('Cancel');
    release();
    await app.tap('Scan again');
    await expect(app.text(/^This scan was cancelled/)).toHaveCount(0);
    await app.sees(/^(Nothing to draw|No empty folders|No reachable cache)$/);
  });
}

test('a tool’s own Scan button looks at storage afresh', async ({ app, folder }) => {
  await app.open({ folder, path: '/empty-folders' });
  await app.sees('No empty folders');
  folder.mkdir('New');
  await app.tap('Scan again');
  await expect(app.control('New', 'checkbox')).not.toBeChecked();
});

test('the heatmap tells of a held tile, goes back up, and opens its list', async ({
  app,
  folder,
}) => {
  folder.write('Big/Inner/a.mp4', 30e6);
  folder.write('Big/b.mp4', 20e6);
  await app.open({ folder, path: '/heatmap' });
  await app.tap('Big, 50 MB');
  await app.control('Inner, 30 MB').click({ delay: 1200 });
  await app.sees('Big/Inner', '30 MB, 1 item');
  await app.tap('Open in list');
  await app.sees('1 file, 30 MB', 'a.mp4');
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.control('Big, 50 MB')).toBeVisible();
  await app.tap('Open in list');
  await app.sees('2 files, 50 MB');
});

test('a folder of 50,000 entries draws only the rows in view', async ({ app, page }) => {
  await app.open();
  await app.sees('Run a scan to see storage');
  await page.evaluate(root => {
    for (let i = 1; i <= 50_000; i++)
      window.samplePhone.tree.addFile(`${root}/Flat/${i}.bin`, { sizeBytes: i * 10 });
  }, INTERNAL);
  await app.tap('Heatmap');
  await app.tap(/^Flat, /);
  await app.tap(/^50,000 other items/);
  await app.sees('50000.bin');
  await app.scrollTo(app.text('49950.bin'));
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test.describe(() => {
  test.use({ viewport: { width: 360, height: 740 } });

  test('the map stays still when a tile is held, and a tile with room has a label', async ({
    app,
    page,
  }) => {
    await app.open({ path: '/heatmap' });
    await app.sees('Tap a folder to look inside.');
    const tiles = () =>
      page
        .getByTestId('treemap')
        .getByRole('button')
        .evaluateAll(all =>
          all.map(tile => ({ ...tile.getBoundingClientRect().toJSON(), text: tile.textContent }))
        );
    await expect(app.control(/^DCIM, /)).toBeVisible();
    const before = await tiles();
    await app.control(/^Android, /).click({ delay: 1200 });
    await app.sees(/^[\d.]+ GB, [\d,]+ items$/);
    expect(await tiles()).toEqual(before);
    expect(
      before.filter(
        ({ width, height, text }) =>
          Math.min(width, height) > 22 && Math.max(width, height) > 42 && !text
      )
    ).toEqual([]);
  });
});

test('a held tile keeps its details when the scan behind it ends', async ({ app, folder }) => {
  folder.write('Big/a.mp4', 30e6);
  await app.open({ folder });
  await app.scan();
  folder.write('Big/b.mp4', 20e6);
  const release = app.holdDisk(method => method === 'nextBatch');
  await app.tap('Heatmap');
  await app.control('Big, 30 MB').click({ delay: 1200 });
  await app.sees('30 MB, 1 item');
  release();
  await app.sees('50 MB, 2 items');
});

test('Duplicates gives its result’s volume and age after a later scan', async ({
  app,
  page,
  folder,
}) => {
  for (const name of ['Download/a.pdf', 'Download/b.pdf']) folder.write(name, 'twin');
  await page.clock.install();
  await app.open({ folder });
  await app.tap('Duplicates');
  await app.tap('Scan');
  await app.sees('Searched Internal storage just now.');
  await app.tap('Back');
  await page.clock.fastForward('02:00:00');
  await app.scan();
  await app.tap('Duplicates');
  await app.sees('Searched Internal storage 2 hours ago. Scan again to include what is new.');
  await app.tap('Scan again');
  await app.sees('Searched Internal storage just now.');
});
