/** The tabs, the tools' names, and the screens for a failure of the whole app. */
export const shell = {
  tabs: {
    index: 'Storage',
    history: 'History',
    settings: 'Settings',
  },
  tools: {
    duplicates: 'Duplicates',
    heatmap: 'Heatmap',
    emptyFolders: 'Empty folders',
    cache: 'Cache',
    shredder: 'Shredder',
  },
  launchFailed: 'Storage could not be read',
  crashTitle: 'Something went wrong',
  crashBody:
    'This screen could not be shown. The details stay on this phone, and name none of your files.',
  shareDetails: 'Share the details',
} as const;
