import { BACKUP_WORDS } from '@/services/storage/categories/tellingNames';
import { supersededBackups } from '@/services/storage/query/oldBackups';

import { copy, groupsOf, searched } from '../support/duplicates';

test.each(BACKUP_WORDS)('a folder with %s in its name is a backup, in any spelling', async word => {
  const spellings = [word, word.toUpperCase(), word.normalize('NFD')];
  const phone = await searched(
    Object.fromEntries(spellings.map((name, i) => [`My ${name} ${i}/a.jpg`, copy(i)]))
  );
  expect(groupsOf(phone)[0].copies.map(({ facts }) => facts.need)).toEqual(
    spellings.map(() => 'backup')
  );
});

test('only a backup that stays replaces another', () => {
  const files = [300, 160, 90, 50].map((sizeBytes, day) => ({
    path: `/Signal/signal-2025-01-0${day + 1}.backup`,
    sizeBytes,
    modifiedAt: day,
  }));
  expect(supersededBackups(files).map(({ sizeBytes }) => sizeBytes)).toEqual([300, 90]);
});
