/** Used space that no scan sees, and what can be done about it. */
export const notScanned = {
  onPhone:
    'Such space is usually Android itself, your apps, and what they have downloaded for themselves. No scan can look inside those.',
  onCard:
    "Such space is usually what apps keep to themselves here, and the file system's own records. No scan can look inside those.",
  alsoLeftOut:
    'The figure also holds the folders below. They were not measured, and could be any part of it.',
  leftOut: 'Left out of this scan',
  closedPaths_one: '{{count, number}} path that Android keeps closed',
  closedPaths_other: '{{count, number}} paths that Android keeps closed',
  hiddenFolders_one: '{{count, number}} hidden folder',
  hiddenFolders_other: '{{count, number}} hidden folders',
  unmeasured_one: '{{count, number}} hidden folder not measured',
  unmeasured_other: '{{count, number}} hidden folders not measured',
  turnsOnHidden: 'Scanning them turns on Show hidden files.',
  tooDeep_one: '{{count, number}} folder past depth {{depth, number}}',
  tooDeep_other: '{{count, number}} folders past depth {{depth, number}}',
  liftsDepth: 'Scanning them sets Scan depth to unlimited.',
  inAndroid: 'In Android',
  appsBySize: 'Apps by size',
  appsBySizeHint: 'Uninstall those that you no longer use',
  storageSettings: "Android's storage settings",
  noPage: "This phone would not open the page. Look for Storage in Android's Settings.",
  inApps: 'Inside your apps',
  // The words in each `where` are those of that app's own menus.
  places: {
    streaming: {
      title: 'Films, music and podcasts',
      where: 'In an app such as Netflix, YouTube or Spotify, look for Downloads.',
    },
    maps: {
      title: 'Maps',
      where: 'In Google Maps, tap your picture, then Offline maps.',
    },
    messengers: {
      title: 'Messengers',
      where:
        'In Telegram, open Settings, Data and Storage, then Storage Usage. WhatsApp and Signal have Manage storage in their settings.',
    },
  },
  examples: 'These are examples. This app does not look at which apps you have.',
} as const;
