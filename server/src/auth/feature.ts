import { authEndpoints } from '@treuva/domain/contract/auth';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { getProfile, updateProfile } from './profile';
import { refreshSession, signOut, signOutEverywhere } from './sessions';
import { requestCode, verifyCode } from './signInCodes';

export const authFeature: Feature = {
  routes: bindRoutes(authEndpoints, {
    requestCode,
    verifyCode,
    refreshSession,
    signOut,
    signOutEverywhere,
    getProfile,
    updateProfile,
  }),
};
