import { boolean, object } from 'yup';
import type { Timestamp } from '../dates';
import {
  createChoiceSchema,
  emptyInputSchema,
  idInputSchema,
  uuidSchema,
} from '../schemas/primitives';
import { createRequiredTextSchema } from '../schemas/text';
import { declareJson, type Endpoints } from './endpoint';
import { MAX_FILE_MEGABYTES, type FileInfo } from './files';
import { pageFields, type Page } from './pagination';

const MAX_NOTE_LENGTH = 4000;

const NOTE_TARGET_TYPES = ['invoice', 'posting', 'document', 'contact', 'company'] as const;
export type NoteTargetType = (typeof NOTE_TARGET_TYPES)[number];

export interface NoteTarget {
  type: NoteTargetType;
  /** For a posting, its `entryId`. */
  id: string;
}

/** What a note and a reply have in common. */
export interface NoteMessage {
  id: string;
  text: string;
  fileId: string | null;
  fileName: string | null;
  createdBy: string;
  createdByName: string;
  createdAt: Timestamp;
}

export interface Note extends NoteMessage {
  targetType: NoteTargetType;
  targetId: string;
  /** An invoice or entry number, a file name or a contact's name. Null for a draft or the company. */
  targetName: string | null;
  isQuestion: boolean;
  /** Null while a question is open. */
  answeredAt: Timestamp | null;
  /** Oldest first. */
  replies: NoteMessage[];
}

const messageFields = {
  text: createRequiredTextSchema(MAX_NOTE_LENGTH, { multiline: true }),
  fileId: uuidSchema.nullable(),
};

const targetTypeSchema = createChoiceSchema(NOTE_TARGET_TYPES);

export const noteSchema = object({
  ...messageFields,
  targetType: targetTypeSchema.required('required'),
  targetId: uuidSchema.required('required'),
  isQuestion: boolean(),
});

export const replySchema = idInputSchema.shape({ ...messageFields, marksAnswered: boolean() });

export const noteEndpoints = {
  listNotes: {
    method: 'GET',
    path: '/notes',
    access: 'records.read',
    summary: 'List notes with their replies, newest first.',
    input: object({
      ...pageFields,
      targetType: targetTypeSchema.when('targetId', ([targetId], schema) =>
        targetId ? schema.required('required') : schema,
      ),
      targetId: uuidSchema,
      status: createChoiceSchema(['open', 'answered']),
    }),
    output: declareJson<Page<Note>>(),
  },
  createNote: {
    method: 'POST',
    path: '/notes',
    access: 'notes.write',
    summary: 'Add a note or a question to a record or the company.',
    input: noteSchema,
    output: declareJson<Note>(),
  },
  uploadNoteFile: {
    method: 'POST',
    path: '/notes/files',
    access: 'notes.write',
    summary: 'Store a PDF, JPEG, PNG or HEIC file for a note or a reply.',
    input: emptyInputSchema,
    upload: { maxMegabytes: MAX_FILE_MEGABYTES },
    output: declareJson<FileInfo>(),
  },
  replyToQuestion: {
    method: 'POST',
    path: '/notes/:id/replies',
    access: 'notes.write',
    summary: 'Reply to a question, and optionally mark it as answered.',
    input: replySchema,
    output: declareJson<Note>(),
  },
  updateQuestion: {
    method: 'PATCH',
    path: '/notes/:id',
    access: 'notes.write',
    summary: 'Mark a question as answered, or reopen it.',
    input: idInputSchema.shape({ isAnswered: boolean().required('required') }),
    output: declareJson<Note>(),
  },
} satisfies Endpoints;
