import { dateOf, UNKNOWN_DATE } from '@/services/storage/dates/fileDate';
import { datesOf } from '@/services/storage/dates/pageDates';

import { DAY, scanned, travelTo } from '../support/phone';

const NOW = Date.UTC(2027, 0, 6, 12);
const RESTORED = NOW - 30 * DAY;
const at = text => new Date(text).getTime();
const modified = modifiedAt => ({ sizeBytes: 1, modifiedAt });

beforeEach(() => travelTo(NOW));
afterEach(() => jest.restoreAllMocks());

const NAMED = [
  ['IMG_20190704_120000.jpg', '2019-07-04T12:00'],
  ['IMG_20190704_235959_HDR (1).JPG', '2019-07-04T23:59:59'],
  ['img_20190704_000001.heic', '2019-07-04T00:00:01'],
  ['IMG20190704120000.jpg', '2019-07-04T12:00'],
  ['20190704_120000.mp4', '2019-07-04T12:00'],
  ['2019-07-04 12.00.00.jpg', '2019-07-04T12:00'],
  ['PXL_20210314_101500123.MP.jpg', '2021-03-14T10:15Z'],
  ['00001IMG_00001_BURST20190704120000123.jpg', '2019-07-04T12:00'],
  ['DJI_20240229101500_0001_D.MP4', '2024-02-29T10:15'],
  ['Screenshot_20220105-101500.png', '2022-01-05T10:15'],
  ['Screenshot_2022-01-05-10-15-00-123_com.android.chrome.jpg', '2022-01-05T10:15'],
  ['Screen_Recording_20220105_101500_Maps.mp4', '2022-01-05T10:15'],
  ['Снимок экрана 2022-01-05 101500.png', '2022-01-05T10:15'],
  ['VID-20210314-WA0002.mp4', '2021-03-14T00:00'],
  ['IMG-20210314-WA101500.jpg', '2021-03-14T00:00'],
  ['PTT-20210314-WA0002.opus', '2021-03-14T00:00'],
  ['WhatsApp Image 2021-03-14 at 10.15.00.jpeg', '2021-03-14T10:15'],
  ['WhatsApp Image 2021-03-14 at 10.15.00 PM.jpeg', '2021-03-14T22:15'],
  ['photo_2021-03-14_10-15-00.jpg', '2021-03-14T10:15'],
  ['signal-2021-03-14-101500.jpg', '2021-03-14T10:15'],
  ['FB_IMG_1562241600000.jpg', '2019-07-04T12:00Z'],
  ['mmexport1562241600000.jpg', '2019-07-04T12:00Z'],
  ['.trashed-1790000000-IMG_20190704_120000.jpg', '2019-07-04T12:00'],
];
const UNNAMED = [
  'IMG_20190230_120000.jpg',
  'IMG_20191304_120000.jpg',
  'IMG_19700101_000000.jpg',
  'IMG_20300101_120000.jpg',
  'IMG_2019.jpg',
  '20190704.jpg',
  '2019-07-04 Live in Berlin.mp3',
  'Wedding 20190704_120000.jpg',
  '1562241600000.jpg',
  'IMG_20190704_120000.pdf',
  '.trashed-1790000000-a.jpg',
];

test('a restored file is of the date in its name, if a known app wrote that name', async () => {
  const expected = Object.fromEntries([
    ...NAMED.map(([name, time]) => [name, at(time)]),
    ...UNNAMED.map(name => [name, RESTORED]),
  ]);
  const phone = await scanned(
    Object.fromEntries(Object.keys(expected).map(name => [name, modified(RESTORED)]))
  );
  const byName = dateIn =>
    Object.fromEntries(phone.find().map(file => [phone.relative(file), dateIn(file)]));
  expect(byName(dateOf)).toEqual(expected);
  expect(
    byName(({ indexId }) => {
      const { page, slot } = phone.index.locate(indexId);
      return datesOf(phone.index, page).dates[slot];
    })
  ).toEqual(expected);
});

test('the modified time holds until it is more than two days after the name', () => {
  const named = at('2019-07-04T12:00');
  const dateAfter = ms => dateOf({ path: '/IMG_20190704_120000.jpg', modifiedAt: named + ms });
  expect([-DAY, 2 * DAY, 2 * DAY + 1].map(dateAfter)).toEqual([
    named - DAY,
    named + 2 * DAY,
    named,
  ]);
});

test('files restored last month are sorted, filtered and suggested by their true dates', async () => {
  const [video, screenshot, photo, download] = [
    'WhatsApp/Media/VID-20210314-WA0002.mp4',
    'Pictures/Screenshots/Screenshot_20220105-101500.png',
    'DCIM/Camera/IMG_20190704_120000.jpg',
    'Download/IMG_20180101_120000.jpg',
  ];
  const phone = await scanned(
    Object.fromEntries([video, screenshot, photo, download].map(path => [path, modified(RESTORED)]))
  );
  expect(phone.find({}, 'oldest').map(phone.relative)).toEqual([
    download,
    photo,
    video,
    screenshot,
  ]);
  const march = { since: { day: '2021-03-01' }, before: { day: '2021-04-01' } };
  expect(phone.find(march).map(phone.relative)).toEqual([video]);
  expect(
    ['oldChatMedia', 'oldScreenshots', 'oldCameraPhotos', 'oldDownloads'].map(id =>
      phone.listed(id)
    )
  ).toEqual([[video], [screenshot], [photo], []]);
});

test('the recheck goes by the modified time, though the date stays the same', async () => {
  const names = ['IMG_20190704_120000.jpg', 'IMG_20190704_130000.jpg'];
  const phone = await scanned(Object.fromEntries(names.map(name => [name, modified(RESTORED)])));
  phone.node(names[1]).modifiedAt += 5000;
  const { doneCount, failures } = await phone.remove(...names);
  expect([doneCount, failures.map(phone.relative)]).toEqual([1, [names[1]]]);
});

test.each([0, Date.UTC(1980, 0, 1), -5000])(
  'a time of %d is unknown: never old, in no range, and last in both sorts',
  async time => {
    const phone = await scanned({
      'Download/pass.pdf': modified(time),
      'Download/z.pdf': modified(NOW - 400 * DAY),
    });
    const names = (filter, sort) => phone.find(filter, sort).map(phone.relative);
    expect(dateOf(phone.find()[0])).toBe(UNKNOWN_DATE);
    expect(phone.listed('oldDownloads')).toEqual(['Download/z.pdf']);
    for (const filter of [{ before: { day: '2027-01-01' } }, { since: { day: '1960-01-01' } }])
      expect(names(filter)).toEqual(['Download/z.pdf']);
    for (const sort of ['oldest', 'newest'])
      expect(names({}, sort)).toEqual(['Download/z.pdf', 'Download/pass.pdf']);
  }
);
