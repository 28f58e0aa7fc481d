export const bankTasks = {};
