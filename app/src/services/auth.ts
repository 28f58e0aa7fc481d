import { baseService, defineMutation, defineTransientQuery } from './baseService';

export const authService = baseService.injectEndpoints({
  endpoints: build => ({
    requestCode: defineMutation(build, 'requestCode'),
    verifyCode: defineMutation(build, 'verifyCode'),
    getProfile: defineTransientQuery(build, 'getProfile'),
    updateProfile: defineMutation(build, 'updateProfile'),
    signOutEverywhere: defineMutation(build, 'signOutEverywhere', { changesRecords: false }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useUpdateProfileMutation,
  useSignOutEverywhereMutation,
} = authService;
