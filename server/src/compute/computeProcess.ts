import workerpool from 'workerpool';
import { bankTasks } from '../bank/tasks';
import { contactImportTasks } from '../contactImport/tasks';
import { deliveryTasks } from '../deliveries/tasks';
import { fileTasks } from '../files/tasks';
import { reportTasks } from '../reports/tasks';
import { vatTasks } from '../vat/tasks';

export const computeTasks = {
  ...bankTasks,
  ...contactImportTasks,
  ...deliveryTasks,
  ...fileTasks,
  ...reportTasks,
  ...vatTasks,
};

workerpool.worker(computeTasks);
