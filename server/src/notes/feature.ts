import { noteEndpoints } from '@treuva/domain/contract/notes';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const noteFeature: Feature = {
  routes: bindRoutes(noteEndpoints, {}),
};
