import { expect, test } from './app';

test('on Android 10, "don\'t ask again" leads to the app\'s settings', async ({ app }) => {
  await app.open({ path: '/?api=29', granted: false });
  await app.tap('Grant access');
  await app.tap("Deny and don't ask again");
  await app.sees(/^Limited mode/, /^Android no longer shows its prompt/);
  await app.tap('Try again');
  await app.tap('Allow');
  await app.sees('Run a scan to see storage');
});

test('access is checked again on each return to the foreground', async ({ app }) => {
  await app.open({ granted: false });
  await app.sees('See what fills your phone');
  await app.setAccess('granted');
  await app.returnToForeground();
  await app.tap('Cache');
  await app.setAccess('denied');
  await app.returnToForeground();
  await app.sees('Storage access was removed');
  await app.tap('Grant access');
  await app.tap('Allow');
  await app.sees('Run a scan to see storage');
});

test('access removed in mid-scan returns to the gate, and the last scan stays', async ({
  app,
  folder,
}) => {
  folder.write('a.pdf');
  await app.open({ folder });
  await app.scan();
  const release = app.holdDisk(method => method === 'nextBatch');
  await app.tap('Scan now');
  await app.sees('Scanning');
  await app.setAccess('denied');
  release();
  await app.sees('Storage access was removed');
  await app.tap('Grant access');
  await app.tap('Allow');
  await expect(app.control(/^Documents, 5 B/)).toBeVisible();
});

test('access removed while the app was dead is reported at launch', async ({ app, page }) => {
  await app.open();
  await app.sees('Run a scan to see storage');
  await app.setAccess('denied');
  await page.reload();
  await app.sees('Storage access was removed');
});

test('no deep link reads storage without access', async ({ app, page, folder }) => {
  const diskCalls = new Set();
  app.beforeDiskCall = async method => void diskCalls.add(method);
  await app.open({ folder, granted: false });
  const routes = [
    'heatmap',
    'cache',
    'empty-folders',
    'shredder',
    'duplicates/x',
    'category/media',
    'suggestion',
    'suggestion/trash',
    'trash',
    'files',
    'folder?at=~2F',
    'nowhere',
  ];
  for (const route of routes) {
    await page.goto(`${app.origin}/${route}`);
    await app.sees('See what fills your phone');
  }
  expect([...diskCalls].sort()).toEqual(['getStats', 'listVolumes']);
});

test('after a restart without access, the limited dashboard is one tap away', async ({
  app,
  page,
}) => {
  await app.open({ granted: false });
  await app.tap('Grant access');
  await app.tap("Don't allow");
  await app.tap('Continue without access');
  await page.reload();
  await app.tap('Continue without access');
  await app.sees('Storage access is off');
});
