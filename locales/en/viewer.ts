/** The full-screen viewer. To mark a file is to tick it. */
export const viewer = {
  title: 'Viewer',
  close: 'Close the viewer',
  openElsewhere: 'Open in another app',
  stepBack: 'Step back',
  keep: 'Keep',
  mark: 'Mark',
  keepOnly: 'Keep this one',
  keepOnlyLabel: 'Keep this one, and mark the others taken with it',
  shot: 'Shot {{done, number}} of {{total, number}} taken together',
  isMarked: 'Marked',
  barriers: {
    protected: 'Protected',
    readOnly: 'Read only',
  },
  hint: 'Swipe up to mark. Nothing is removed here.',
  marked_one: '{{count, number}} marked, {{size}}',
  marked_other: '{{count, number}} marked, {{size}}',
  review: 'Review',
  atEnd: 'That was the last one.',
  problems: {
    unsupported: 'This file cannot be shown here.',
    damaged:
      'This file could not be shown. It may be damaged, or in a format that this phone lacks.',
    missing: 'This file is no longer here. It was moved or removed after the last scan.',
  },
} as const;
