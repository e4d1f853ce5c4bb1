/** Android's trash, and the recycle bins of other apps. */
export const trash = {
  title: 'Trash',
  intro: 'These still take up space. Android may delete each one when its days are up.',
  emptyTitle: 'The trash is empty',
  emptyBody: 'What you move to the trash can be restored from here for 30 days.',
  restore: 'Restore',
  daysLeft_one: 'In trash, {{count, number}} day left',
  daysLeft_other: 'In trash, {{count, number}} days left',
  overdue: 'In trash, its days are up',
  inBinOf: 'Restore it in {{app}}',
  inUnknownBin: "In another app's bin",
  notOurs_one: "One of these is in another app's bin, and only that app can restore it.",
  notOurs_other:
    "{{count, number}} of these are in other apps' bins, and only those apps can restore them.",
} as const;
