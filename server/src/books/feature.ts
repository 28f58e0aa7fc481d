import { bookEndpoints } from '@treuva/domain/contract/books';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const bookFeature: Feature = {
  routes: bindRoutes(bookEndpoints, {}),
};
