import fs from 'node:fs';

import { expect, test } from './app';

const protecting = (...paths) => ({
  protectedFolders: paths.map(path => ({ volumeId: 'primary', path })),
});
const storedPaths = async app =>
  (await app.records('protectedFolders'))[0].map(({ path }) => path).sort();
const storedDetails = async app => (await app.records('protectionDetails'))[0] ?? [];

for (const [width, query] of [
  [390, ''],
  [320, '?fontScale=2'],
]) {
  test(`a double tap on an X ends one protection, and Undo brings it back, at ${width} dp`, async ({
    app,
    page,
    folder,
  }) => {
    const names = ['Family', 'Papers', 'Trips'];
    for (const name of names) folder.write(`${name}/${name}.jpg`);
    await page.setViewportSize({ width, height: 700 });
    await app.open({ folder, path: `/settings${query}`, records: protecting(...names) });
    await app.control('Stop protecting Family').dblclick({ delay: 80 });
    await app.sees('No longer protected');
    expect(await storedPaths(app)).toEqual(['Papers', 'Trips']);

    await app.tap('Undo, protect Family again');
    await expect.poll(() => storedPaths(app)).toEqual(names);
    await app.tap('Stop protecting Trips');
    await app.tap('History', 'tab');
    await app.tap('Settings', 'tab');
    await app.sees('Family');
    await expect(app.text('Trips')).toHaveCount(0);
  });
}

test('a folder that was renamed while the app was closed is still protected', async ({
  app,
  page,
  folder,
}) => {
  folder.write('Download/Tax/a.jpg', 2e6);
  await app.open({ folder, records: protecting('Download/Tax') });
  await expect.poll(() => storedDetails(app)).toHaveLength(1);
  fs.renameSync(folder.at('Download/Tax'), folder.at('Download/Tax 2024'));
  await page.reload();
  await app.scan();
  await app.tap(/^Downloads, 2 MB/);
  await app.sees('Protected');
  await expect(app.control('Select a.jpg', 'checkbox')).toHaveCount(0);
  await page.goto(`${app.origin}/settings`);
  await app.sees('Download/Tax 2024');
  await expect(app.control(/^Stop protecting/)).toHaveCount(1);
});

test('lost folders are named on the dashboard, in Review and in Settings until each is answered', async ({
  app,
  page,
  folder,
}) => {
  const THREE_LOST = /^3 protected folders cannot be found/;
  folder.mkdir('Empty');
  await app.open({ folder, records: protecting('Family', 'Papers', 'Trips') });
  await app.sees(THREE_LOST);
  await page.goto(`${app.origin}/empty-folders`);
  await app.tap('Select all');
  await app.tap('Remove selected');
  await expect(page.getByRole('dialog').getByText(THREE_LOST)).toBeVisible();

  await page.goto(`${app.origin}/settings`);
  await app.control('End protection').dblclick({ delay: 80 });
  await app.sees('No longer protected');
  await app.tap('Keep protection');
  await expect
    .poll(async () => (await storedDetails(app)).map(({ path, lost }) => `${path}: ${lost}`))
    .toEqual(['Papers: accepted', 'Trips: unanswered']);

  await page.goto(app.origin);
  await app.sees(/^The protected folder .*Trips.* cannot be found/);
  folder.write('Trips/a.jpg');
  await app.returnToForeground();
  await expect(app.text(/cannot be found/)).toHaveCount(0);
});

test('protecting a folder in mid-shred says that the file still goes', async ({ app, folder }) => {
  folder.write('Work/a.pdf', 3e6);
  folder.write('Work/b.pdf', 2e6);
  await app.open({ folder });
  await app.scan();
  const release = app.holdDisk(method => method === 'writeAt');
  await app.tap('Shredder');
  await app.chooseToShred('Work/', 'a.pdf');
  await app.startShred('1 pass');
  await app.sees('Pass 1/1');
  for (const name of ['Back', /^Documents,/, /^b\.pdf/, 'Open folder', 'Protect this folder'])
    await app.tap(name);
  const [warning, promise] = [/^The shred of a\.pdf began before/, /nothing here can be removed/];
  await app.sees(warning);
  await expect(app.text(promise)).toHaveCount(0);
  release();
  await app.sees('The shred is done.', promise);
  await expect(app.text(warning)).toHaveCount(0);
});
