import { suggestionTotals } from '@/services/query/suggestionTotals';
import { runAtOnce } from '@/services/tasks/steps';

import { DAY, MB, scanned } from '../support/phone';

const NOW = Date.now();
const aged = (days, sizeBytes = 1) => ({ sizeBytes, modifiedAt: NOW - days * DAY });
const DATABASES = 'Android/media/com.whatsapp/WhatsApp/Databases';

test.each([
  [
    'oldChatMedia',
    { 'Pictures/Telegram/a.jpg': aged(370), 'WhatsApp/Media/a.opus': aged(370) },
    {
      'Pictures/Telegram/b.jpg': aged(360),
      'WhatsApp/a.pdf': aged(370),
      'Music/Band/Signal/a.mp3': aged(370),
    },
  ],
  [
    'oldScreenshots',
    { 'DCIM/Screenshots/a.png': aged(95) },
    { 'Pictures/Screenshots/b.png': aged(85), 'Pictures/c.png': aged(95) },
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
      'Signal/Backups/signal-2026-11-01-03-00-00.backup': aged(0),
    },
    {
      [`${DATABASES}/msgstore-2027-01-02.1.db.crypt14`]: aged(4),
      [`${DATABASES}/msgstore.db.crypt14`]: aged(1),
      [`${DATABASES}/msgstore-increment-1-2026-12-05.1.db.crypt14`]: aged(30),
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
