import type { ErrorDefinitions } from './definitions';

export const contactErrors = {
  contact_has_invoices: [409, 'The contact is used on an invoice. It can only be archived.'],
  contact_has_drafts: [409, 'The contact has draft invoices. Move or delete them first.'],
  contact_in_use: [409, 'The contact is used in {{recordType}}. It can only be archived.'],
} satisfies ErrorDefinitions;
