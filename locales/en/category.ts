/** The five categories, and what a scan cannot see. */
export const category = {
  names: {
    media: 'Media',
    documents: 'Documents',
    downloads: 'Downloads',
    apps: 'Apps',
    other: 'Other',
  },
  otherFiles: 'Other files',
  notScanned: 'Not scanned',
  // Under a figure that gives the count.
  fileCaption_one: 'File',
  fileCaption_other: 'Files',
  change: 'Change',
  noChange: 'None',
  aboutApps:
    'Installers, and the app folders that Android lets this app read. Installed apps are counted under Other.',
  empty: 'This category is empty.',
  emptyUnlessHidden: 'Hidden files are listed only with Show hidden files on.',
  unscannedOnPhone:
    "This is your installed apps, their private data and Android's own files. No scan can see inside them, and they are not for cleaning here.",
  unscannedOnCard:
    "This is the data that apps keep to themselves here, and the file system's own records. No scan can see inside them.",
  alsoLeftOut: 'It also holds the folders below, which this scan left out.',
  storageSettings: "Android's storage settings",
  noStorageSettings: "This phone would not open the page. Look for Storage in Android's Settings.",
  leftOut: 'Left out of this scan',
  closedPaths_one: '{{count, number}} closed path',
  closedPaths_other: '{{count, number}} closed paths',
  hiddenFolders_one: '{{count, number}} hidden folder',
  hiddenFolders_other: '{{count, number}} hidden folders',
  turnsOnHidden: 'Scanning them turns on Show hidden files.',
  tooDeep_one: '{{count, number}} folder past depth {{depth, number}}',
  tooDeep_other: '{{count, number}} folders past depth {{depth, number}}',
  liftsDepth: 'Scanning them sets Scan depth to unlimited.',
} as const;
