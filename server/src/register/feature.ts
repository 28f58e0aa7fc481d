import { registerEndpoints } from '@treuva/domain/contract/register';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { searchRegister } from './searchRegister';

export const registerFeature: Feature = {
  routes: bindRoutes(registerEndpoints, { searchRegister }),
};
