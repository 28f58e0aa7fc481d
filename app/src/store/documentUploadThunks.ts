import type { Document } from '@treuva/domain/documents/document';
import { shallowEqual } from 'react-redux';
import { toFailure } from '../api/requestError';
import type { LocalFile } from '../device/device';
import { documentService } from '../services/documents';
import { fileService } from '../services/files';
import {
  addUploads,
  removeUpload,
  updateUpload,
  type DocumentUpload,
  type UploadTarget,
} from './slices/documentUploads';
import { selectScope } from './slices/session';
import type { AppThunk, RootState } from './store';

/** Requests go to the selected company, so an upload stops once the user switches to another. */
function assertScopeUnchanged(state: RootState, upload: DocumentUpload): void {
  if (!shallowEqual(selectScope(state), upload.scope)) {
    throw new Error('The user or company changed during the upload');
  }
}

function sendFile(upload: DocumentUpload): AppThunk<string> {
  return async (dispatch, getState) => {
    const { id, file, failure } = upload;
    assertScopeUnchanged(getState(), upload);
    const request = fileService.endpoints.uploadFile.initiate({
      file,
      input: { rejectDuplicate: failure?.code !== 'duplicate_file' },
      onProgress: progress => dispatch(updateUpload({ id, progress })),
    });
    const { fileId } = await dispatch(request).unwrap();
    dispatch(updateUpload({ id, fileId }));
    return fileId;
  };
}

/** Resolves to null on failure. Running it again after `duplicate_file` accepts the duplicate. */
export function runUpload(upload: DocumentUpload): AppThunk<Document | null> {
  return async (dispatch, getState) => {
    const { id, target } = upload;
    dispatch(updateUpload({ id, failure: null, progress: 0 }));
    try {
      const fileId = upload.fileId ?? (await dispatch(sendFile(upload)));
      assertScopeUnchanged(getState(), upload);
      const request = documentService.endpoints.createDocument.initiate({ ...target, fileId });
      const document = await dispatch(request).unwrap();
      dispatch(removeUpload(id));
      return document;
    } catch (error) {
      dispatch(updateUpload({ id, failure: toFailure(error) }));
      return null;
    }
  };
}

/** Sends one file at a time, and resolves to the documents that were created. */
export function uploadDocuments(files: LocalFile[], target: UploadTarget): AppThunk<Document[]> {
  return async (dispatch, getState, { device }) => {
    const scope = selectScope(getState());
    if (!scope) return [];
    const uploads = files.map(file => ({
      id: device.createUuid(),
      scope,
      file,
      target,
      progress: 0,
      fileId: null,
      failure: null,
    }));
    dispatch(addUploads(uploads));

    const documents: Document[] = [];
    for (const upload of uploads) {
      const document = await dispatch(runUpload(upload));
      if (document) documents.push(document);
    }
    return documents;
  };
}
