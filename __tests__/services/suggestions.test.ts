import { runAtOnce } from '@/services/platform/steps/steps';
import { suggestionTotals } from '@/services/storage/query/suggestionTotals';
import { SUGGESTIONS } from '@/types/storage';

import { DAY, MB, scanned } from '../support/phone';

const NOW = Date.now();
const aged = (days, sizeBytes = 1) => ({ sizeBytes, modifiedAt: NOW - days * DAY });
const allAged = (days, paths, sizeBytes = 1) =>
  Object.fromEntries(paths.map(path => [path, aged(days, sizeBytes)]));
const DATABASES = 'Android/media/com.whatsapp/WhatsApp/Databases';

test.each([
  [
    'oldChatMedia',
    { 'Pictures/Telegram/a.jpg': aged(370), 'WhatsApp/Media/a.opus': aged(370) },
    {
      'Pictures/Telegram/b.jpg': aged(360),
      'WhatsApp/a.pdf': aged(370),
      ...allAged(370, [
        'Music/Band/Signal/a.mp3',
        'Music/Signal/a.mp3',
        'Music/Discord/a.mp3',
        'Documents/Signal/a.png',
        'DCIM/Snapchat/a.jpg',
        'WhatsApp/Media/WallPaper/a.jpg',
        'WhatsApp/Media/WhatsApp Profile Photos/a.jpg',
        'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Stickers/a.webp',
        'Android/media/com.whatsapp/WhatsApp/Backups/Stickers/a.webp',
      ]),
    },
  ],
  [
    'oldScreenshots',
    allAged(95, [
      'DCIM/Screenshots/a.png',
      'Screenshots/Maps/a.png',
      'Pictures/Screenshot_20250101.png',
      'DCIM/SCREENSHOT-1.JPG',
      '截屏_1.png',
    ]),
    {
      'Pictures/Screenshots/b.png': aged(85),
      ...allAged(95, [
        'Pictures/c.png',
        'Documents/Thesis/screenshots/fig.png',
        'Pictures/Recipes/Screenshot_20250101.png',
        'DCIM/Camera/Screenshot_1.png',
      ]),
    },
  ],
  [
    'unfinishedDownloads',
    { 'Download/a.crdownload': aged(8), 'Films/a.mkv.part': aged(8) },
    { 'Download/b.part': aged(6), 'Android/data/com.x/c.part': aged(8) },
  ],
  [
    'oldChatBackups',
    {
      [`${DATABASES}/msgstore-2026-12-01.1.db.crypt12`]: aged(36),
      [`${DATABASES}/msgstore-2026-12-30.1.db.crypt14`]: aged(7),
      [`${DATABASES}/msgstore-increment-1-2026-12-05.1.db.crypt14`]: aged(30),
      'Signal/Backups/signal-2026-11-01-03-00-00.backup': aged(0),
    },
    {
      [`${DATABASES}/msgstore-2027-01-02.1.db.crypt14`]: aged(4),
      [`${DATABASES}/msgstore.db.crypt14`]: aged(1),
      'Signal/Backups/signal-2026-12-01-03-00-00.backup': aged(0),
      'WhatsApp Business/Databases/msgstore-2020-01-01.1.db.crypt12': aged(2000),
      'Backups/phone-2020-01-01.backup': aged(2000),
      'Backups/phone-2021-01-01.backup': aged(1600),
    },
  ],
])('%s holds its own files and no others', async (id, own, others) => {
  const phone = await scanned({ ...own, ...others });
  expect(phone.listed(id).sort()).toEqual(Object.keys(own).sort());
});

test('the backup that was written last stays, also when its name has an earlier date', async () => {
  const phone = await scanned({
    'Signal/signal-2020-01-01.backup': aged(1),
    'Signal/signal-2026-01-01.backup': aged(9),
    'Signal/signal-2025-01-01.backup': aged(20),
  });
  expect(phone.listed('oldChatBackups')).toEqual(['Signal/signal-2025-01-01.backup']);
});

test('the newest full backup stays with every increment that follows it', async () => {
  const named = (part, days) => [`${DATABASES}/msgstore-${part}.1.db.crypt14`, aged(days)];
  const chain = Object.fromEntries([
    named('2026-12-10', 9),
    named('increment-1-2026-12-10', 9),
    named('increment-2-2026-12-11', 8),
    named('increment-3-2026-12-12', 7),
  ]);
  expect((await scanned(chain)).listed('oldChatBackups')).toEqual([]);
  const before = Object.fromEntries([named('2026-12-01', 18), named('increment-1-2026-12-02', 17)]);
  expect((await scanned({ ...chain, ...before })).listed('oldChatBackups').sort()).toEqual(
    Object.keys(before)
  );
});

test.each([
  [0, ['01']],
  [40 * MB, ['01']],
  [280 * MB, ['02', '01']],
])(
  'after two backups of 300 MB, one of %d bytes replaces those of the months %j',
  async (sizeBytes, months) => {
    const pathOf = month => `Signal/Backups/signal-2026-${month}-01-03-00-00.backup`;
    const phone = await scanned({
      [pathOf('01')]: aged(60, 299 * MB),
      [pathOf('02')]: aged(30, 300 * MB),
      [pathOf('03')]: aged(1, sizeBytes),
    });
    expect(phone.listed('oldChatBackups')).toEqual(months.map(pathOf));
    await phone.remove(...months.map(pathOf));
    expect(phone.listed('oldChatBackups')).toEqual([]);
  }
);

describe('synced folders and backups', () => {
  const suggestedOn = phone => [...new Set(SUGGESTIONS.flatMap(id => phone.listed(id)))].sort();

  test.each([
    ['Download/Shared', ['Download/Shared/.stfolder/']],
    ['Pictures/Screenshots', ['Pictures/.STIGNORE']],
    ['WhatsApp/Media', ['WhatsApp/.stfolder']],
    ['SwiftBackup/apps', []],
    ['Download/手机备份', []],
    ['Ärger/Datensicherung/2025', []],
    ['Apps/com.x/1', ['Apps/com.x/1/Base.apk']],
  ])('nothing in %s is suggested, with %j', async (folder, signs) => {
    const inside = ['a.apk', 'a.mp4', 'a.png', 'deep/a.part', '.trashed-1-a.jpg'].map(
      name => `${folder}/${name}`
    );
    const outside = ['Download/Telegram/base.apk', 'Movies/a.mp4', 'base.apk'];
    const phone = await scanned(allAged(400, [...inside, ...signs, ...outside], 600 * MB));
    expect(suggestedOn(phone)).toEqual(outside);
    expect(suggestedOn(await phone.launch())).toEqual(outside);
  });

  test('removing the file that gave one away does not lay it open', async () => {
    const phone = await scanned(allAged(9, ['Apps/x/base.apk', 'Apps/x/split_config.en.apk']));
    await phone.remove('Apps/x/base.apk');
    expect(suggestedOn(phone)).toEqual([]);
  });
});

test("the camera's files have lists of their own, and the others add up to the total", async () => {
  const cameras = [1, 2, 3, 4].flatMap(n => [`DCIM/Camera/${n}.mp4`, `DCIM/GoPro/${n}.mp4`]);
  const others = ['DCIM/ScreenRecorder/a.mp4', 'Download/film.mp4'];
  const phone = await scanned(allAged(400, [...cameras, ...others], 600 * MB));
  expect(runAtOnce(suggestionTotals(phone.index, phone.context))).toMatchObject({
    each: { largeVideos: { fileCount: 10 }, oldDownloads: { fileCount: 1 } },
    overall: { fileCount: 2, bytes: 1200 * MB },
    repeatedBytes: 600 * MB,
  });
});

test('a search within the backups does not change which is the newest', async () => {
  const phone = await scanned({
    'Signal/s-2025-01-01.backup': aged(9),
    'Signal/s-2026-01-01.backup': aged(1),
  });
  const found = search => phone.find({ suggestion: 'oldChatBackups', search }).length;
  expect([found('2025'), found('2026')]).toEqual([1, 0]);
});

test("the total counts no file twice, and leaves out the camera's files and protected folders", async () => {
  const phone = await scanned({
    'Download/film.mp4': aged(400, 600 * MB),
    'Download/old.apk': aged(400, 9),
    'DCIM/Camera/wedding.mp4': aged(400, 700 * MB),
    'Keep/film.mp4': aged(400, 800 * MB),
    'Keep/app.apk': aged(400, 5),
  });
  await phone.app.protectedFolders.protect(phone.at('Keep'));
  expect(runAtOnce(suggestionTotals(phone.index, phone.context))).toMatchObject({
    overall: { bytes: 600 * MB + 9, fileCount: 2 },
    each: {
      largeVideos: { bytes: 1300 * MB },
      installers: { bytes: 9 },
      oldDownloads: { fileCount: 2 },
    },
  });
});
