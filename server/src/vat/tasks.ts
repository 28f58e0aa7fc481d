export const vatTasks = {};
