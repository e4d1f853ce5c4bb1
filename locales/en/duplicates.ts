/** The duplicate finder. */
export const duplicates = {
  introTitle: 'Find identical files',
  introBody:
    'Files are compared by their contents, not their names. One copy of each always stays.',
  emptyTitle: 'No duplicates',
  emptyBody: 'No two scanned files have the same contents.',
  phases: {
    size: 'Size grouping',
    partial: 'Partial hash',
    full: 'Full hash',
  },
  progress_one: '{{done, number}} of {{count, number}} file',
  progress_other: '{{done, number}} of {{count, number}} files',
  searched: 'Searched {{volume}} {{age}}.',
  behindScan: 'Scan again to include what is new.',
  skipped_one: 'Skipped {{count, number}} file that could not be read or had changed.',
  skipped_other: 'Skipped {{count, number}} files that could not be read or had changed.',
  keep: 'Keep',
  remove: 'Remove',
  rules: {
    newest: 'Original and newest',
    original: 'Only the original',
  },
  frees: 'frees {{size}}',
  keptAsNewest_one:
    'In {{count, number}} group the spare copy is also the newest, so it stays. “{{choice}}” frees {{size}} from it.',
  keptAsNewest_other:
    'In {{count, number}} groups the spare copy is also the newest, so it stays. “{{choice}}” frees {{size}} from them.',
  groups_one: '{{count, number}} group.',
  groups_other: '{{count, number}} groups.',
  howChosen:
    'Only plainly spare copies are chosen for you, and a group that you changed keeps your marks.',
  leaveAllOut: 'Leave all out',
  copies_one: '{{count, number}} copy',
  copies_other: '{{count, number}} copies',
  row: {
    size_one: '{{count, number}} copy, {{size}} each',
    size_other: '{{count, number}} copies, {{size}} each',
    reclaimable: '{{size}} reclaimable',
    nothingToRemove: 'Nothing to remove. {{reasons}}',
    leftOut: 'Left out, so every copy stays.',
    tick: 'Remove the spare copies of {{name}}',
  },
  // A copy is named by its folder, or by its path where its name differs from the row's.
  places: {
    lies: {
      folder: {
        alone: 'In {{place}}',
        andMore_one: 'In {{place}}, and {{count, number}} more',
        andMore_other: 'In {{place}}, and {{count, number}} more',
      },
    },
    stays: {
      folder: {
        alone: 'Stays: in {{place}}',
        andMore_one: 'Stays: in {{place}}, and {{count, number}} more',
        andMore_other: 'Stays: in {{place}}, and {{count, number}} more',
      },
    },
    goes: {
      folder: {
        alone: 'Goes: in {{place}}',
        andMore_one: 'Goes: in {{place}}, and {{count, number}} more',
        andMore_other: 'Goes: in {{place}}, and {{count, number}} more',
      },
      path: {
        alone: 'Goes: {{place}}',
        andMore_one: 'Goes: {{place}}, and {{count, number}} more',
        andMore_other: 'Goes: {{place}}, and {{count, number}} more',
      },
    },
  },
  group: {
    title: 'Identical copies',
    emptyTitle: 'No extra copies left',
    emptyBody: 'Go back to see the other groups.',
    copies: 'Copies',
    each: 'Each',
    reclaimable: 'Reclaimable',
    leftOut:
      "You left this group out of the list's selection. Only the button here removes from it.",
  },
  yourChoice: 'Your choice',
  keptAs: {
    protected: 'In a protected folder',
    camera: "The camera's copy",
    original: 'The original',
    newest: 'The newest',
    hiddenFolder: 'In a hidden folder',
    appData: "In an app's own folder",
    synced: 'In a synced folder',
    repository: 'In a repository',
    gameSave: 'In a saved game',
    website: 'Part of a saved web page',
    albumArt: 'Album art',
    sidecar: 'Beside a file that belongs with it',
    appFile: 'A file that an app may need',
    backup: 'Part of a backup',
    pair: 'One of a pair with the same name',
    album: 'Part of an album or a set of recordings',
    filed: 'Put away in a folder of yours',
    noTwin: 'No other copy is sure to take its place',
    keptBefore: 'Kept before another copy went',
  },
} as const;
