export const staffImport = {};
