import { baseService, defineMutation, defineQuery } from './baseService';

const folderService = baseService.injectEndpoints({
  endpoints: build => ({
    listAllFolders: defineQuery(build, 'listAllFolders'),
    createFolder: defineMutation(build, 'createFolder'),
    updateFolder: defineMutation(build, 'updateFolder'),
    deleteFolder: defineMutation(build, 'deleteFolder'),
  }),
});

export const {
  useListAllFoldersQuery,
  useCreateFolderMutation,
  useUpdateFolderMutation,
  useDeleteFolderMutation,
} = folderService;
