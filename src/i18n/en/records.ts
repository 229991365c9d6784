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
  errors: {
    subjectRequired: 'Add or choose a subject.',
    futureDate: 'Choose today or an earlier day.',
    minutesRange: 'Enter whole minutes from 1 to 1,440.',
    noteLength: 'Keep the note to 500 characters or fewer.',
  },
};
