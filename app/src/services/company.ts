import { baseService, defineMutation, defineQuery } from './baseService';

export const companyService = baseService.injectEndpoints({
  endpoints: build => ({
    getCompany: defineQuery(build, 'getCompany'),
    createCompany: defineMutation(build, 'createCompany'),
    updateCompany: defineMutation(build, 'updateCompany'),
  }),
});

export const { useGetCompanyQuery, useCreateCompanyMutation, useUpdateCompanyMutation } =
  companyService;
