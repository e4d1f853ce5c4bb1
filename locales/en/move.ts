/** Moving files to another volume. `volume` is a name such as "SD card". */
export const move = {
  action: 'Move',
  way: 'Move to {{volume}}',
  wayNote: 'Frees {{size}} here, and keeps every file',
  to: 'To',
  freeAfterwards: 'Free afterwards',
  measuring: 'Looking for files that {{volume}} has already.',
  doesNotFit: '{{volume}} is {{size}} short. Untick some files, or free space there first.',
  appMisses: '{{app}} will no longer find its files.',
  appsMiss: 'These apps will no longer find their files: {{apps}}.',
  unsynced_one:
    'One leaves a synced folder. The sync app will no longer find it, and may remove it from your other devices.',
  unsynced_other:
    '{{count, number}} leave a synced folder. The sync app will no longer find them, and may remove them from your other devices.',
  keepItIn: 'Each file leaves only once its copy is proved. Keep the card or drive in.',
  left: {
    second_one: 'About {{count, number}} second left',
    second_other: 'About {{count, number}} seconds left',
    minute_one: 'About {{count, number}} minute left',
    minute_other: 'About {{count, number}} minutes left',
  },
  wereThere_one: 'One was there already, and was not copied again.',
  wereThere_other: '{{count, number}} were there already, and were not copied again.',
  back: 'Move back',
  backAll_one: 'Move {{count, number}} file back',
  backAll_other: 'Move {{count, number}} files back',
  noneLeft: 'None of these is where the move put it any more.',
  movedTo: 'To {{volume}}',
  suggested: 'To move, not to delete',
  suggestedNote: 'Moving these to a card or a drive frees space on the phone, and loses nothing.',
} as const;
