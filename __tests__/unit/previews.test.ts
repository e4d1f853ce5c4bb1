import { canBeOpened, hasCheapThumbnail } from '@/services/storage/categories/previews';

test.each([
  ['a.jpg', 30e6, true],
  ['a.JPEG', 1, true],
  ['a.heic', 4e6, true],
  ['panorama.png', 30e6 + 1, false],
  ['a.MP4', 9e9, true],
  ['a.mkv', 9e9, true],
  ...['dng', 'CR3', 'tiff', 'psd', 'svg', 'insv', 'avi', 'mts', 'jpg.zip'].map(extension => [
    `a.${extension}`,
    1000,
    false,
  ]),
])('a thumbnail of %s at %d bytes: %s', (name, sizeBytes, expected) =>
  expect(hasCheapThumbnail({ path: `/s/${name}`, sizeBytes })).toBe(expected)
);

test('every kind of file but an installer can be opened', () => {
  const names = ['a.apk', 'a.XAPK', 'a.apks', 'a.apkm', 'a.zip', 'a.pdf', 'apk'];
  expect(names.filter(name => canBeOpened({ path: `/s/${name}` }))).toEqual(names.slice(4));
});
