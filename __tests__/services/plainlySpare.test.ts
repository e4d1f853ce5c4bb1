import { createSamplePhone } from '@/simulator/samplePhone';

import {
  copy,
  groupsOf,
  planOf,
  removeSelected,
  searched,
  selectedOf,
} from '../support/duplicates';
import { launchWith, MemoryPhone } from '../support/phone';

/** Identical files, each newer than the one before. */
const twins = (...paths) => Object.fromEntries(paths.map((path, age) => [path, copy(age)]));
const others = (...paths) => Object.fromEntries(paths.map(path => [path, copy(0, path)]));

/** What goes by default, and what goes when only originals are kept. */
function selectionsOf(phone) {
  return ['newest', 'original'].map(rule => {
    phone.tools.duplicates.setKeepRule(rule);
    return selectedOf(phone);
  });
}
const selections = async files => selectionsOf(await searched(files, { showHidden: true }));
const reasonsOf = (phone, path) =>
  groupsOf(phone)
    .flatMap(({ copies }) => copies)
    .find(file => phone.relative(file) === path).reasons;

async function protect(phone, folder) {
  await phone.app.protectedFolders.protect(phone.at(folder));
  await phone.settled();
}

test.each([
  ['Download/a.zip', 'Projects/a.zip'],
  ['Bluetooth/a.mp3', 'Music/A/a.mp3'],
  ['WhatsApp/Media/WhatsApp Audio/a.opus', 'Recordings/a.opus'],
  ['tmp/share.pdf', 'Documents/c.pdf'],
  ['Projects/a (1).zip', 'Projects/a.zip'],
  ['Documents/Old/a.docx', 'Work/a.docx'],
  ['Trips/a.jpeg', 'Trips/a.JPG'],
  ...['bin', 'txt', 'kdbx', 'iso', 'bak', 'tmp', 'mp3'].map(type => [
    `Download/a.${type}`,
    `Download/b.${type}`,
  ]),
  ['Download/ملف', 'Download/文件'],
  ['Download/base.apk', 'Download/base (1).apk'],
])('%s is plainly spare beside a newer %s', async (goes, stays) =>
  expect(await selections(twins(goes, stays))).toEqual([[goes], [goes]])
);

test.each([
  ['DCIM/Holiday/a.jpg', 'DCIM/Camera/a.jpg', 'camera', []],
  ['DCIM/Camera/a.jpg', 'DCIM/Camera/b.jpg', 'camera', []],
  ['DCIM/Camera/a (1).jpg', 'DCIM/Camera/a (2).jpg', 'camera', ['DCIM/Camera/a.jpg']],
  ['DCIM/Holiday/a (1).jpg', 'DCIM/Camera/a.jpg', 'camera', []],
  ['Projects/a.zip', 'Work/a.zip', 'filed', []],
  ['Android/media/com.example.notes/a.jpg', 'Trips/a.jpg', 'appData', []],
  ['WhatsApp/Media/WallPaper/a.jpg', 'Trips/a.jpg', 'appData', []],
  ['Phone BACKUP/Pictures/a.jpg', 'Trips/a.jpg', 'backup', []],
  ['Резервные копии/a.pdf', 'Documents/a.pdf', 'backup', []],
  ['Apps/com.x/1/icon.png', 'Trips/a.png', 'backup', ['Apps/com.x/1/base.apk']],
  [
    'Music/A/First/02.mp3',
    'Music/A/Best of/07.mp3',
    'album',
    ['Music/A/First/01.mp3', 'Music/A/Best of/01.mp3'],
  ],
  ['Trips/IMG_100.MOV', 'Trips/IMG_101.MOV', 'pair', ['Trips/IMG_100.HEIC', 'Trips/IMG_101.HEIC']],
  ['Download/Été.jpg', 'Trips/a.jpg', 'pair', ['Download/e\u0301TÉ.dng']],
  ['Download/a.pdf', 'Trips/a.jpg', 'noTwin', []],
  ['A/tmp/a.pdf', 'B/Cache/a.pdf', 'noTwin', []],
])('%s stays beside a newer %s, for the reason %s', async (path, newer, reason, around) => {
  const phone = await searched({ ...twins(path, newer), ...others(...around) });
  expect([selectionsOf(phone), reasonsOf(phone, path)]).toEqual([[[], []], [reason]]);
});

describe("the camera's file stays", () => {
  test.each([
    ['DCIM/Camera/a.jpg', 'DCIM/Camera/a (1).jpg'],
    ['DCIM/Camera/照片.JPG', 'DCIM/Camera/Copy of 照片.jpg'],
    ['DCIM/Camera/a.jpg', 'DCIM/Camera/a - Copy.jpg'],
    ['DCIM/Expert RAW/a.dng', 'Pictures/Edits/a.dng'],
    ['DCIM/Camera/a.mp4', 'DCIM/Screen recordings/a.mp4'],
  ])('as %s, whether %s is newer or older', async (cameras, other) => {
    expect(await selections(twins(cameras, other))).toEqual([[], [other]]);
    expect(await selections(twins(other, cameras))).toEqual([[other], [other]]);
  });

  test('also under a numbered name, once the plain one is gone', async () => {
    const phone = await searched(twins('DCIM/a (1).jpg', 'DCIM/a (2).jpg', 'DCIM/a.jpg'));
    await phone.remove('DCIM/a.jpg');
    expect(selectionsOf(phone)).toEqual([[], []]);
  });
});

describe('the twin that stays can be found and opened', () => {
  test.each([
    ['DCIM/Camera/a.jpg', 'DCIM/Camera/a.jpg.bak'],
    ['Documents/c.pdf', 'Scanner/Temp/9a.tmp'],
    ['Documents/c.pdf', 'tmp/share.pdf'],
    ['Download/f.mp4', 'Download/x.crdownload'],
    ['Download/vault.kdbx', 'Download/vault.kdbx.old'],
    ['Download/vault.kdbx', 'Notes/blob.dat'],
    ['Download/c.pdf', 'Documents/c.xyz'],
    ['Download/c.pdf', 'Documents/.c.pdf'],
    ['Download/c.pdf', '.private/c.pdf'],
    ['Download/c.pdf', 'Android/data/com.x/c.pdf'],
    ['Documents/c.pdf', 'Backups/May/c.pdf'],
  ])('%s never goes for %s', async (real, other) => {
    for (const files of [twins(real, other), twins(other, real)])
      expect((await selections(files)).flat()).not.toContain(real);
  });

  test.each(['Documents/c.pdf.bak', 'Documents/c2.jpg', 'Work/tmp/c.pdf'])(
    'the guard does not take %s for it, even in a protected folder',
    async other => {
      const phone = await searched(twins('Download/c.pdf', other, 'Papers/c.pdf'));
      await protect(phone, other.split('/')[0]);
      phone.tree.remove(phone.at('Papers/c.pdf'));
      expect((await removeSelected(phone)).failures).toEqual([
        { path: phone.at('Download/c.pdf'), reason: 'KEPT_COPY_CHANGED' },
      ]);
    }
  );
});

test("an app's dated backups lose nothing, to duplicates or to suggestions", async () => {
  const [first, second] = ['2026-01-01', '2026-02-01'].map(day => `NeoBackup/com.x/${day}`);
  const phone = await searched({
    ...twins(`${first}/base.apk`, `${second}/base.apk`),
    ...others(`${first}/data.tar.gz`, `${second}/data.tar.gz`),
  });
  expect([groupsOf(phone).length, selectionsOf(phone), phone.listed('installers')]).toEqual([
    1,
    [[], []],
    [],
  ]);
});

describe('audio', () => {
  const album = (name, tracks, age = 0) =>
    Object.fromEntries([...tracks].map(track => [`${name}/${track}.mp3`, copy(age, track)]));

  test('goes as a whole folder when one other has it all, though that one is older', async () =>
    expect(await selections({ ...album('Part', '12', 1), ...album('Full', '123') })).toEqual([
      [],
      ['Part/1.mp3', 'Part/2.mp3'],
    ]));

  test('stays when its tracks are spread over two other folders', async () =>
    expect(
      await selections({ ...album('Mix', '12'), ...album('A', '134', 1), ...album('B', '256', 1) })
    ).toEqual([[], []]));

  test('leaves one of two equal albums whole, though a third has one of its tracks', async () => {
    const [, goes] = await selections({
      ...album('A', '12', 1),
      ...album('B', '12'),
      ...album('Hits', '189', 2),
    });
    expect(goes).toEqual(['B/1.mp3', 'B/2.mp3']);
  });

  test('does not count on a folder whose own copies go', async () => {
    const [, goes] = await selections({
      ...album('A', '12'),
      ...album('Download', '123', 1),
      ...album('Hits', '19', 2),
    });
    expect(goes).toEqual(['Download/1.mp3', 'Download/2.mp3']);
  });

  test('goes beside its twin in an album that keeps the track', async () => {
    const files = {
      ...album('A', '12', 1),
      'A/1 (1).mp3': copy(0, '1'),
      ...album('Hits', '19', 2),
    };
    expect(await selections(files)).toEqual([['A/1 (1).mp3'], ['A/1 (1).mp3']]);
  });
});

describe('protection only turns a Remove into a Keep', () => {
  test("the camera's copy stays beside a protected one", async () => {
    const phone = await searched(twins('DCIM/Camera/a.jpg', 'Pictures/To print/a.jpg'));
    await protect(phone, 'Pictures');
    expect(selectionsOf(phone)).toEqual([[], []]);
  });

  test('and on the sample phone', async () => {
    const sample = createSamplePhone().tree;
    const phone = new MemoryPhone();
    for (const folder of ['DCIM', 'Pictures', 'Android'].map(phone.at))
      phone.tree.put(folder, sample.find(folder));
    await (await phone.launch()).tools.duplicates.find();
    const inFolder = folder =>
      selectionsOf(phone)
        .flat()
        .filter(path => path.startsWith(folder));
    expect(inFolder('Pictures/')).toHaveLength(12);
    await protect(phone, 'Pictures');
    expect([inFolder('DCIM/'), inFolder('Pictures/')]).toEqual([[], []]);
  }, 120_000);

  test('a file with two paths stays while either is protected', async () => {
    const phone = await launchWith(twins('Old/a.jpg', 'Trips/a.jpg'));
    phone.tree.put(phone.at('View'), phone.node('Old'));
    const { duplicates } = phone.tools;
    const [{ id }] = (await duplicates.find()).groups;
    await protect(phone, 'View');
    expect(await duplicates.setMark(id, phone.at('Old/a.jpg'), false)).toBe('PROTECTED_COPY');
    expect(selectionsOf(phone)).toEqual([[], []]);
  });
});

test('removing one copy turns no Keep into a Remove', async () => {
  const phone = await searched(twins('A/a.pdf', 'B/a.pdf', 'DCIM/a.jpg'));
  expect(planOf(phone).files).toEqual([]);
  await phone.remove('DCIM/a.jpg');
  expect([selectionsOf(phone), reasonsOf(phone, 'A/a.pdf')]).toEqual([[[], []], ['keptBefore']]);
});

test.each([
  ['Editor/image_cache/8f3a.jpg', []],
  ['Editor/thumbnails/8f3a.jpg', []],
  ['Editor/temp_files/8f3a.jpg', []],
  ['Editor/data/8f3a.jpg', ['Editor/data/.nomedia']],
  ['Editor/data/8f3a.jpg', ['Editor/.nomedia']],
  ['Sync/data/8f3a.jpg', ['Sync/.stignore', 'Sync/data/.nomedia']],
  ['Pictures/Other/a.dng', []],
])('a photo does not go for a newer %s, with %j', async (twin, around) => {
  const phone = await searched({ ...twins('Pictures/Wedding/a.jpg', twin), ...others(...around) });
  expect(selectionsOf(phone)).toEqual([[], []]);
});

test('an own photo does not become spare by being out of sight', async () =>
  expect(await selections(twins('Pictures/Geocache/a.jpg', 'Download/a.jpg'))).toEqual([[], []]));
