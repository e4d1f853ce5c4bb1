/** The map of folder sizes. */
export const heatmap = {
  openInList: 'Open in list',
  emptyTitle: 'Nothing to draw',
  emptyBody: 'The scan found nothing here that takes up space.',
  scanning: 'Scanning. Keep the app open.',
  tapHint: 'Tap a folder to look inside.',
  holdHint: 'Hold anything for its details.',
  otherItems_one: '{{count, number}} other item',
  otherItems_other: '{{count, number}} other items',
  under: 'Under {{size}}',
  from: '{{size}}+',
} as const;
