import type { Contact } from '../contract/contacts';
import type { DeliveryMethod } from '../contract/invoices';
import { ApiError } from '../errors/apiError';

export function assertDeliverable(method: DeliveryMethod, contact: Pick<Contact, 'email'>): void {
  if (method === 'email' && !contact.email) throw new ApiError('contact_has_no_email');
}
