export const data = {
  title: 'Your data',
  footnote:
    "Your phone's own backup includes your study data, if it's turned on. It may leave out cover photos. Use Back up for a complete copy, or to move between iPhone and Android.",
  entities: {
    records: 'Records',
    subjects: 'Subjects',
    books: 'Books',
    plans: 'Plans',
    tests: 'Tests',
    goals: 'Goals',
  },
  counts: {
    records_one: '{{count}}\u00A0record',
    records_other: '{{count}}\u00A0records',
    subjects_one: '{{count}}\u00A0subject',
    subjects_other: '{{count}}\u00A0subjects',
    books_one: '{{count}}\u00A0book',
    books_other: '{{count}}\u00A0books',
    plans_one: '{{count}}\u00A0plan',
    plans_other: '{{count}}\u00A0plans',
    tests_one: '{{count}}\u00A0test',
    tests_other: '{{count}}\u00A0tests',
    goals_one: '{{count}}\u00A0goal',
    goals_other: '{{count}}\u00A0goals',
  },
  backup: {
    title: 'Back up',
    noBackup: 'No backup yet',
    lastBackup: 'Last backup: {{date}}',
    working: 'Preparing your backup…',
    done: 'Backup made',
    failed: "Couldn't make the backup. Check that your phone has free space and try again.",
    tooLargeTitle: 'This backup would be too large',
    tooLargeMessage:
      "A backup over {{megabytes}} MB can't be restored, so none was made. Remove the cover photos of some books and try again.",
  },
  restore: {
    title: 'Restore from a backup',
    heading: 'Bring your history back',
    introduction:
      "Look for a file whose name starts with “kotsulog-backup”. You'll see what's in it before anything changes.",
    chooseAnotherFile: 'Choose another file',
    readFailed: "Couldn't open the file. If it's in the cloud, download it and try again.",
    errors: {
      corrupted:
        "This file is damaged or isn't a backup. Choose another. Nothing has been changed.",
      csv: 'This looks like a CSV file, not a backup. Its records can be imported instead. Nothing has been changed.',
      unknownFormat: "This file isn't from Kotsulog. Choose another. Nothing has been changed.",
      newerVersion:
        'This backup needs a newer version of Kotsulog. Update the app and try again. Nothing has been changed.',
      tooLarge:
        'This file is over {{megabytes}} MB, too large to be a backup. Choose another. Nothing has been changed.',
    },
    backupDate: 'Backup from',
    currentColumn: 'This phone',
    backupColumn: 'Backup',
    countRow: '{{label}}: {{currentCount}} on this phone, {{backupCount}} in the backup',
    replaceWarning:
      "Restoring replaces all the study data, covers and settings on this phone. The two aren't merged.",
    timerWarning: "Your timer will be discarded, and its time won't be recorded.",
    overwriteWarning:
      "The backup from {{date}} has {{counts}}.\n\nIt replaces the data that couldn't be opened. This can't be undone.",
    submit: 'Restore this backup',
    working: 'Restoring…',
    dialog: {
      title: 'Replace your data?',
      message:
        "Anything that isn't in the backup will be removed. Undo restore in Settings brings it back.",
      confirmLabel: 'Replace',
    },
    outcomes: {
      done: 'Backup restored',
      failed: "Couldn't restore, so nothing has been changed. Check your free space and try again.",
    },
  },
  undo: {
    title: 'Undo restore',
    description: 'Back to {{date}}, {{time}}',
    dialog: {
      title: 'Undo the restore?',
      message:
        'Your data goes back to how it was on {{date}} at {{time}}.\n\nComes back: {{addedItems}}.\n\nGoes for good: {{removedItems}}.',
      confirmLabel: 'Undo',
    },
    earlierSettings: 'your earlier settings',
    timer: 'your running timer',
    laterChanges: 'any changes since the restore',
    outcomes: {
      done: 'Restore undone',
      failed:
        "Couldn't undo the restore, so nothing has been changed. Check your free space and try again.",
    },
  },
  export: {
    title: 'Export as CSV',
    heading: 'Open it in a spreadsheet',
    introduction: 'Choose what to export. The file opens in Excel, Numbers and Google Sheets.',
    footnote:
      'Only study records can be imported from a CSV file. To move to a new phone, use\u00A0Back\u00A0up.',
    kinds: { records: 'Study records', tests: 'Test results', books: 'Book progress' },
    empty: 'Nothing to export yet',
    working: 'Preparing the file…',
    failed: "Couldn't export. Check that your phone has free space and try again.",
    sources: { manual: 'By hand', timer: 'Timer', import: 'Imported' },
  },
  deletion: {
    title: 'Delete all data',
    heading: 'What will be deleted',
    details:
      'Cover photos, settings, reminders, a running timer and the data kept for Undo restore go too. You keep your language and appearance, any Plus purchase, and files you saved outside the app.',
    warning: "This can't be undone",
    fieldLabel: 'Type DELETE to confirm',
    wordMismatch: 'Type the word DELETE first.',
    submit: 'Delete everything',
    working: 'Deleting…',
    outcomes: {
      done: 'All data deleted',
      failed: "Couldn't delete your data, so it's still here. Try again.",
    },
  },
};
