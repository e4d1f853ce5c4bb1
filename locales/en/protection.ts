/** Protected folders, and cards that can only be read. */
export const protection = {
  protect: 'Protect this folder',
  thisFolder: 'This folder is protected, so nothing here can be removed. Undo that in Settings.',
  folderAbove: '{{name}} is protected, so nothing here can be removed. Undo that in Settings.',
  tooLateForShred:
    'The shred of {{name}} began before you protected its folder, so that file is still being destroyed. The rest of the folder is protected.',
  lost: 'The protected folder {{name}} cannot be found on {{volume}}.',
  severalLost_one:
    '{{count, number}} protected folder cannot be found. The first is {{name}} on {{volume}}.',
  severalLost_other:
    '{{count, number}} protected folders cannot be found. The first is {{name}} on {{volume}}.',
  ifMoved: 'If you moved it, protect it again where it is now.',
  keep: 'Keep protection',
  end: 'End protection',
  problems: {
    unsaved:
      'Your list of protected folders could not be saved. The last change holds only until the app closes.',
    unreadable:
      'Your list of protected folders could not be read. Nothing can be removed until it is read, or you start a new list.',
  },
  readAgain: 'Read it again',
  startAgain: 'Start a new list',
  readOnlyCard:
    'This Android version lets apps only read a card, so nothing on it can be removed here. Android’s Files app can do it.',
} as const;
