export const recovery = {
  unopened: {
    title: 'Your trades could not be opened',
    diskFull:
      'This phone’s storage is full. Free some space and try again. Your trades are untouched.',
    damaged:
      'The file that holds them is damaged. Restore a backup, or start again with no trades. Either way, the damaged file is kept aside on this phone.',
    newerVersion:
      'They were saved by a newer version of Hisaab. Update the app to open them. They are untouched.',
    unknown:
      'They are untouched. Close any other copy of Hisaab, then try again.',
  },
  restore: 'Restore a backup',
  restoreTitle: 'Restore this backup?',
  erase: 'Erase and start again',
  eraseTitle: 'Start again with no trades?',
  eraseMessage:
    'Hisaab opens empty. You can still restore a backup or import your files afterwards.',
  eraseConfirm: 'Start again',
  crashed: {
    title: 'Hisaab ran into a fault of its own',
    text: 'This is a bug in the app, not a problem with your phone’s storage. What you had saved is still there, and you can make a backup of it now.',
    backUp: 'Back up',
    detail: 'For a bug report',
  },
} as const;
