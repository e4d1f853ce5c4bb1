/** What changed: the files that are new, and the folders that grew. */
export const changes = {
  title: 'What changed',
  newFiles: 'New files',
  newIn: 'New in {{folder}}',
  newSince: 'New since {{day}}',
  amountSince: '{{size}} new since {{day}}',
  mostly: 'Most in {{folder}}',
  grewMost: 'The folders that grew most since the scan of {{time}}.',
  noneGrew: 'No folder has grown since the scan of {{time}}.',
  apartFrom: 'Apart from {{folders}}',
  removed: '{{removed}} here was removed or replaced, so it grew by {{size}}.',
  hidden: 'Hidden files hold {{size}} of this.',
  emptyTitle: 'Nothing new to list',
  emptyBody:
    'A file is new when a scan finds it and the scan before did not, or found it with another size.',
  chart: {
    title: 'Used space',
    summary: 'Used space went from {{first}} to {{last}}',
    cleanups_one: 'A cleanup freed {{size}}',
    cleanups_other: '{{count, number}} cleanups freed {{size}}',
    kept_one: 'The last scan of a volume is kept.',
    kept_other: 'The last {{count, number}} scans of a volume are kept.',
  },
} as const;
