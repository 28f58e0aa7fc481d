import { baseService, defineMutation, defineQuery } from './baseService';

const folderService = baseService.injectEndpoints({
  endpoints: build => ({
    listFolders: defineQuery(build, 'listFolders'),
    createFolder: defineMutation(build, 'createFolder'),
    updateFolder: defineMutation(build, 'updateFolder'),
    deleteFolder: defineMutation(build, 'deleteFolder'),
  }),
});

export const {
  useListFoldersQuery,
  useCreateFolderMutation,
  useUpdateFolderMutation,
  useDeleteFolderMutation,
} = folderService;
