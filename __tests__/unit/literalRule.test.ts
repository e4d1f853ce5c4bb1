import { spawnSync } from 'node:child_process';

import { projectPath } from '@/scripts/lib/project';

const REFUSED = [
  '<Text>hello</Text>',
  "<Text>{isOn ? 'on' : name}</Text>",
  '<Button title="Scan" />',
  '<Button title="OK" />',
  '<View aria-label="close" />',
  "<Row lines={[isGone && 'gone']} />",
  "<Row control={{ accessibilityHint: 'protected' }} />",
  "const TITLE = 'All files'",
  "const NOTES = { gone: 'already gone' }",
  "function Card({ heading = 'Scanning' }) {}",
  'const total = `${count} files`',
];
const ALLOWED = [
  "import { Row } from '@/components/ui/Row'",
  '<Button kind="softDanger" icon="time-outline" title={t(\'common.cancel\')} />',
  "<Text>{t(side === 'before' ? 'filters.age' : `filters.pickDate.${side}`)}</Text>",
  "<Banner message={code === 'PROTECTED' ? null : false} />",
  'router.push(`/category/${id}`)',
];

test.each(['app', 'components', 'hooks'])('lint refuses words in %s/, and lets ids be', layer => {
  const lines = [...ALLOWED, ...REFUSED];
  const { stdout } = spawnSync(
    projectPath('node_modules/.bin/eslint'),
    ['--format', 'json', '--stdin', '--stdin-filename', `${layer}/Sample.tsx`],
    { cwd: projectPath(), input: lines.join(';\n'), encoding: 'utf8' }
  );
  const refused = JSON.parse(stdout)[0]
    .messages.filter(({ message }) => message.includes('catalogue'))
    .map(({ line }) => lines[line - 1]);
  expect(refused).toEqual(REFUSED);
});
