import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Failure } from '../../api/requestError';
import type { LocalFile } from '../../device/device';
import type { Scope } from './session';

/** The folder, tags and links that an uploaded document gets. */
export type UploadTarget = Omit<Input<'createDocument'>, 'fileId' | 'fileName'>;

/** A file on its way into DocuBox. It is removed once its document exists. */
export interface DocumentUpload {
  id: string;
  scope: Scope;
  file: LocalFile;
  target: UploadTarget;
  /** From 0 to 1. */
  progress: number;
  /** Set once the bytes are stored, so that a retry does not send them again. */
  fileId: string | null;
  failure: Failure | null;
}

type UploadChanges = Pick<DocumentUpload, 'id'> & Partial<DocumentUpload>;

const initialState: DocumentUpload[] = [];

export const documentUploadsSlice = createSlice({
  name: 'documentUploads',
  initialState,
  reducers: {
    addUploads: (uploads, { payload }: PayloadAction<DocumentUpload[]>) => [...uploads, ...payload],
    updateUpload: (uploads, { payload }: PayloadAction<UploadChanges>) =>
      uploads.map(upload => (upload.id === payload.id ? { ...upload, ...payload } : upload)),
    removeUpload: (uploads, { payload: uploadId }: PayloadAction<string>) =>
      uploads.filter(({ id }) => id !== uploadId),
  },
});

export const { addUploads, updateUpload, removeUpload } = documentUploadsSlice.actions;
