export const csvImport = {
  title: 'Import from CSV',
  heading: 'Bring your history along',
  introduction: "Add study time from another app or a spreadsheet. You'll see a preview first.",
  sources:
    'Works with CSV files from Forest, Toggl, Clockify, Pomofocus, aTimeLogger, Simple Time Tracker, Goodtime and Kotsulog, and with any sheet that has dates and durations.',
  chooseAnotherFile: 'Choose another file',
  readFailed: "Couldn't open the file. If it's in the cloud, download it and try again.",
  recordCount_one: '{{count}} record',
  recordCount_other: '{{count}} records',
  errors: {
    tooLarge:
      'This file is over {{megabytes}} MB. Split it into smaller files and import each one.',
    tooManyRows:
      'This file has over {{rowCount, number}} rows. Split it into smaller files and import each one.',
    workbook:
      'This is an Excel workbook or a ZIP file. Save the sheet as CSV, or unzip the file, and choose that.',
    backup: 'This is a Kotsulog backup, not a CSV file.',
    wrongEncoding: "This file isn't {{encoding}} text. Choose the encoding that it was saved in.",
    missingHeader:
      'This file has no header row. Add a first row that names the columns, such as Date, Subject and Minutes.',
    noRows: 'This file has no rows to import.',
    unclosedQuote:
      "A quotation mark on line {{lineNumber}} isn't closed at the end of its cell. Fix it and choose the file again.",
    noDateColumn: 'Choose the column that has the date.',
    noDurationColumn: 'Choose the column that has the duration, or the start and the end.',
    noYear:
      'The dates in this file have no year. Add the year to each date, as in 2025-03-04, and choose the file again.',
    tooManySubjects:
      'The subject column has over {{subjectCount}} different names. Choose another column, or None.',
  },
  encoding: 'Encoding',
  encodings: {
    Shift_JIS: 'Excel in Japanese',
    'Windows-1252': 'Excel in Western languages',
    'UTF-16': "Excel's Unicode Text",
  },
  questions: {
    hint: 'This file can be read in more than one way. Your answer applies to the whole column.',
    dateOrder: 'Which date is “{{example}}”?',
    durationUnit: 'How long is “{{example}}”?',
  },
  mapping: {
    title: 'Columns',
    layout: 'Layout',
    layouts: { rowPerSession: 'A row per session', columnPerSubject: 'A column per subject' },
    fields: {
      date: 'Date',
      start: 'Start',
      end: 'End',
      duration: 'Duration',
      extraMinutes: 'Plus minutes',
      subject: 'Subject',
      note: 'Note',
    },
    derivedDate: 'Taken from the start',
    extraMinutesHint: 'For a sheet that has the hours and the minutes in two columns.',
    unnamedColumn: 'Column {{number}}',
    dateOrder: 'Date order',
    dateOrders: { mdy: 'Month first', dmy: 'Day first', ymd: 'Year first' },
    durationUnit: 'Duration unit',
    durationUnits: { hours: 'Hours', minutes: 'Minutes', seconds: 'Seconds' },
  },
  subjects: {
    title: 'Subjects',
    hint: "Leave out anything that isn't study.",
    selectAll: 'Select all',
    selectNone: 'Select none',
    new: 'New',
    other: 'Other',
    defaultSubject: 'Rows with no subject',
    shortened: 'Names over {{count}} characters are shortened.',
  },
  firstRecords: 'First records',
  shortenedNotes_one: '{{count}} note over {{length}} characters is shortened with “…”.',
  shortenedNotes_other: '{{count}} notes over {{length}} characters are shortened with “…”.',
  skipped: {
    title: 'Left out',
    reasons: {
      duplicate: 'Already in Kotsulog',
      tooShort: 'Under a minute',
      notStudy: 'Break or failed session',
      tooLong: 'Over 24 hours',
      future: 'In the future',
      unreadable: 'Unreadable',
    },
    lines_one: 'Line {{lineNumbers}}',
    lines_other: 'Lines {{lineNumbers}}',
    moreLines: '{{lines}} and {{count}} more',
  },
  submit_one: 'Import {{count}} record',
  submit_other: 'Import {{count}} records',
  nothingToImport: 'Nothing to import',
  working: 'Importing…',
  failed: "Couldn't import, so nothing has been changed. Try again.",
  result: {
    title_one: '{{count}} record imported',
    title_other: '{{count}} records imported',
    message: '{{duration}} of study is now in your graphs.',
    unsavedTitle: 'Not saved yet',
    unsavedMessage:
      'Free up some space on your phone and keep Kotsulog open. It will keep trying to save.',
    showGraphs: 'See your graphs',
  },
  undo: {
    listTitle: 'Your imports',
    label: 'Undo import',
    dialogTitle: 'Undo this import?',
    dialogMessage_one:
      'This removes its record ({{duration}}), even if you have edited it. A subject that it added stays if you have used it since.',
    dialogMessage_other:
      'This removes its {{count}} records ({{duration}}), even those you have edited. A subject that it added stays if you have used it since.',
    confirmLabel: 'Remove records',
    done: 'Import undone',
    failed: "Couldn't undo the import. Try again.",
  },
};
