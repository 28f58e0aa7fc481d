import { boolean, object } from 'yup';
import { createIntegerSchema, idInputSchema } from '../schemas/primitives';
import { declareJson, FILE_OUTPUT, type Endpoints } from './endpoint';

export const MAX_FILE_MEGABYTES = 25;
export const MAX_IMAGE_MEGAPIXELS = 64;
export const MAX_PREVIEW_PAGES = 10;

export interface FileInfo {
  fileId: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** A rendered picture without metadata. A data URI lets it load without an auth header. */
export interface PreviewImage {
  dataUri: string;
  width: number;
  height: number;
}

export interface PagePreview {
  pageCount: number;
  /** At most MAX_PREVIEW_PAGES pages, starting at `firstPage`. */
  pages: PreviewImage[];
}

export const previewFields = {
  /** 1-based. */
  firstPage: createIntegerSchema(1, 100_000),
  pageLimit: createIntegerSchema(1, MAX_PREVIEW_PAGES),
};

export const fileEndpoints = {
  uploadFile: {
    method: 'POST',
    path: '/files',
    access: 'documents.write',
    summary: 'Store a PDF, JPEG, PNG or HEIC file.',
    input: object({
      /** Rejects with `duplicate_file` if a document has identical content. */
      rejectDuplicate: boolean(),
    }),
    upload: { maxMegabytes: MAX_FILE_MEGABYTES },
    output: declareJson<FileInfo>(),
  },
  downloadFile: {
    method: 'GET',
    path: '/files/:id',
    access: 'records.read',
    summary: 'Download a file as it was stored.',
    input: idInputSchema,
    output: FILE_OUTPUT,
  },
  getFileInfo: {
    method: 'GET',
    path: '/files/:id/info',
    access: 'records.read',
    summary: 'Read the name, type and size of a file.',
    input: idInputSchema,
    output: declareJson<FileInfo>(),
  },
  getFileThumbnail: {
    method: 'GET',
    path: '/files/:id/thumbnail',
    access: 'records.read',
    summary: 'Render a small picture of the first page.',
    input: idInputSchema,
    output: declareJson<PreviewImage>(),
  },
  getFilePages: {
    method: 'GET',
    path: '/files/:id/pages',
    access: 'records.read',
    summary: 'Render the pages of a file as pictures.',
    input: idInputSchema.shape(previewFields),
    output: declareJson<PagePreview>(),
  },
} satisfies Endpoints;
