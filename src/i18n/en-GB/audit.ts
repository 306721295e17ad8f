export const audit = {
  title: 'Audit log',
  filters: {
    person: 'Person',
    anyPerson: 'Everyone',
    removedPerson: 'No longer on the team',
    deleted: 'Deletions',
    exported: 'Exports',
  },
  empty: {
    title: 'Nothing recorded yet',
    message: 'Everything that your team adds, changes, deletes or exports will be listed here.',
  },
} as const;
