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
  fromFolder: 'From a folder',
  nameRemoved: 'Name removed',
  partlyOverwritten: 'Partly overwritten',
  someItems_one: '{{done, number}} of {{count, number}} item',
  someItems_other: '{{done, number}} of {{count, number}} items',
  someItemsAtLeast_one: 'at least {{done, number}} of {{count, number}} item',
  someItemsAtLeast_other: 'at least {{done, number}} of {{count, number}} items',
  sizes: {
    delete: '{{size}} freed',
    trash: '{{size}} moved to the trash',
    restore: '{{size}} restored',
  },
  sizesAtLeast: {
    delete: 'at least {{size}} freed',
    trash: 'at least {{size}} moved to the trash',
    restore: 'at least {{size}} restored',
  },
  alreadyGone_one: '{{count, number}} was already gone',
  alreadyGone_other: '{{count, number}} were already gone',
  stayed_one: '{{count, number}} stayed as it was',
  stayed_other: '{{count, number}} stayed as they were',
  showFiles: 'Show files',
  showFilesOf: 'Show the files of {{title}}, {{time}}',
  receipt: {
    restore_one: 'Restore the {{count, number}} file still in the trash',
    restore_other: 'Restore the {{count, number}} files still in the trash',
    noneInTrash: 'The last scan has none of these in the trash.',
    needsScan: 'To restore what is still in the trash, scan the storage that it is on.',
    partial:
      'Not all are listed. An entry keeps up to {{total, number}} names, and none that you have shredded since.',
    kept: 'This list is kept for 30 days, or until you delete the entry.',
    goneTitle: 'No list of files',
    goneBody:
      'A list is kept for 30 days, for the latest 100,000 files, and only if there was room to save it.',
  },
  failed_one: '{{count, number}} failed',
  failed_other: '{{count, number}} failed',
  failedHeading_one: '{{count, number}} failed:',
  failedHeading_other: '{{count, number}} failed:',
  failure: '{{path}}: {{reason}}',
} as const;
