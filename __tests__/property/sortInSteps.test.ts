import * as fc from 'fast-check';

import { sortInSteps } from '@/services/platform/steps/sortInSteps';
import { runAtOnce } from '@/services/platform/steps/steps';

test('it sorts as Array.sort does, ties included', () => {
  const byKey = (a, b) => a.key - b.key;
  fc.assert(
    fc.property(fc.array(fc.nat(50), { maxLength: 3000, size: 'max' }), keys => {
      const items = keys.map((key, position) => ({ key, position }));
      expect(runAtOnce(sortInSteps(items, byKey))).toEqual([...items].sort(byKey));
    }),
    { seed: 15, numRuns: 40 }
  );
});
