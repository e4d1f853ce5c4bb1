import fs from 'node:fs';

import { expect, INTERNAL, test } from './app';

const DAY = 86_400_000;
const CHAT = 'Android/media/com.whatsapp/WhatsApp/Media';
const fileTicks = app => app.control(/^Select .*\.\w+$/, 'checkbox');
const filesIn = folder =>
  fs
    .readdirSync(folder.root, { recursive: true })
    .filter(name => /\.\w{3}$/.test(name))
    .sort();

function write(folder, name, sizeBytes, time) {
  folder.write(name, sizeBytes);
  folder.setModified(name, time);
}

async function openCategory(app, folder, name) {
  await app.open({ folder });
  await app.scan();
  await app.tap(new RegExp(`^${name},`));
}

test('old WhatsApp videos are seven taps from the Review sheet, and exactly those go', async ({
  app,
  folder,
}) => {
  for (let i = 0; i < 1200; i++) {
    const name = `${i % 5 === 0 ? 'DCIM/Camera' : CHAT}/${i}.${i % 3 === 0 ? 'jpg' : 'mp4'}`;
    write(folder, name, 1000 + i, Date.now() - (i % 2 ? 400 : 300) * DAY);
  }
  const isMeant = name => name.startsWith(CHAT) && name.endsWith('mp4') && /[13579]\./.test(name);
  const before = filesIn(folder);
  expect(before.filter(isMeant)).toHaveLength(320);

  await openCategory(app, folder, 'Media');
  for (const name of [
    /^Videos, /,
    /^WhatsApp, /,
    'Age or date',
    /^Older than a year, /,
    'Select all 320',
  ])
    await app.tap(name);
  await app.tap('Select 1199.mp4', 'checkbox');
  await app.sees(/^319 files, /);
  await app.tap('Delete selected');
  await app.confirm({ Removed: '319' });
  expect(filesIn(folder)).toEqual(
    before.filter(name => !isMeant(name) || name.endsWith('/1199.mp4'))
  );
  await app.tap('Done');
  await app.sees('1 file, 2.2 kB');
  await expect(app.control('Delete selected')).toHaveCount(0);
});

test('a category opens on its 100 largest and goes on to the rest', async ({ app, folder }) => {
  for (let i = 1; i <= 230; i++) folder.write(`${i}.pdf`, i);
  await openCategory(app, folder, 'Documents');
  await expect(fileTicks(app).first()).toHaveAccessibleName('Select 230.pdf');
  await app.scrollTo(app.text('1.pdf'));
});

test.describe(() => {
  test.use({ viewport: { width: 360, height: 740 } });

  test('files are on the first screen, and active filters stay in view', async ({ app }) => {
    await app.open();
    await app.scan();
    await app.tap(/^Media,/);
    await expect(app.control(/^WhatsApp, /)).toBeVisible();
    await expect(fileTicks(app).nth(3)).toBeInViewport();
    for (const name of [/^Videos, /, /^WhatsApp, /, 'Size', /^Over 10 MB, /]) await app.tap(name);
    await expect(fileTicks(app).nth(3)).toBeInViewport();
    await app.page.mouse.wheel(0, 3000);
    await expect(app.control('Age or date')).not.toBeInViewport();
    for (const name of ['Videos', 'WhatsApp', 'Over 10 MB'])
      await expect(app.control(`Remove the filter ${name}`)).toBeInViewport();
  });
});

test('the first screen has the figures, what is worth a look and the five categories', async ({
  app,
  page,
}) => {
  await app.open();
  await app.scan();
  await app.sees(/^[\d.]+ GB worth a look$/);
  const tabs = await app.control('Storage', 'tab').boundingBox();
  const other = await app.control(/^Other, /).boundingBox();
  expect(other.y + other.height).toBeLessThan(tabs.y);
  await page.evaluate(
    root => window.samplePhone.tree.addFile(`${root}/big.bin`, { sizeBytes: 19.5e9 }),
    INTERNAL
  );
  await app.returnToForeground();
  await expect(app.control(/^Free, low: 1\.\d+ GB/, 'group')).toBeVisible();
});

test('a search from the dashboard ignores case and accents, and is plain text', async ({
  app,
  page,
  folder,
}) => {
  ['Work/Résumé (1).pdf', 'resume.jpg', 'other.pdf'].forEach(name => folder.write(name));
  await app.open({ folder });
  await app.scan();
  await app.tap('Search all files');
  await expect(app.control('Search by name', 'textbox')).toBeFocused();
  await page.keyboard.type('RESUME');
  await expect(fileTicks(app)).toHaveCount(2);
  await page.keyboard.type(' (');
  await expect(fileTicks(app)).toHaveAccessibleName('Select Résumé (1).pdf');
  await page.keyboard.type('.*');
  await app.sees('No files match');
  await app.tap('Clear filters');
  await expect(fileTicks(app)).toHaveCount(3);
});

test('in the grid a month is selected at once, and a date of your own narrows it', async ({
  app,
  folder,
}) => {
  for (let i = 0; i < 300; i++)
    write(folder, `DCIM/Camera/${i}.jpg`, 1000, new Date(2024, i < 250 ? 5 : 2, 1 + (i % 28), 12));
  await openCategory(app, folder, 'Media');
  for (const name of ['Show as a grid', /^Sort/, 'Newest']) await app.tap(name);
  await app.tap('Select all of June 2024', 'checkbox');
  await expect(app.control('Select all of June 2024', 'checkbox')).toBeChecked();
  await expect(app.text('250 files, 250 kB')).toHaveCount(2);
  expect(await fileTicks(app).count()).toBeLessThan(125);

  await app.tap('Age or date');
  await app.tap('Before a date');
  await app.page.getByLabel('Date', { exact: true }).fill('2024-04-01');
  await app.tap('OK');
  await app.sees(
    'Before 1 Apr 2024',
    'March 2024',
    'The list changed, so your selection was cleared.'
  );
  await expect(app.control('Delete selected')).toHaveCount(0);
});

test('a whole folder can be deleted, and the summary says that something unseen stayed', async ({
  app,
  page,
  folder,
}) => {
  ['Trip/a.jpg', 'Trip/day/b.jpg', 'Trip/.notes', 'Else/c.jpg'].forEach(name =>
    folder.write(name, 1e6)
  );
  await app.open({ folder });
  await app.scan();
  await page.goto(`${app.origin}/folder`);
  await app.tap('Select the folder Trip', 'checkbox');
  await app.sees('1 folder, 2 files, 2 MB');
  await app.tap('Delete selected');
  await app.deleteForGood({ Freed: '2 MB' });
  await app.sees('This folder stays, since it holds hidden items');
  await app.tap('Done');
  await expect(app.control('Select the folder Trip', 'checkbox')).not.toBeChecked();
  expect(fs.readdirSync(folder.root, { recursive: true }).sort()).toEqual([
    'Else',
    'Else/c.jpg',
    'Trip',
    'Trip/.notes',
  ]);
});

test('a selection never outlives its files, or takes in new ones', async ({ app, folder }) => {
  ['a.pdf', 'b.pdf', 'c.pdf'].forEach(name => folder.write(name, 1e6));
  await openCategory(app, folder, 'Documents');
  for (const name of ['a', 'b', 'c']) await app.tap(`Select ${name}.pdf`, 'checkbox');
  folder.write('a.pdf', 5e6);
  fs.rmSync(folder.at('b.pdf'));
  await app.tap('Scan again');
  await app.sees('2 files, 6 MB', '1 file, 1 MB', /Those are no longer ticked/);
  await expect(app.control('Select a.pdf', 'checkbox')).not.toBeChecked();

  await app.tap('Select all 2');
  await expect(app.text('2 files, 6 MB')).toHaveCount(2);
  folder.write('new.pdf', 1e6);
  await app.tap('Scan again');
  await app.sees('3 files, 7 MB', '2 files, 6 MB');
  await expect(app.control('Select new.pdf', 'checkbox')).not.toBeChecked();
});

test('a suggestion opens with its filters showing and nothing ticked, and says when it is emptied', async ({
  app,
  page,
  folder,
}) => {
  [1, 2].forEach(i => write(folder, `Pictures/Screenshots/${i}.png`, 1e6, Date.now() - 100 * DAY));
  await app.open({ folder });
  await app.scan();
  await app.tap('Free up space');
  await app.tap(/^Old screenshots/);
  await app.sees('Screenshots', 'Older than 3 months', '2 files, 2 MB');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await app.tap('Select all 2');
  await app.tap('Delete selected');
  await app.confirm({ Removed: '2' });
  await app.tap('Done');
  await app.sees('All cleared');
});

test('after Select all, a file that turned out to have changed is no longer ticked', async ({
  app,
  folder,
}) => {
  ['a.pdf', 'b.pdf'].forEach(name => folder.write(name));
  await openCategory(app, folder, 'Documents');
  await app.tap('Select all 2');
  await app.tap('Delete selected');
  folder.write('a.pdf', 'a new draft');
  await app.deleteForGood({ Removed: '1', Failed: '1' });
  await app.tap('Done');
  await expect(app.control('Delete selected')).toHaveCount(0);
  await expect(app.control('Select a.pdf', 'checkbox')).not.toBeChecked();
});

test('a folder that is left out on the Review sheet keeps its files', async ({
  app,
  page,
  folder,
}) => {
  ['Trip/a.jpg', 'Else/b.jpg'].forEach(name => folder.write(name, 1e6));
  await app.open({ folder });
  await app.scan();
  await page.goto(`${app.origin}/folder`);
  await app.tap('Select all 2');
  await app.tap('Delete selected');
  await app.chooseToDelete();
  await app.tap(/^Trip, Folder/, 'checkbox');
  await expect(app.control(/^Trip\/a\.jpg/, 'checkbox')).not.toBeChecked();
  await app.confirm({ Removed: '2' });
  expect([folder.has('Trip/a.jpg'), folder.has('Else')]).toEqual([true, false]);
});

test('a name that looks like a placeholder or markup shows as it is', async ({ app, folder }) => {
  const name = '{{count}} $t(x) <b>&.jpg';
  folder.write(`${name}/${name}`, 2e6);
  await app.open({ folder });
  await app.scan();
  await app.tap(/^Media,/);
  await app.sees(name);
  await app.tap(`Select ${name}`, 'checkbox');
  await app.tap('Delete selected');
  await app.confirm({ Trashed: '1' });
  await app.page.goto(`${app.origin}/history`);
  await app.sees(`1 from ${name}, 2 MB`);
});

test('a search finds folders, and Open folder has the file in view', async ({ app }) => {
  await app.open();
  await app.scan();
  await app.tap('Search all files');
  const field = app.control('Search by name', 'textbox');
  await field.fill('trip road');
  await app.tap(/^Road trip, /);
  await app.sees(/^420 files, /);
  await app.tap('Back');
  for (const name of ['WA5000 img', 'WA1234 opus']) {
    await field.fill(name);
    await app.tap(new RegExp(`^(IMG|PTT)-\\d+-${name.slice(0, 6)}`));
    await app.tap('Open folder');
    await app.sees(/^(6,800|2,400) files, /);
    await expect(app.control(new RegExp(`^View .*${name.slice(0, 6)}`))).toBeInViewport();
    await app.tap('Back');
  }
});

test('in every list the first file starts in the top third', async ({ app, page }) => {
  await app.open();
  await app.scan();
  const folder = `/folder?at=${encodeURIComponent(`${INTERNAL}/DCIM/Camera`).replaceAll('%', '~')}`;
  const tops = {};
  for (const path of [
    ...['media', 'documents', 'downloads', 'apps', 'other'].map(id => `/category/${id}`),
    ...['oldChatMedia', 'oldScreenshots', 'installers', 'bursts?from=camera'].map(
      id => `/suggestion/${id}`
    ),
    ...['/files', '/trash', folder],
  ]) {
    await page.goto(app.origin + path);
    await app
      .control(/^View /)
      .first()
      .click({ trial: true });
    tops[path] = (
      await app
        .control(/^View /)
        .first()
        .boundingBox()
    ).y;
  }
  expect(Object.entries(tops).filter(([, top]) => top > 844 / 3)).toEqual([]);
});
