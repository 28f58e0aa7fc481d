import { baseService, defineList, defineMutation, defineQuery } from './baseService';

export const contactService = baseService.injectEndpoints({
  endpoints: build => ({
    listContacts: defineList(build, 'listContacts'),
    getContact: defineQuery(build, 'getContact'),
    createContact: defineMutation(build, 'createContact'),
    updateContact: defineMutation(build, 'updateContact'),
    deleteContact: defineMutation(build, 'deleteContact'),
  }),
});

export const {
  useListContactsInfiniteQuery,
  useGetContactQuery,
  useCreateContactMutation,
  useUpdateContactMutation,
  useDeleteContactMutation,
} = contactService;
