/** Lists that the user has saved under a name. */
export const savedLists = {
  title: 'Your lists',
  save: 'Save this list',
  edit: 'Rename or remove this list',
  name: 'Name',
  confirm: 'Save',
  remove: 'Remove this list',
  about:
    'It stands in Worth a look with the files that match on that day, and never removes anything by itself.',
  filesStay: 'Removing the list leaves its files where they are.',
  saved: 'Saved. You will find it under Free up space.',
  emptyTitle: 'Nothing matches today',
  emptyBody: 'Files will show here when a scan finds some that match.',
  problems: {
    noName: 'Give the list a name.',
    longName: 'A name can have up to {{longest, number}} characters.',
    takenName: 'Another list has this name.',
    tooMany: 'You can keep {{most, number}} lists. Remove one first.',
    notSaved: 'This could not be saved. Free some space, and try again.',
  },
} as const;
