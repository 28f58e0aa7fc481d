import type { User } from '@treuva/domain/contract/auth';
import type { Company } from '@treuva/domain/contract/company';
import type { Contact } from '@treuva/domain/contract/contacts';
import type { endpoints, EndpointName, Input, Output } from '@treuva/domain/contract/endpoints';
import type { FileInfo } from '@treuva/domain/contract/files';
import type { Invoice } from '@treuva/domain/contract/invoices';
import type { Item } from '@treuva/domain/contract/items';
import { DEFAULT_PAGE_SIZE, type Page, type PageInput } from '@treuva/domain/contract/pagination';
import type { Membership, TeamMember } from '@treuva/domain/contract/team';
import type { CalendarDate, Timestamp } from '@treuva/domain/dates';
import type { Document } from '@treuva/domain/documents/document';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import type { EffectiveRow } from '@treuva/domain/invoices/changes';
import type { LocalFile } from '../../app/src/device/device';

export interface CompanyRecords {
  company: Company;
  /** The user's own membership. */
  membership: Membership;
  invitesByEmail: Map<string, TeamMember>;
  contacts: Map<string, Contact>;
  items: Map<string, Item>;
  invoices: Map<string, Invoice>;
  files: Map<string, FileInfo>;
  documents: Map<string, Document>;
  journal: (EffectiveRow & { invoiceId: string; date: CalendarDate })[];
}

export interface UserContext {
  user: User;
  companies: Map<string, CompanyRecords>;
  now: Timestamp;
  today: CalendarDate;
}

export type CompanyContext = UserContext & CompanyRecords;

type ContextOf<Name extends EndpointName> = (typeof endpoints)[Name]['access'] extends
  'public' | 'user'
  ? UserContext
  : CompanyContext;

/** `file` is passed to uploads only. */
export type Handlers = {
  [Name in EndpointName]?: (
    context: ContextOf<Name>,
    input: Input<Name>,
    file: LocalFile,
  ) => Output<Name>;
};

export function getRecord<Value>(records: Map<string, Value>, id: string): Value {
  const record = records.get(id);
  if (!record) throw createNotFoundError();
  return record;
}

export function upsertRecord<Value extends { id: string }>(
  records: Map<string, Value>,
  record: NoInfer<Value>,
): Value {
  records.set(record.id, record);
  return record;
}

export function deleteRecord(records: Map<string, unknown>, id: string): undefined {
  if (!records.delete(id)) throw createNotFoundError();
}

export function compareNames(first: { name: string }, second: { name: string }): number {
  return first.name.localeCompare(second.name);
}

export function toPage<Value>(
  values: Value[],
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageInput,
): Page<Value> {
  const endIndex = Number(cursor ?? 0) + limit;
  return {
    items: values.slice(endIndex - limit, endIndex),
    nextCursor: endIndex < values.length ? String(endIndex) : null,
  };
}
