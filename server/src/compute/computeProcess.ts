import workerpool from 'workerpool';
import { bankTasks } from '../bank/tasks';
import { contactImportTasks } from '../contactImport/tasks';
import { deliveryTasks } from '../deliveries/tasks';
import { fileTasks } from '../files/tasks';
import { reportTasks } from '../reports/tasks';

export const computeTasks = {
  ...bankTasks,
  ...contactImportTasks,
  ...deliveryTasks,
  ...fileTasks,
  ...reportTasks,
};

workerpool.worker(computeTasks);
