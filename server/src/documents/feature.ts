import { documentEndpoints } from '@treuva/domain/contract/documents';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';

export const documentFeature: Feature = {
  routes: bindRoutes(documentEndpoints, {}),
};
