import fs from 'node:fs';

import { expect, test } from './app';

function writeCopies(folder, content, ...names) {
  names.forEach((name, position) => {
    folder.write(name, content);
    folder.setModified(name, 1e12 + position * 60_000);
  });
}

test("one tap keeps the camera's copy in every group, and marks survive Scan again", async ({
  app,
  folder,
}) => {
  for (let i = 1; i <= 30; i++) {
    writeCopies(
      folder,
      String(i).padEnd(1000 * i),
      `DCIM/Camera/${i}.jpg`,
      `Pictures/To print/${i}.jpg`
    );
  }
  await app.open({ folder, path: '/duplicates' });
  await app.tap('Scan');
  await app.sees("Nothing to remove. The newest · The camera's copy", '0 copies, 0 B');
  await expect(app.control('Original and newest, frees 0 B', 'radio')).toBeChecked();
  await app.tap('Only the original, frees 465 kB', 'radio');
  await app.sees(/^Stays: in DCIM\/Camera\s+Goes: in Pictures\/To print$/);

  await app.tap('Leave all out');
  await expect(app.control('Remove selected')).toBeDisabled();
  await app.tap('Select all');
  await app.tap('Remove the spare copies of 30.jpg', 'checkbox');
  await app.tap(/^29\.jpg/);
  await app.mark('Pictures/To print/29.jpg', 'Keep').click();
  await app.control('Open').first().click();
  await app.tap('Back to the app');
  await app.tap('Back');
  await app.tap('Scan again');
  await app.sees('28 copies, 406 kB');
  await app.tap('Remove selected');
  await app.confirm({ Removed: '28' });
  expect(fs.readdirSync(folder.at('DCIM/Camera'))).toHaveLength(30);
  expect(fs.readdirSync(folder.at('Pictures/To print'))).toEqual(['29.jpg', '30.jpg']);
});

test('a folder is protected from its list, and Settings undoes that after a restart', async ({
  app,
  page,
  folder,
}) => {
  folder.write('Family/a.jpg', 2e6);
  await app.open({ folder });
  await app.scan();
  await app.tap(/^Media, 2 MB/);
  await app.tap('Select a.jpg', 'checkbox');
  await app.tap(/^a\.jpg/);
  await app.tap('Open folder');
  await app.tap('Protect this folder');
  await app.sees(/^This folder is protected/);
  await app.tap('Back');
  await app.sees('Protected');
  await expect(app.control(/^(Delete|Delete selected)$/)).toHaveCount(0);

  await page.goto(`${app.origin}/shredder`);
  await app.chooseToShred('Family/', 'a.jpg');
  await app.sees('It is in a folder that you protected');
  await page.goto(`${app.origin}/settings`);
  await app.tap('Stop protecting Family');
  await app.tap('Storage', 'tab');
  await app.tap(/^Media, 2 MB/);
  await expect(app.control('Select a.jpg', 'checkbox')).toBeVisible();
});

test('a list of protected folders that cannot be read holds Confirm back', async ({
  app,
  page,
  folder,
}) => {
  folder.mkdir('Empty');
  await app.open({ folder, path: '/empty-folders', records: { protectedFolders: 'damaged' } });
  await app.tap('Select all');
  await app.tap('Remove selected');
  await app.sees(/^Your list of protected folders could not be read/);
  await expect(app.control('Confirm')).toBeDisabled();
  await page.getByRole('dialog').getByRole('button', { name: 'Start a new list' }).click();
  await app.confirm({ Removed: '1' });
});

test('one line says why camera photos and their downloads free nothing', async ({
  app,
  folder,
}) => {
  for (let i = 1; i <= 40; i++)
    writeCopies(folder, String(i).padEnd(1000), `DCIM/Camera/${i}.jpg`, `Download/${i}.jpg`);
  await app.open({ folder, path: '/duplicates' });
  await app.tap('Scan');
  const note = app.text(
    'In 40 groups the spare copy is also the newest, so it stays. “Only the original” frees 40 kB from them.'
  );
  await expect(note).toBeInViewport({ ratio: 1 });
  await app.tap('Only the original, frees 40 kB', 'radio');
  await app.sees('40 copies, 40 kB');
  await expect(note).toHaveCount(0);
});
