import type { NoteTargetType } from '@treuva/domain/contract/notes';
import type { Timestamp } from '@treuva/domain/dates';
import type { GeneratedAlways } from 'kysely';

export interface NoteTables {
  notes: {
    id: string;
    companyId: string;
    sequence: GeneratedAlways<number>;
    targetType: NoteTargetType;
    targetId: string;
    invoiceId: GeneratedAlways<string | null>;
    documentId: GeneratedAlways<string | null>;
    contactId: GeneratedAlways<string | null>;
    /** A journal entry has no row of its own, so a note references one of the entry's rows. */
    journalRowId: string | null;
    /** Set on a reply. */
    questionId: string | null;
    text: string;
    fileId: string | null;
    isQuestion: boolean;
    answeredAt: Timestamp | null;
    createdBy: string;
    createdAt: Timestamp;
  };
}
