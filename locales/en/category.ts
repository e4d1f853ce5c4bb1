/** The five categories. */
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
  installedApps: 'Installed apps are not listed here',
  aboutApps:
    'Installers, and the app folders that Android lets this app read. Installed apps are counted under Other.',
  empty: 'This category is empty.',
  emptyUnlessHidden: 'Hidden files are listed only with Show hidden files on.',
} as const;
