import { en } from '@/locales/en';
import { breakdownOf, emptyTotals, isLowOnSpace } from '@/services/storage/categories/breakdown';
import { categoryOf, sourceOf } from '@/services/storage/categories/fileClass';
import { kindOf, mimeTypeOf } from '@/services/storage/categories/fileKinds';
import { folderInfoOf } from '@/services/storage/categories/folderInfo';
import { KINDS } from '@/services/storage/categories/kindTable';
import { CAMERA, SCREEN_RECORDINGS, SCREENSHOTS } from '@/services/storage/categories/sources';
import { visibilityOf } from '@/services/storage/categories/visibility';

import { GB } from '../support/phone';

test.each([
  ['IMG_1.JPG', 'media', 'Photos', null],
  ['DCIM/Camera/a.CR3', 'media', 'Photos', CAMERA],
  ['dcim/100CANON/a.nef', 'media', 'Photos', CAMERA],
  ['DCIM/Screenshots/a.png', 'media', 'Photos', SCREENSHOTS],
  ['DCIM/Camera/.trashed-1700000000-a.mp4', 'media', 'Videos', CAMERA],
  ['Movies/Telegram/a.mkv', 'media', 'Videos', 'Telegram'],
  ['Android/media/com.whatsapp/WhatsApp/Media/a.opus', 'media', 'Audio', 'WhatsApp'],
  ['Recordings/a.awb', 'media', 'Audio', 'phone/recordings'],
  ['download/x.pdf', 'downloads', 'PDFs', null],
  ['Download/deep/x.apk', 'downloads', 'Installers', null],
  ['Work/Download/x.pdf', 'documents', 'PDFs', null],
  ['Downloads2/x.pdf', 'documents', 'PDFs', null],
  ['a.docx', 'documents', 'Office documents', null],
  ['a.rtf', 'documents', 'Office documents', null],
  ['a.ods', 'documents', 'Spreadsheets', null],
  ['a.pptx', 'documents', 'Presentations', null],
  ['a.epub', 'documents', 'E-books', null],
  ['a.txt', 'documents', 'Text files', null],
  ['Android/media/com.example.notes/a.pdf', 'documents', 'PDFs', 'Example Notes'],
  ['a.XAPK', 'apps', 'Installers', null],
  ['Android/data/com.spotify.music/a.mp3', 'apps', 'Audio', 'Spotify'],
  ['android/OBB/com.acme.android.racer/a.apk', 'apps', 'Installers', 'Acme Racer'],
  ['Android/media/com.whatsapp/stickers.dat', 'apps', 'Everything else', 'WhatsApp'],
  ['WhatsApp Business/Databases/x.crypt12', 'apps', 'Backups', 'WhatsApp Business'],
  ['Signal/Backups/x.backup', 'apps', 'Backups', 'Signal'],
  ['tencent/MicroMsg/0a1b/image2/th_5f', 'apps', 'Everything else', 'WeChat'],
  ['Tencent/MicroMsg/WeiXin/a.jpg', 'media', 'Photos', 'WeChat'],
  ['tencent/QQfile_recv/a.pdf', 'documents', 'PDFs', 'QQ'],
  ['tencent/other/a.dat', 'other', 'Everything else', null],
  ['Android/media/org.thunderdog.challegram/a.mp4', 'media', 'Videos', 'Telegram'],
  ['Download/Telegram/a.zip', 'downloads', 'Archives', 'Telegram'],
  ['Music/Band/Signal/01.mp3', 'media', 'Audio', 'phone/music'],
  ['Work/Line/a.dat', 'other', 'Everything else', null],
  ['Backup/Android/data/com.x/a.bin', 'other', 'Everything else', null],
  ['Android/a.bin', 'other', 'Everything else', null],
  ['a.tar.gz', 'other', 'Archives', null],
  ['a.7z', 'other', 'Archives', null],
  ['Download', 'other', 'Everything else', null],
  ['jpg', 'other', 'Everything else', null],
  ['.jpg', 'other', 'Everything else', null],
  ['a.constructor', 'other', 'Everything else', null],
])('%s is in %s, among %s, from %s', (path, ...expected) => {
  const folders = path.split('/');
  const name = folders.pop();
  const fileClass = {
    folderInfo: folderInfoOf(folders),
    kind: kindOf(name),
    visibility: visibilityOf(name),
  };
  expect([categoryOf(fileClass), en.filters.kinds[fileClass.kind], sourceOf(fileClass)]).toEqual(
    expected
  );
});

test.each([
  ['DCIM', 'camera', CAMERA],
  ['dcim/Expert RAW/2026', 'camera', CAMERA],
  ['DCIM/Snapchat', 'camera', CAMERA],
  ['DCIM/Temp', 'camera', CAMERA],
  ['DCIM/Camera/Screenshots', 'camera', CAMERA],
  ['DCIM/.thumbnails', 'temporary', CAMERA],
  ['DCIM/Screen recordings', 'own', SCREEN_RECORDINGS],
  ['DCIM/ScreenRecorder', 'own', SCREEN_RECORDINGS],
  ['Movies/Screen recordings', 'own', SCREEN_RECORDINGS],
  ['Screenshots', 'own', SCREENSHOTS],
  ['PICTURES/截屏', 'own', SCREENSHOTS],
  ['Pictures/Trip/Screenshots', 'own', null],
  ['Documents/Screenshots', 'own', null],
  ['Old phone/DCIM/Camera', 'own', null],
  ['Download/deep/er', 'download', null],
  ['Bluetooth', 'download', null],
  ['Work/Bluetooth', 'own', null],
  ['Download/Telegram', 'chat', 'Telegram'],
  ['Download/Albums/Signal', 'download', null],
  ['Pictures/Signal', 'chat', 'Signal'],
  ['Music/Signal', 'own', 'phone/music'],
  ['Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Images/Sent', 'chat', 'WhatsApp'],
  ['Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Stickers', 'app', 'WhatsApp'],
  ['Android/media/com.example.notes', 'app', null],
  ['Scanner/Temp/1', 'temporary', null],
])('the files in %s have the origin %s and the source %s', (path, origin, source) =>
  expect(folderInfoOf(path.split('/'))).toMatchObject({ origin, source })
);

test.each([
  ['photo', 'hif nrw pef srw insp jxl dng HEIC 3fr gpr'],
  ['video', 'insv lrv divx mp4 MTS vob 360 3gpp'],
  ['audio', '3ga m4r aax dsf opus amr m4b silk'],
  ['writing', 'sdocx hwp xps wps pages'],
  ['text', 'mhtml srt vcf eml md'],
  ['ebook', 'djvu cbz azw3 fb2'],
  ['drawing', 'dwg dxf stl'],
  ['backup', 'crypt14 crypt15 backup bak ab'],
  ['map', 'obf mwm mbtiles'],
  ['rom', '3ds gba nsp chd'],
  ['diskImage', 'iso img vhd'],
  ['unfinished', 'crdownload part mp4.PART'],
])('%s is what these are: %s', (kind, extensions) =>
  expect(extensions.split(' ').filter(extension => kindOf(`a.${extension}`) !== kind)).toEqual([])
);

test('no extension stands twice in the table', () => {
  const all = Object.values(KINDS).flatMap(({ extensions }) => extensions.match(/\S+/g) ?? []);
  expect(all.filter((extension, position) => all.indexOf(extension) !== position)).toEqual([]);
});

test("a viewer is asked for the file's own family", () =>
  expect(['a.JPG', 'a.insv', 'a.nrw', 'a.pdf', 'pdf'].map(mimeTypeOf)).toEqual([
    'image/jpeg',
    'video/*',
    'image/*',
    'application/pdf',
    'application/octet-stream',
  ]));

function breakdown(usedBytes, found) {
  const totals = emptyTotals();
  for (const [category, bytes] of Object.entries(found)) totals[category].bytes = bytes;
  const { rows, unscannedBytes } = breakdownOf({ totals, usedBytes });
  return {
    unscannedBytes,
    bytes: rows.map(row => row.bytes),
    percents: rows.map(row => row.percent),
  };
}

test('what no scan can see is under Other, and the rows sum to used space', () => {
  expect(breakdown(10 * GB, { media: 1.5 * GB, other: 0.5 * GB })).toEqual({
    unscannedBytes: 8 * GB,
    bytes: [1.5 * GB, 0, 0, 0, 8.5 * GB],
    percents: [15, 0, 0, 0, 85],
  });
});

test('with more found than used, nothing is unscanned and no share passes 100%', () => {
  expect(breakdown(GB, { media: 30 * GB, apps: 10 * GB })).toMatchObject({
    unscannedBytes: 0,
    percents: [75, 0, 0, 25, 0],
  });
});

test('percentages add up to 100, or are all 0', () => {
  expect(breakdown(3, { media: 1, documents: 1, downloads: 1 }).percents).toEqual([
    34, 33, 33, 0, 0,
  ]);
  expect(breakdown(0, {}).percents).toEqual([0, 0, 0, 0, 0]);
});

test.each([
  [128 * GB, 2 * GB, false],
  [128 * GB, 1.9 * GB, true],
  [8 * GB, 0.9 * GB, false],
  [8 * GB, 0.7 * GB, true],
])('of %d bytes, %d free is low: %s', (totalBytes, freeBytes, isLow) =>
  expect(isLowOnSpace({ totalBytes, freeBytes })).toBe(isLow)
);
