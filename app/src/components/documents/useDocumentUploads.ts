import { shallowEqual } from 'react-redux';
import type { LocalFile } from '../../device/device';
import { runUpload, uploadDocuments } from '../../store/documentUploadThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  removeUpload,
  type DocumentUpload,
  type UploadTarget,
} from '../../store/slices/documentUploads';
import { selectScope } from '../../store/slices/session';

/** The running and failed uploads of the selected company. They continue when a screen closes. */
export function useDocumentUploads() {
  const dispatch = useAppDispatch();
  const scope = useAppSelector(selectScope);
  const allUploads = useAppSelector(state => state.documentUploads);
  return {
    uploads: allUploads.filter(upload => shallowEqual(upload.scope, scope)),
    uploadFiles: (files: LocalFile[], target: UploadTarget = {}) =>
      dispatch(uploadDocuments(files, target)),
    retryUpload: (upload: DocumentUpload) => dispatch(runUpload(upload)),
    discardUpload: (upload: DocumentUpload) => dispatch(removeUpload(upload.id)),
  };
}
