/** The cache cleaner. */
export const cache = {
  clearSelected: 'Clear selected',
  protectedFiles_one: '{{count, number}} file in a folder that you protected',
  protectedFiles_other: '{{count, number}} files in a folder that you protected',
  privateCaches: 'Only an app itself, or Android’s Settings, can clear its private cache.',
  searching: 'Looking for caches',
  found_one: '{{count, number}} folder found',
  found_other: '{{count, number}} folders found',
  introTitle: 'Find cache folders',
  introBody: 'Apps make these files again when they need them.',
  emptyTitle: 'No reachable cache',
  emptyBody: 'The cache folders that this app can reach are empty.',
  thumbnails: 'Thumbnails',
  thumbnailsOf: '{{folder}} thumbnails',
  otherApps: {
    intro:
      'Android keeps most apps’ caches closed to this app, but can clear those on shared storage itself. It asks you first.',
    clear: 'Clear other apps’ caches',
    protected: 'These caches lie in Android/data, and you protected that or a folder in it.',
    answers: {
      cleared: 'Android cleared the caches.',
      failed: 'Android could not clear them all.',
      cancelled: 'Nothing was cleared.',
      unavailable:
        'This phone has no such dialog. Clear each app’s cache in Android’s Settings, under Apps.',
    },
    grew: 'Free space grew by {{size}}.',
    didNotGrow: 'Free space did not grow.',
  },
} as const;
