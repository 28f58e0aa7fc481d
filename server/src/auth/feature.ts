import { authEndpoints } from '@treuva/domain/contract/auth';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { refreshSession, signOut } from './sessions';
import { requestCode, verifyCode } from './signInCodes';
import { getProfile } from './users';

export const authFeature: Feature = {
  routes: bindRoutes(authEndpoints, {
    requestCode,
    verifyCode,
    refreshSession,
    signOut,
    getProfile,
  }),
};
