import * as fc from 'fast-check';

import { planForGroups } from '@/services/duplicates/groups';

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
        expect(normalised(groups.map(({ members }) => members.map(phone.relative)))).toEqual(
          normalised([...byContent.values()].filter(paths => paths.length > 1))
        );
      }
    }),
    FEWER
  ));

const action = fc.tuple(
  fc.constantFrom('toggle', 'toggle', 'toggle', 'plan', 'confirm'),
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
          const { groups } = duplicates.state.getState().result;
          const group = groups[first % groups.length];
          if (kind === 'toggle' && group)
            duplicates.toggleKeep(group.id, group.members[second % group.members.length].path);
          if (kind === 'plan') plans.push(planForGroups(groups));
          if (kind === 'confirm' && plans.length > 0)
            await phone.app.cleaner.confirm(plans[first % plans.length]);
        }
        for (const plan of plans) await phone.app.cleaner.confirm(plan);
        expect(contents()).toEqual(before);
      }
    ),
    FEWER
  ));
