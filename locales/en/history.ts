/** The record of shreds and cleanups. */
export const history = {
  eyebrow: 'Kept only on this phone',
  kind: 'Kind of job',
  views: {
    shreds: {
      title: 'Shreds',
      emptyTitle: 'No shred jobs yet',
      emptyBody: 'Files that you destroy with the Shredder are listed here.',
    },
    cleanups: {
      title: 'Cleanups',
      emptyTitle: 'No cleanups yet',
      emptyBody: 'Each removal that you confirm is listed here, with its result.',
    },
  },
  clear: 'Clear history',
  deleteEntry: 'Delete entry',
  deleteAnyway: 'Delete anyway',
  onlyRecord_one:
    'History is the only record of {{count, number}} partly overwritten file still on this phone. Delete that record?',
  onlyRecord_other:
    'History is the only record of {{count, number}} partly overwritten files still on this phone. Delete that record?',
  swipeHint_one: 'Swipe an entry to delete it. The last one is kept.',
  swipeHint_other: 'Swipe an entry to delete it. The last {{count, number}} are kept.',
  statuses: {
    running: 'Running',
    done: 'Done',
    partial: 'Partly done',
    cancelled: 'Cancelled',
    failed: 'Failed',
  },
  fromLists: 'Files',
  nameRemoved: 'Name removed',
  partlyOverwritten: 'Partly overwritten',
  someItems_one: '{{done, number}} of {{count, number}} item',
  someItems_other: '{{done, number}} of {{count, number}} items',
  someItemsAtLeast_one: 'at least {{done, number}} of {{count, number}} item',
  someItemsAtLeast_other: 'at least {{done, number}} of {{count, number}} items',
  freed: '{{size}} freed',
  freedAtLeast: 'at least {{size}} freed',
  failed_one: '{{count, number}} failed',
  failed_other: '{{count, number}} failed',
  failedHeading_one: '{{count, number}} failed:',
  failedHeading_other: '{{count, number}} failed:',
  failure: '{{path}}: {{reason}}',
} as const;
