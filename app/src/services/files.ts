import {
  baseService,
  defineDownload,
  defineQuery,
  defineTransientQuery,
  defineUpload,
} from './baseService';

export const fileService = baseService.injectEndpoints({
  endpoints: build => ({
    uploadFile: defineUpload(build, 'uploadFile', {
      changesRecords: false,
      handledCodes: ['duplicate_file'],
    }),
    downloadFile: defineDownload(build, 'downloadFile'),
    getFileInfo: defineQuery(build, 'getFileInfo'),
    getFileThumbnail: defineTransientQuery(build, 'getFileThumbnail'),
    getFilePages: defineTransientQuery(build, 'getFilePages'),
  }),
});

export const {
  useUploadFileMutation,
  useDownloadFileMutation,
  useGetFileInfoQuery,
  useGetFileThumbnailQuery,
  useGetFilePagesQuery,
} = fileService;
