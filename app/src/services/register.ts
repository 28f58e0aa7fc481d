import { baseService, defineTransientQuery } from './baseService';

const registerService = baseService.injectEndpoints({
  endpoints: build => ({
    searchRegister: defineTransientQuery(build, 'searchRegister'),
  }),
});

export const { useLazySearchRegisterQuery } = registerService;
