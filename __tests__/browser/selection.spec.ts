import fs from 'node:fs';

import { expect, INTERNAL, test } from './app';

const inSheet = (app, name, options) =>
  app.page.getByRole('dialog').getByRole('checkbox', { name, ...options });

async function openScanned(app, folder, path) {
  await app.open({ folder });
  await app.scan();
  await app.page.goto(app.origin + path);
}

async function pickDate(app, side, day) {
  await app.tap('Age or date');
  await app.tap(`${side} a date`);
  await app.page.getByLabel('Date', { exact: true }).fill(day);
  await app.tap('OK');
}

test('a file spared in Review outlives the next removal, and a double tap on Done opens nothing', async ({
  app,
  page,
  folder,
}) => {
  ['a.pdf', 'b.pdf', 'c.pdf', 'd.pdf'].forEach(name => folder.write(name));
  await openScanned(app, folder, '/category/documents');
  for (const name of ['a', 'b']) await app.tap(`Select ${name}.pdf`, 'checkbox');
  await app.tap('Delete selected');
  await inSheet(app, /^a\.pdf/).click();
  await app.deleteForGood({ Removed: '1' });
  await app.tap('Done');
  await expect(app.control('Select a.pdf', 'checkbox')).not.toBeChecked();

  // With c ticked, Delete selected lies under Done.
  await app.tap('Select c.pdf', 'checkbox');
  await app.tap(/^d\.pdf/);
  await app.tap('Delete');
  await app.deleteForGood({ Removed: '1' });
  await app.control('Done').dblclick({ delay: 60, position: { x: 300, y: 24 } });
  await app.tap('Age or date');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.tap('Delete selected');
  await app.deleteForGood({ Removed: '1' });
  expect(fs.readdirSync(folder.root)).toEqual(['a.pdf']);
});

test('a row that is unticked while the sheet is still opening stays', async ({ app, page }) => {
  await app.open();
  await app.sees('Run a scan to see storage');
  await page.evaluate(root => {
    for (let i = 0; i < 20_000; i++)
      window.samplePhone.tree.addFile(`${root}/Many/shot${i}.jpg`, { sizeBytes: i });
  }, INTERNAL);
  await app.scan();
  await app.tap('Search all files');
  await app.control('Search by name', 'textbox').fill('shot1');
  await app.tap(/^Select all 11,111/);
  const controls = [
    app.control('Delete selected'),
    app.control('Select shot19999.jpg', 'checkbox'),
  ];
  const elements = await Promise.all(controls.map(control => control.elementHandle()));
  await page.evaluate(both => both.forEach(element => element.click()), elements);
  await app.deleteForGood({ Removed: '11,110' });
  expect(
    await page.evaluate(
      path => Boolean(window.samplePhone.tree.find(path)),
      `${INTERNAL}/Many/shot19999.jpg`
    )
  ).toBe(true);
});

test('sparing a file leaves its folders partly ticked, and the count agrees with the ticks', async ({
  app,
  folder,
}) => {
  ['Trip/day/a.jpg', 'Trip/day/b.jpg', 'Trip/c.jpg'].forEach(name => folder.write(name));
  await openScanned(app, folder, '/folder');
  await app.tap('Select the folder Trip', 'checkbox');
  await app.tap('Delete selected');
  await app.chooseToDelete();
  await app.seesFigures({ Items: '5' });
  await inSheet(app, /a\.jpg/).click();
  await app.seesFigures({ Items: '2' });
  await expect(inSheet(app, /./, { checked: true })).toHaveCount(2);
  await app.tap('Cancel');
  await expect(app.control('Select the folder Trip', 'checkbox')).toHaveAttribute(
    'aria-checked',
    'mixed'
  );
});

test('Since and Before select one summer, and exactly that goes', async ({ app, folder }) => {
  for (const day of ['2021-07-01', '2024-05-31', '2024-06-01', '2024-08-31', '2024-09-01']) {
    folder.write(`${day}.pdf`);
    folder.setModified(`${day}.pdf`, `${day}T12:00`);
  }
  await openScanned(app, folder, '/category/documents');
  await pickDate(app, 'Since', '2024-06-01');
  await pickDate(app, 'Before', '2024-09-01');
  await app.sees('Jun 2024 – Aug 2024');
  await app.tap('Select all 2');
  await app.tap('Delete selected');
  await app.deleteForGood({ Removed: '2' });
  expect(fs.readdirSync(folder.root)).toEqual([
    '2021-07-01.pdf',
    '2024-05-31.pdf',
    '2024-09-01.pdf',
  ]);
});
