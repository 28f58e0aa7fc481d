import { baseService, defineList, defineMutation, defineQuery } from './baseService';

export const itemService = baseService.injectEndpoints({
  endpoints: build => ({
    listItems: defineList(build, 'listItems'),
    getItem: defineQuery(build, 'getItem'),
    createItem: defineMutation(build, 'createItem'),
    updateItem: defineMutation(build, 'updateItem'),
    deleteItem: defineMutation(build, 'deleteItem'),
  }),
});

export const {
  useListItemsInfiniteQuery,
  useGetItemQuery,
  useCreateItemMutation,
  useUpdateItemMutation,
  useDeleteItemMutation,
} = itemService;
