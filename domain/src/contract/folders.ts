import { object } from 'yup';
import { emptyInputSchema, idInputSchema, uuidSchema } from '../schemas/primitives';
import { createRequiredTextSchema } from '../schemas/text';
import { declareJson, EMPTY_OUTPUT, type Endpoints } from './endpoint';
import { pageFields, type Page } from './pagination';

export const MAX_FOLDERS = 1000;

export interface FolderNode {
  id: string;
  name: string;
  parentId: string | null;
}

export interface Folder extends FolderNode {
  companyId: string;
  /** Includes the documents in subfolders. */
  documentCount: number;
}

export const folderSchema = object({
  name: createRequiredTextSchema(80),
  parentId: uuidSchema.nullable(),
});

export const folderEndpoints = {
  listFolders: {
    method: 'GET',
    path: '/folders',
    access: 'records.read',
    summary: 'List folders by name.',
    input: object(pageFields),
    output: declareJson<Page<Folder>>(),
  },
  listAllFolders: {
    method: 'GET',
    path: '/folders/all',
    access: 'records.read',
    summary: 'List all folders by name, in one page.',
    input: emptyInputSchema,
    output: declareJson<Page<Folder>>(),
  },
  createFolder: {
    method: 'POST',
    path: '/folders',
    access: 'documents.write',
    summary: 'Create a folder.',
    input: folderSchema,
    output: declareJson<Folder>(),
  },
  getFolder: {
    method: 'GET',
    path: '/folders/:id',
    access: 'records.read',
    summary: 'Read a folder.',
    input: idInputSchema,
    output: declareJson<Folder>(),
  },
  updateFolder: {
    method: 'PATCH',
    path: '/folders/:id',
    access: 'documents.write',
    summary: 'Rename or move a folder.',
    input: idInputSchema.concat(folderSchema.partial()),
    output: declareJson<Folder>(),
  },
  deleteFolder: {
    method: 'DELETE',
    path: '/folders/:id',
    access: 'documents.delete',
    summary: 'Delete an empty folder.',
    input: idInputSchema,
    output: EMPTY_OUTPUT,
  },
} satisfies Endpoints;
