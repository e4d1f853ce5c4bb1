/** Asking for storage access, and doing without it. */
export const access = {
  grant: 'Grant access',
  continueWithout: 'Continue without access',
  welcome: 'See what fills your phone',
  why: 'To measure your files and remove the ones you choose, Storage Cleaner needs access to your storage.',
  promise: {
    title: 'Our promise',
    offline: 'Nothing leaves your phone',
    offlineDetail: 'The app has no internet permission.',
    anonymous: 'No account, no analytics',
    anonymousDetail: 'It does not ask which apps you have.',
    control: 'You decide what goes',
    controlDetail: 'Nothing is removed until you confirm it.',
  },
  opensSettings: 'Android will open a settings page. Turn on the switch there, then come back.',
  opensPrompt: 'Android will ask whether to allow access to your files.',
  limitedMode: 'Limited mode: without storage access, scans and all five tools stay locked.',
  isOff: 'Storage access is off',
  manualAllFiles:
    "This phone would not open the page. In Android's Settings, go to Apps, Special app access, All files access, and turn on Storage Cleaner.",
  manualPermission:
    "This phone would not open the page. In Android's Settings, go to Apps, Storage Cleaner, Permissions, and turn on Storage.",
  blocked:
    "Android no longer shows its prompt. Trying again opens this app's settings: choose Permissions, then Storage.",
  lockedTitle: 'Locked',
  lockedBody: 'This needs access to your storage. Nothing is read until you grant it.',
} as const;
