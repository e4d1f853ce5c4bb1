/** A scan's progress, its age and its gaps. */
export const scan = {
  start: 'Scan',
  again: 'Scan again',
  wider: {
    hidden: 'Scan with hidden folders',
    deep: 'Scan at full depth',
  },
  harmless: 'A scan only reads names and sizes. It changes nothing.',
  running: 'Scanning',
  runningFor: {
    duplicates: 'Scanning for Duplicates',
    emptyFolders: 'Scanning for Empty folders',
  },
  opening: 'Opening the last scan',
  needed: 'This needs a scan',
  volumeRemoved: '{{volume}} was removed',
  reachedLimit:
    'The scan stopped at its limit of 2,000,000 files and folders, and kept what it had found.',
  cancelled: 'This scan was cancelled before it ended, so files are missing here.',
  laterOne: {
    cancelled: 'The last scan was cancelled, so these figures are from an earlier one.',
    failed: 'The last scan failed, so these figures are from an earlier one.',
  },
  tooDeep: 'This scan stopped at depth {{depth, number}}, so all that lies deeper is missing here.',
  scanned: 'Scanned {{age}}.',
  // Each fills the `age` of a sentence about a scan.
  justNow: 'just now',
  onDate: 'on {{time}}',
  ago: {
    minute_one: 'a minute ago',
    minute_other: '{{count, number}} minutes ago',
    hour_one: 'an hour ago',
    hour_other: '{{count, number}} hours ago',
    day_one: 'a day ago',
    day_other: '{{count, number}} days ago',
    month_one: 'a month ago',
    month_other: '{{count, number}} months ago',
    year_one: 'a year ago',
    year_other: '{{count, number}} years ago',
  },
} as const;
