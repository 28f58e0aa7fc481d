export const contactTasks = {};
