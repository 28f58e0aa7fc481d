import { baseService, defineMutation, defineTransientQuery } from './baseService';

export const authService = baseService.injectEndpoints({
  endpoints: build => ({
    requestCode: defineMutation(build, 'requestCode'),
    verifyCode: defineMutation(build, 'verifyCode'),
    getProfile: defineTransientQuery(build, 'getProfile'),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation } = authService;
