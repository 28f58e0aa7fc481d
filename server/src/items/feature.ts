import { itemEndpoints } from '@treuva/domain/contract/items';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { createItem, deleteItem, updateItem } from './editItems';
import { getItem, listItems } from './queries';

export const itemFeature: Feature = {
  routes: bindRoutes(itemEndpoints, { listItems, getItem, createItem, updateItem, deleteItem }),
};
