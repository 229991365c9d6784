export const csvImport = {
  title: 'Import from CSV',
};
