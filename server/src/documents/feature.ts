import { documentEndpoints } from '@treuva/domain/contract/documents';
import { folderEndpoints } from '@treuva/domain/contract/folders';
import type { Feature } from '../features';
import { createFolder, deleteFolder, updateFolder } from '../folders/editFolders';
import { getFolder, listAllFolders, listFolders } from '../folders/queries';
import { bindRoutes } from '../http/route';
import { deleteDocument } from './deleteDocument';
import { downloadDocument } from './downloadDocument';
import { createDocument, retryDocumentReading, updateDocument } from './editDocuments';
import { listDocuments } from './listDocuments';
import { getDocument } from './queries';
import { readDocumentJob } from './readingJob';
import { getDocumentSummary } from './summary';
import { attachVoucherToEntry, detachVoucher, dismissDocumentBooking } from './vouchers';

export const documentFeature: Feature = {
  routes: [
    ...bindRoutes(documentEndpoints, {
      listDocuments,
      getDocumentSummary,
      createDocument,
      getDocument,
      downloadDocument,
      updateDocument,
      deleteDocument,
      retryDocumentReading,
      dismissDocumentBooking,
      attachVoucher: attachVoucherToEntry,
      detachVoucher,
    }),
    ...bindRoutes(folderEndpoints, {
      listFolders,
      listAllFolders,
      createFolder,
      getFolder,
      updateFolder,
      deleteFolder,
    }),
  ],
  jobs: [readDocumentJob],
};
