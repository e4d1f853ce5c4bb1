import * as fc from 'fast-check';

import { NO_NARROWING } from '@/services/storage/query/narrowing';

import { DAY, scanned } from '../support/phone';
import { openList, openSheet, rowsOf } from '../support/selection';
import { SEEDED } from './trees';

const START = Date.UTC(2027, 0, 6, 12);
const PATHS = ['', 'A/', 'A/B/', 'C/'].flatMap(folder =>
  ['x.jpg', 'y.jpg', 'z.pdf'].map(name => folder + name)
);
const isUnder = (folder, path) => path.startsWith(`${folder}/`);

const realNow = Date.now;
afterEach(() => void (Date.now = realNow));

/** The plain model: the disk, what the app last saw of it, and a set of ticked paths. */
class Model {
  now = START;
  filter = {};
  ticked = new Set();
  disk = new Map(
    PATHS.map((path, i) => [path, { sizeBytes: 1 + (i % 2), modifiedAt: START - (i + 0.25) * DAY }])
  );
  known = new Map(this.disk);

  get listed() {
    const { type, before, since } = this.filter;
    return [...this.known.keys()].filter(path => {
      const age = (this.now - this.known.get(path).modifiedAt) / DAY;
      return (
        (!type || path.endsWith('jpg')) &&
        age > (before?.ago ?? 0) &&
        age < (since?.ago ?? Infinity)
      );
    });
  }

  set(name, isTicked) {
    for (const path of this.shown.filter(other => other === name || isUnder(name, other)))
      this.ticked[isTicked ? 'add' : 'delete'](path);
  }

  /** The app looks at these paths again. */
  learn(paths) {
    for (const path of paths) {
      const now = this.disk.get(path);
      if (JSON.stringify(now) !== JSON.stringify(this.known.get(path))) this.ticked.delete(path);
      if (now) this.known.set(path, now);
      else this.known.delete(path);
    }
    this.relist();
  }

  relist() {
    this.shown = this.listed;
    this.ticked = new Set(this.shown.filter(path => this.ticked.has(path)));
  }
}

const days = fc.option(
  fc.nat(12).map(ago => ({ ago, unit: 'day' })),
  { nil: undefined, freq: 2 }
);
const filters = fc.record({ type: fc.constantFrom(undefined, 'photo'), before: days, since: days });

/** Each step's input, and what it does to the app and to the model. */
const STEPS = {
  tick: [
    fc.tuple(fc.nat(), fc.nat(3)),
    ({ phone, list, model }, [number, chance]) => {
      const row = rowsOf(list)[number % rowsOf(list).length];
      if (!row) return;
      list.set([row], chance > 0);
      model.set(phone.relative(row), chance > 0);
    },
  ],
  selectAll: [
    fc.constant(null),
    ({ list, model }) => {
      list.dispatch({ type: 'all', seen: list.state.getState().ticked.list });
      model.ticked = new Set(model.shown);
    },
  ],
  filter: [
    fc.oneof(filters, fc.constant({})),
    async ({ list, model }, filter) => {
      list.choose({ ...NO_NARROWING, ...filter });
      if (JSON.stringify(filter) === JSON.stringify(model.filter)) return;
      Object.assign(model, { filter, ticked: new Set() }).relist();
      await list.settled();
    },
  ],
  sort: [
    fc.constantFrom('largest', 'largest', 'newest', 'oldest'),
    async ({ list, model }, sort) => {
      if (sort !== list.state.getState().ticked.list.sort) model.relist();
      list.choose({ sort });
      await list.settled();
    },
  ],
  wait: [
    fc.integer({ min: 1, max: 6 }),
    ({ model }, halfDays) => void (model.now += (halfDays * DAY) / 2),
  ],
  // Another app edits or deletes a file, or puts one back just as it was.
  write: [
    fc.tuple(fc.constantFrom(...PATHS), fc.nat(2)),
    ({ phone, model }, [path, sizeBytes]) => {
      const file = { ...new Model().disk.get(path), sizeBytes };
      phone.add(path, file);
      model.disk.set(path, file);
      if (sizeBytes > 0) return;
      phone.tree.remove(phone.at(path));
      model.disk.delete(path);
    },
  ],
  scan: [
    fc.constant(null),
    async ({ phone, list, model }) => {
      await phone.scan();
      model.learn(PATHS);
      await list.settled();
    },
  ],
  review: [
    fc.tuple(fc.array(fc.tuple(fc.nat(), fc.nat(3)), { maxLength: 4 }), fc.boolean()),
    async ({ phone, list, model, plans }, [taps, confirms]) => {
      const sheet = await openSheet(phone, list);
      const offered = sheet?.review.offered.files.map(phone.relative) ?? [];
      expect(new Set(offered)).toEqual(model.ticked);
      if (!sheet) return;
      for (const [number, chance] of taps) {
        const name = phone.relative(sheet.rows[number % sheet.rows.length]);
        sheet.set(name, chance === 0);
        model.set(name, chance === 0);
      }
      if (confirms) {
        let carriedOut = [];
        const summary = await sheet.review.confirm(plan => {
          carriedOut = plan.files.map(phone.relative);
          plans.push(plan);
          return phone.app.runner.confirm(plan);
        });
        expect(carriedOut.sort()).toEqual([...model.ticked].sort());
        for (const path of carriedOut)
          if (model.disk.get(path)?.sizeBytes === model.known.get(path).sizeBytes)
            model.disk.delete(path);
        if (summary) model.learn(carriedOut);
        expect(Object.keys(phone.contents()).sort()).toEqual([...model.disk.keys()].sort());
      }
      sheet.review.close();
      await list.settled();
    },
  ],
};

const steps = fc.oneof(
  ...[...Object.keys(STEPS), 'tick', 'tick', 'review'].map(name =>
    fc.tuple(fc.constant(name), STEPS[name][0])
  )
);

test('through any taps, filters, sorts, scans, hours and removals, a plan is what is ticked', async () => {
  const plans = [];
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { maxLength: 30, size: 'max' }), async sequence => {
      const model = new Model();
      model.relist();
      // Each look at the clock ends a slice, so taps wait in the queue as on a slow phone.
      let looks = 0;
      Date.now = () => model.now + 5 * looks++;
      const phone = await scanned(Object.fromEntries(model.disk));
      const world = { phone, model, plans, list: await openList(phone) };
      for (const [name, input] of [...sequence, ['review', [[], true]]])
        await STEPS[name][1](world, input);
    }),
    { ...SEEDED, numRuns: 300 }
  );
  expect(plans.filter(({ folders }) => folders.length > 0).length).toBeGreaterThan(50);
});
