import * as fc from 'fast-check';

import { planOf } from '@/services/operations/selection/listPlan';
import { nothingTickedIn, reduceTicks } from '@/services/operations/selection/listTicks';
import { runAtOnce } from '@/services/platform/steps/steps';
import { CAMERA, SCREENSHOTS } from '@/services/storage/categories/sources';
import { fileListOf } from '@/services/storage/query/fileList';
import { partsOf } from '@/services/storage/query/parts';
import { seededRandom } from '@/simulator/seededRandom';

import { DAY, launchWith } from '../support/phone';
import { SEEDED } from './trees';

// The plain model: each folder and extension says for itself what it is.
const FOLDERS = {
  'DCIM/Camera': { source: CAMERA },
  'Pictures/Screenshots': { source: SCREENSHOTS },
  'Android/media/com.whatsapp/Média': { source: 'WhatsApp', isOfApp: true },
  Download: { source: null, isDownload: true },
  'Download/deep': { source: null, isDownload: true },
  'Keep/deep': { source: null },
  Trips: { source: null },
  'Trips 2': { source: null },
  'Trips/J': { source: null },
};
const EXTENSIONS = {
  jpg: ['photo', 'media'],
  MP4: ['video', 'media'],
  pdf: ['pdf', 'documents'],
  apk: ['installer', 'apps'],
  part: ['unfinished', 'other'],
};
const STEMS = {
  IMG: 'img',
  Résumé: 'resume',
  'Re\u0301sume\u0301': 'resume',
  'STRAẞE (1)': 'strasse (1)',
  'İzmir.*': 'izmir.*',
  '旅行🐊': '旅行🐊',
};
const SEARCHES = {
  '': '',
  img: 'img',
  RÉSU: 'resu',
  'sume ': 'sume',
  'straße (': 'strasse (',
  '.*': '.*',
  '🐊': '🐊',
  '1.': '1',
  'jpg_2/IMG': 'img 2 jpg',
  '/': '/',
  iz: 'iz',
  none: 'none',
};
const NOW = Date.UTC(2027, 0, 6, 12);
const olderThan = (file, days) => file.modifiedAt < NOW - days * DAY;
const SUGGESTIONS = {
  installers: file => file.type === 'installer',
  oldDownloads: file => file.category === 'downloads',
  oldChatMedia: file => file.source === 'WhatsApp' && file.category === 'media',
  oldScreenshots: file => file.source === SCREENSHOTS && file.type === 'photo',
  unfinishedDownloads: file => file.type === 'unfinished',
};
const DAYS_UNTIL_OLD = {
  oldDownloads: 184,
  oldChatMedia: 365,
  oldScreenshots: 92,
  unfinishedDownloads: 7,
};
const KEYS = {
  largest: file => file.sizeBytes,
  newest: file => file.modifiedAt,
  oldest: file => -file.modifiedAt,
};

/** With few `values`, most files share their size and their time with many others. */
function modelOf(seed, count, values) {
  const random = seededRandom(seed);
  const pick = table => Object.keys(table)[Math.floor(random() * Object.keys(table).length)];
  return Array.from({ length: count }, (_, i) => {
    const [folder, stem, extension] = [FOLDERS, STEMS, EXTENSIONS].map(pick);
    const { source, isDownload, isOfApp } = FOLDERS[folder];
    const [type, byType] = EXTENSIONS[extension];
    const isHidden = random() < 0.05;
    return {
      path: `${folder}/${isHidden ? '.' : ''}${stem}${i}.${extension}`,
      plainName: `${STEMS[stem]}${i}.${extension.toLowerCase()}`,
      category: isDownload ? 'downloads' : isOfApp && byType === 'other' ? 'apps' : byType,
      isProtected: folder.startsWith('Keep'),
      sizeBytes: Math.floor(random() * values) * (800 / values),
      // Half a day off any cut-off, so that summer time cannot matter.
      modifiedAt: NOW - (Math.floor(random() * values) * (800 / values) + 0.5) * DAY,
      isHidden,
      type,
      source,
    };
  });
}

const optional = arbitrary =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary, weight: 1 });
const oneOf = values => optional(fc.constantFrom(...values));
const filters = fc.record({
  category: oneOf(['media', 'documents', 'downloads', 'apps', 'other']),
  suggestion: oneOf(Object.keys(SUGGESTIONS)),
  type: oneOf(['photo', 'video', 'pdf']),
  source: oneOf([CAMERA, 'WhatsApp', null]),
  before: optional(fc.nat(800).map(ago => ({ ago, unit: 'day' }))),
  since: optional(fc.nat(800).map(ago => ({ ago, unit: 'day' }))),
  largerThan: optional(fc.nat(1000)),
  search: fc.option(fc.constantFrom(...Object.keys(SEARCHES)), { nil: undefined, freq: 2 }),
  folder: oneOf(['Download', 'Keep', 'Android']),
});

function passes(file, filter) {
  const isAs = key => filter[key] === undefined || filter[key] === file[key];
  return (
    !file.isHidden &&
    ['category', 'type', 'source'].every(isAs) &&
    (!filter.suggestion || (SUGGESTIONS[filter.suggestion](file) && !file.isProtected)) &&
    olderThan(file, filter.before?.ago ?? DAYS_UNTIL_OLD[filter.suggestion] ?? 0) &&
    !olderThan(file, filter.since?.ago ?? Infinity) &&
    file.sizeBytes > (filter.largerThan ?? -1) &&
    SEARCHES[filter.search ?? ''].split(' ').every(word => file.plainName.includes(word)) &&
    (!filter.folder || file.path.startsWith(`${filter.folder}/`))
  );
}

const totalOf = files => ({
  fileCount: files.length,
  bytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
});

test.each([
  [30, 800],
  [5000, 800],
  [5000, 2],
])(
  'every query over %d files of %d sizes and times gives what a plain filter and sort do',
  async (count, values) => {
    const model = modelOf(count, count, values);
    const phone = await launchWith(Object.fromEntries(model.map(file => [file.path, file])));
    await phone.app.protectedFolders.protect(phone.at('keep'));
    await phone.scan();
    await phone.launch();
    const context = { ...phone.context, now: NOW };

    fc.assert(
      fc.property(
        filters,
        fc.constantFrom(...Object.keys(KEYS)),
        fc.constantFrom(1, 100, 6000),
        fc.boolean(),
        (chosen, sort, rowCount, isAll) => {
          const filter = { ...chosen, beneath: chosen.folder && [phone.at(chosen.folder)] };
          const list = runAtOnce(fileListOf(phone.index, { filter, sort, rowCount }, context));
          const expected = model
            .filter(file => passes(file, chosen))
            .sort((a, b) => KEYS[sort](b) - KEYS[sort](a) || (a.path < b.path ? -1 : 1));
          const { fileCount, bytes } = list.matches;
          expect({ fileCount, bytes }).toEqual(totalOf(expected));
          expect(list.rows.map(phone.relative)).toEqual(
            expected.slice(0, rowCount).map(({ path }) => path)
          );
          expect(list.hasMore).toBe(expected.length > rowCount);

          const { types, sources } = runAtOnce(partsOf(list.matches));
          for (const { value, ...total } of types)
            expect(total).toEqual(totalOf(expected.filter(file => file.type === value)));
          for (const { value, ...total } of sources)
            expect(total).toEqual(totalOf(expected.filter(file => file.source === value)));

          // A tap on every third row, with or without Select all before it.
          const tapped = list.rows.filter((_, position) => position % 3 === 0);
          const tappedPaths = new Set(tapped.map(phone.relative));
          const ticked = [
            { type: isAll ? 'all' : 'cleared', seen: list },
            { type: 'items', items: tapped, isTicked: !isAll },
          ].reduce((state, action) => runAtOnce(reduceTicks(state, action)), nothingTickedIn(list));
          const plan = runAtOnce(planOf(ticked));
          const wanted = expected.filter(
            file => !file.isProtected && isAll !== tappedPaths.has(file.path)
          );
          expect(plan.files.map(phone.relative).sort()).toEqual(
            wanted.map(({ path }) => path).sort()
          );
        }
      ),
      { ...SEEDED, numRuns: 250 }
    );
  }
);
