import { extname } from 'node:path';

import * as fc from 'fast-check';

import { copy, groupsOf, planOf, selectedOf, toggleMark } from '../support/duplicates';
import { launchWith } from '../support/phone';
import { collidingFiles, SEEDED, trees } from './trees';

const normalised = groups => groups.map(paths => paths.sort().join('|')).sort();
const FEWER = { ...SEEDED, numRuns: 30 };

test('both modes give exactly the groups of a byte-by-byte comparison', () =>
  fc.assert(
    fc.asyncProperty(trees(collidingFiles), async tree => {
      const phone = await launchWith(tree, { showHidden: true });
      const byContent = new Map();
      for (const [path, content] of Object.entries(phone.contents())) {
        if (content !== '' && !path.includes('.trashed-'))
          byContent.set(content, [...(byContent.get(content) ?? []), path]);
      }
      for (const hashMode of ['partial', 'full']) {
        await phone.app.preferences.update({ hashMode });
        const { groups } = await phone.tools.duplicates.find();
        expect(normalised(groups.map(({ copies }) => copies.map(phone.relative)))).toEqual(
          normalised([...byContent.values()].filter(paths => paths.length > 1))
        );
      }
    }),
    FEWER
  ));

const action = fc.tuple(
  fc.constantFrom('toggle', 'toggle', 'toggle', 'rule', 'search', 'plan', 'confirm'),
  fc.nat(),
  fc.nat()
);

test('a copy of every content survives any sequence of choices, stale plans included', () =>
  fc.assert(
    fc.asyncProperty(
      trees(collidingFiles),
      fc.array(action, { maxLength: 30, size: 'max' }),
      async (tree, actions) => {
        const phone = await launchWith(tree, { showHidden: true });
        const contents = () => [...new Set(Object.values(phone.contents()))].sort();
        const before = contents();
        const { duplicates } = phone.tools;
        await duplicates.find();
        const plans = [];
        for (const [kind, first, second] of actions) {
          const groups = groupsOf(phone);
          const group = groups[first % groups.length];
          if (kind === 'toggle' && group)
            await toggleMark(phone, group, group.copies[second % group.copies.length].path);
          if (kind === 'plan') plans.push(planOf(phone));
          if (kind === 'rule') duplicates.setKeepRule(first % 2 ? 'newest' : 'original');
          if (kind === 'search') await duplicates.find();
          if (kind === 'confirm' && plans.length > 0)
            await phone.app.runner.confirm(plans[first % plans.length]);
        }
        for (const plan of plans) await phone.app.runner.confirm(plan);
        expect(contents()).toEqual(before);
      }
    ),
    FEWER
  ));

// Each folder and name says for itself whether a copy there is needed, apart from the app's rules.
const FOLDERS = {
  'DCIM/Camera': true,
  Trips: false,
  Saved: false,
  Download: false,
  'WhatsApp/Media': false,
  'Android/media/com.x/cache': false,
  'Backups/May': true,
  'Android/obb/g': true,
  '.vault/deep': true,
  'Sync/Work': true,
  'Code/docs': true,
  'Site/img': true,
  'Protected/deep': true,
};
const OUT_OF_SIGHT = /^(\.vault|Backups|Android)\//;
const SURROUNDINGS = { 'Sync/.stfolder/': 0, 'Code/.git/HEAD': 'ref', 'Site/index.html': 'page' };
const NAMES = {
  'a.jpg': false,
  'b.pdf': false,
  'c (1).mp4': false,
  'cover.jpg': true,
  CURRENT: true,
};
const placedCopy = fc.tuple(
  fc.constantFrom(...Object.keys(FOLDERS)),
  fc.constantFrom(...Object.keys(NAMES)),
  fc.nat(3),
  fc.nat(2)
);

test('default marks select no needed copy, and leave a twin in sight that opens alike', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(placedCopy, { minLength: 2, maxLength: 30, size: 'max' }),
      fc.constantFrom('newest', 'original'),
      async (copies, rule) => {
        const files = copies.map(([folder, name, content, age]) => [
          `${folder}/${name}`,
          copy(age, `${content}`),
        ]);
        const phone = await launchWith(
          { ...SURROUNDINGS, ...Object.fromEntries(files) },
          { showHidden: true }
        );
        await phone.app.protectedFolders.protect(phone.at('protected'));
        phone.tools.duplicates.setKeepRule(rule);
        await phone.tools.duplicates.find();

        const needed = copies
          .filter(([folder, name]) => FOLDERS[folder] || (NAMES[name] && folder !== 'Download'))
          .map(([folder, name]) => `${folder}/${name}`);
        const selected = selectedOf(phone);
        expect(selected.filter(path => needed.includes(path))).toEqual([]);
        for (const group of groupsOf(phone)) {
          const paths = group.copies.map(phone.relative);
          const proved = group.fates[rule].bestKept.map(phone.relative);
          expect(proved.length).toBeGreaterThan(0);
          for (const path of paths.filter(path => selected.includes(path))) {
            const isFit = twin =>
              !selected.includes(twin) &&
              !OUT_OF_SIGHT.test(twin) &&
              [extname(twin), ''].includes(extname(path));
            expect(proved.filter(twin => !isFit(twin))).toEqual([]);
          }
        }
      }
    ),
    { ...SEEDED, numRuns: 150 }
  ));
