export const contactImportTasks = {};
