import * as fc from 'fast-check';

import { runAtOnce } from '@/services/platform/steps/steps';
import { listFolder } from '@/services/storage/query/listFolder';
import { layOutLevel, MOST_TILES } from '@/services/tools/heatmap/heatmapLevel';
import { squarify } from '@/services/tools/heatmap/treemap';

import { manyFiles, MB, scanned } from '../support/phone';
import { SEEDED } from './trees';

const overlap = (a, b, axis, length) =>
  Math.max(0, Math.min(a[axis] + a[length], b[axis] + b[length]) - Math.max(a[axis], b[axis]));
const side = fc.integer({ min: 100, max: 900 });

test('areas are proportional, inside the bounds, and do not overlap', () =>
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 2e9 }), { minLength: 1, maxLength: 40, size: 'max' }),
      side,
      side,
      (sizes, width, height) => {
        const total = sizes.sort((a, b) => b - a).reduce((a, b) => a + b);
        const tiles = squarify(sizes, width, height);
        const bounds = { x: 0, y: 0, width, height };
        const shared = (a, b) => overlap(a, b, 'x', 'width') * overlap(a, b, 'y', 'height');
        tiles.forEach((tile, i) => {
          const area = (sizes[i] / total) * width * height;
          expect(tile.width * tile.height).toBeCloseTo(area, 4);
          expect(shared(tile, bounds)).toBeCloseTo(area, 4);
          expect(Math.max(0, ...tiles.slice(0, i).map(other => shared(tile, other)))).toBeLessThan(
            1e-4
          );
        });
      }
    ),
    { ...SEEDED, numRuns: 200 }
  ));

test('equal sizes come out square', () => {
  expect(squarify([1, 1, 1, 1], 200, 200).map(({ width, height }) => [width, height])).toEqual(
    Array(4).fill([100, 100])
  );
});

test('in a 50,000-entry folder, what is too small to tap is one tile', async () => {
  const { index } = await scanned({
    ...manyFiles(
      50_000,
      i => `${i}.jpg`,
      () => 1000
    ),
    'Big/a.mp4': 200 * MB,
  });
  expect(
    layOutLevel(
      runAtOnce(
        listFolder(index, index.folders.pathOf(0), MOST_TILES, { now: 0, protectedPaths: [] })
      ),
      360,
      500
    )
  ).toMatchObject([
    { sizeBytes: 200 * MB, band: 2, child: { itemCount: 1 } },
    { sizeBytes: 50 * MB, band: 1, child: null, mergedCount: 50_000 },
  ]);
});
