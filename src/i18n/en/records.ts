export const records = {
  newTitle: 'New record',
  editTitle: 'Edit record',
  note: 'Note',
  notePlaceholder: 'What did you work on?',
  delete: 'Delete record',
  deleteDialog: {
    title: 'Delete this record?',
    message: 'Its time comes off your totals, and off any book or plan it counts toward.',
    confirmLabel: 'Delete',
  },
  night: 'The night of {{date}} to {{nextDate}}',
  overlap: 'This overlaps {{name}}, {{duration}} from {{time}}. You can still save it.',
  dayLimit: 'A day has 24 hours, and this one has {{duration}} left.',
  dayFull: 'This day already has 24 hours of study.',
  errors: {
    futureStart: "That time hasn't come yet. Choose an earlier start.",
    futureDate: 'Choose today or an earlier day.',
    minutesRange: 'Enter whole minutes from 1 to 1,440.',
    noteLength: 'Keep the note to 500 characters or fewer.',
  },
};
