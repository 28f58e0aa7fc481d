import { baseService, defineTransientQuery } from './baseService';

export const registerService = baseService.injectEndpoints({
  endpoints: build => ({
    searchRegister: defineTransientQuery(build, 'searchRegister'),
  }),
});

export const { useLazySearchRegisterQuery } = registerService;
