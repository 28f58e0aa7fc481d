import { fileEndpoints } from '@treuva/domain/contract/files';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { removeFileBytesJob } from './deleteFiles';
import { getFilePages, getFileThumbnail } from './previews';
import { downloadFile, getFileInfo, uploadFile } from './transfers';

export const fileFeature: Feature = {
  routes: bindRoutes(fileEndpoints, {
    uploadFile,
    downloadFile,
    getFileInfo,
    getFileThumbnail,
    getFilePages,
  }),
  jobs: [removeFileBytesJob],
};
