/** Worth a look: each list's title, its chip, and what to know before deleting. */
export const suggestions = {
  title: 'Worth a look',
  emptyTitle: 'All cleared',
  emptyBody: 'Nothing is left to suggest.',
  emptyListBody: 'None of these is left to suggest.',
  sections: {
    replaceable: 'Safest first',
    own: 'With files of your own',
    more: 'More ways',
  },
  asLastTime: 'Tick the same as last time',
  partTicked_one: '{{count, number}} ticked, {{size}}',
  partTicked_other: '{{count, number}} ticked, {{size}}',
  kept_one: 'You kept {{count, number}} of them',
  kept_other: 'You kept {{count, number}} of them',
  together: 'The app’s suggestions come to {{size}}.',
  overlap: 'Their rows add up to {{size}} more, because some files are in more than one.',
  leftOut:
    'They leave out protected and synced folders, and backups other than older chat backups.',
  camera: {
    title: 'From your camera',
    files_one: '{{count, number}} camera file',
    files_other: '{{count, number}} camera files',
    select: 'Select {{name}} from your camera',
    notCounted: 'These may be your only copies, so the dashboard’s figure leaves them out.',
    advice: 'These may be your only copies. Save any that you want somewhere else first.',
  },
  notNewest: 'Not the newest',
  lists: {
    installers: {
      title: 'Installers',
      rule: 'Installers',
      advice:
        'An installed app does not need its installer. Keep any that you could not get again.',
    },
    trash: {
      title: 'Files in the trash',
      rule: 'In the trash',
      advice: 'These were put in the trash, and take up space until it is emptied.',
    },
    oldDownloads: {
      title: 'Old downloads',
      rule: 'Downloads',
      advice: 'Keep any that you could not download again.',
    },
    largeVideos: {
      title: 'Videos over 500 MB',
      rule: 'Videos',
      advice: "Your camera's videos are not in this list. Keep any that you could not get again.",
    },
    oldChatMedia: {
      title: 'Old chat media',
      rule: 'From messengers',
      advice: 'A chat can no longer show what you delete here.',
    },
    oldScreenshots: {
      title: 'Old screenshots',
      rule: 'Screenshots',
      advice: 'Look out for tickets, codes and receipts.',
    },
    oldChatBackups: {
      title: 'Older chat backups',
      rule: 'Chat backups',
      advice:
        'A later backup has replaced each of these. The current and newest ones are never listed.',
    },
    unfinishedDownloads: {
      title: 'Unfinished downloads',
      rule: 'Unfinished',
      advice: 'A download cannot go on once its file is deleted.',
    },
    bursts: {
      title: 'Shots taken together',
      rule: 'Seconds apart',
      advice: 'The pictures were not compared. Tap one to choose.',
    },
    oldCameraVideos: {
      title: 'Old camera videos',
      rule: 'Videos',
      advice: 'Tick some or all, then tap Move. Each keeps its folder, name and date.',
    },
    oldCameraPhotos: {
      title: 'Old camera photos',
      rule: 'Photos',
      advice: 'Tick some or all, then tap Move. Each keeps its folder, name and date.',
    },
  },
} as const;
