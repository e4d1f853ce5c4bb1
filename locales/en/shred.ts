/** The shredder. */
export const shred = {
  introTitle: 'Destroy a file',
  introBody: 'The shredder overwrites a file’s contents, then deletes it.',
  bestEffort:
    'Flash storage may keep old copies where no app can reach them, so overwriting is best-effort.',
  choose: 'Choose file',
  passesTitle: 'Passes',
  passes_one: '{{count, number}} pass',
  passes_other: '{{count, number}} passes',
  prompt: 'Type {{word}} to confirm',
  warning: 'The file is destroyed from the first write. Cancelling does not bring it back.',
  start: 'Shred file',
  startAnyway: 'Shred anyway',
  pass: 'Pass {{current, number}}/{{total, number}}',
  finishing: 'Finishing',
  running: 'Shredding a file',
  done: '{{name}} was overwritten and deleted.',
  stoppedDamaged: '{{reason}}. The file is partly overwritten.',
  stoppedUntouched: '{{reason}}. This attempt wrote nothing to it.',
  mayBeLeft: '{{reason}}. The overwritten file may be left, under its own name or as {{name}}',
} as const;
