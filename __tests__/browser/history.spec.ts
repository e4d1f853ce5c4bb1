import fs from 'node:fs';

import { expect, test } from './app';

async function cancelShred(app, ...steps) {
  const release = app.holdDisk(method => method === 'writeAt');
  await app.chooseToShred(...steps);
  await app.startShred('1 pass');
  await app.sees('Pass 1/1');
  await app.tap('Cancel');
  release();
  await app.sees('Cancelled. The file is partly overwritten.');
}

test('clearing asks first while an entry is the only record of a damaged file', async ({
  app,
  folder,
}) => {
  folder.write('Work/a.pdf', 3e6);
  await app.open({ folder, path: '/shredder' });
  await cancelShred(app, 'Work/', 'a.pdf');
  await app.tap('History');
  await app.sees('In Work', 'Partly overwritten');
  await app.tap('Clear history');
  await app.sees(/^History is the only record of 1 partly overwritten file/);
  await app.tap('Cancel');
  expect(await app.records('shred:')).toHaveLength(1);
  await app.tap('Clear history');
  await app.tap('Delete anyway');
  await app.sees('No shred jobs yet');
});

test('a retry that is refused speaks of this attempt', async ({ app, folder }) => {
  folder.write('a.pdf', 3e6);
  await app.open({ folder, path: '/shredder' });
  await cancelShred(app, 'a.pdf');
  app.beforeDiskCall = async method =>
    method === 'openForOverwrite' && Promise.reject(new Error('refused'));
  await app.chooseToShred('a.pdf');
  await app.startShred('1 pass');
  await app.sees('Cannot write to this file. This attempt wrote nothing to it.');
});

test('with a full store, a shred warns before its first write', async ({ app, folder }) => {
  const file = folder.write('a.pdf', 'precious');
  await app.open({ folder, path: '/shredder' });
  await app.chooseToShred('a.pdf');
  await app.fillStore();
  await app.startShred('1 pass');
  await app.sees(/^History cannot be saved now/);
  expect(fs.readFileSync(file, 'utf8')).toBe('precious');
  await app.tap('Shred anyway');
  await app.sees('a.pdf was overwritten and deleted.');
});

test('with a full store, a setting far down the screen warns in view', async ({ app }) => {
  await app.open({ path: '/settings' });
  await app.sees('Scan depth');
  await app.fillStore();
  await app.tap('Dark', 'radio');
  await expect(app.text(/^That setting could not be saved/)).toBeInViewport({ ratio: 1 });
});

test('a shred that ends while its screen is closed says so, until the next one starts', async ({
  app,
  folder,
}) => {
  folder.write('a.pdf', 3e6);
  folder.write('b.pdf', 3e6);
  await app.open({ folder });
  const release = app.holdDisk(method => method === 'writeAt');
  await app.tap('Shredder');
  await app.chooseToShred('a.pdf');
  await app.startShred('1 pass');
  await app.tap('Back');
  await app.tap('Settings', 'tab');
  await app.sees('Shredding a file');
  release();
  await app.sees('The shred is done.');

  app.holdDisk(method => method === 'writeAt');
  await app.tap('Storage', 'tab');
  await app.tap('Shredder');
  await app.chooseToShred('b.pdf');
  await app.startShred('7 passes');
  await app.sees('Pass 1/7');
  await expect(app.text('The shred is done.')).toHaveCount(0);
});

for (const name of ['عقد الإيجار 2024.pdf', `${'x'.repeat(240)}.pdf`]) {
  test(`the banner is readable for ${name.slice(0, 20)}`, async ({ app, page, folder }) => {
    folder.write(name);
    await app.open({ folder, path: '/shredder' });
    await app.chooseToShred(name);
    await app.startShred('1 pass');
    const banner = app.text(/ was overwritten and deleted\.$/);
    await expect(banner).toHaveCSS('direction', 'ltr');
    const { x, width } = await banner.boundingBox();
    expect(x + width).toBeLessThan(page.viewportSize().width);
  });
}

test('a file that two shreds damaged counts once', async ({ app, folder }) => {
  folder.write('a.pdf', 3e6);
  folder.write('b.pdf', 3e6);
  await app.open({ folder, path: '/shredder' });
  for (const name of ['a.pdf', 'b.pdf', 'a.pdf', 'b.pdf']) await cancelShred(app, name);
  await app.tap('History');
  await expect(app.text('Partly overwritten')).toHaveCount(4);
  await app.tap('Clear history');
  await app.sees(/^History is the only record of 2 partly overwritten files/);
});
