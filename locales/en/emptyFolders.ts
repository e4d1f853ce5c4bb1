/** The empty folder finder. */
export const emptyFolders = {
  searching: 'Looking for empty folders',
  introTitle: 'Find empty folders',
  emptyTitle: 'No empty folders',
  emptyBody:
    'None in what was scanned. Standard folders such as DCIM and Download are never offered.',
  found_one: '{{count, number}} empty folder. Ticking one also ticks those inside it.',
  found_other: '{{count, number}} empty folders. Ticking one also ticks those inside it.',
} as const;
