export const backup = {
  title: 'Backup and restore',
  onlyCopy:
    'Your trades are kept out of iCloud and Android backups. If you lose this phone or remove the app, a backup file is your only copy.',
  backUp: 'Back up',
  backUpHint_one:
    'One file with your {{shown}} trade and all else that you have entered. It is not encrypted, so keep it somewhere private.',
  backUpHint_other:
    'One file with your {{shown}} trades and all else that you have entered. It is not encrypted, so keep it somewhere private.',
  file: 'backup file',
  never: 'No backup made yet',
  last_zero: 'Last made {{date}} · no changes since',
  last_one: 'Last made {{date}} · {{shown}} change since',
  last_other: 'Last made {{date}} · {{shown}} changes since',
  restore: 'Restore',
  restoreHint:
    'The whole file is checked first. Then you choose to merge it with what is here or replace that.',
  pick: 'Choose a backup file',
  found_one: '{{shown}} trade, backed up on {{date}}',
  found_other: '{{shown}} trades, backed up on {{date}}',
  merge: 'Merge',
  mergeHint: 'Keeps what is on this phone and adds what is missing.',
  replace: 'Replace',
  replaceHint: 'Removes what is on this phone first.',
  replaceTitle: 'Replace everything?',
  replaceMessage:
    'Trades on this phone: {{present}}. They are removed, and the backup’s {{incoming}} take their place. So are this phone’s import history, reminders, payments, filing details and watchlist.',
  replaceConfirm: 'Replace everything',
  restored: {
    merge_zero: 'No trades to add: this phone has all that the backup has',
    merge_one: 'Restored {{shown}} trade',
    merge_other: 'Restored {{shown}} trades',
    updated_one: 'Updated {{shown}} trade',
    updated_other: 'Updated {{shown}} trades',
    replace_zero: 'Replaced with a backup that has no trades',
    replace_one: 'Restored {{shown}} trade',
    replace_other: 'Restored {{shown}} trades',
  },
  remindersLost:
    'The trades were restored, but the reminders could not be saved. Set them again under Reminders.',
  undone: 'Restore undone',
  refusedTitle: 'Nothing was restored',
  section: {
    trades: 'Trade',
    importBatches: 'Import',
    reminders: 'Reminder',
    other: 'In the list “{{list}}”, entry',
  },
  refusal: {
    notJson:
      'This file is not a backup, or it was cut short. An exchange’s file goes through Import.',
    notABackup:
      'This is not a Hisaab backup: its version, date or lists are missing.',
    newer:
      'This backup was made by a newer Hisaab. Update the app, then restore it.',
    tooLarge:
      'This file is over 250 MB and is not laid out as Hisaab writes a backup. Use the file as it was saved.',
    unreadable:
      'The file could not be read. Save it to this phone and try again.',
    damaged: '{{section}} {{position}} in this backup is damaged.',
    repeatedId:
      '{{section}} {{position}} in this backup has the id of an earlier one.',
  },
} as const;
