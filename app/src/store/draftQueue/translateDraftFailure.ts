import type { Failure } from '../../api/requestError';
import { i18n, translateError } from '../../i18n/i18n';

/** A deleted draft becomes a conflict copy, so `not_found` can only refer to the contact. */
export function translateDraftFailure(failure: Failure): string {
  return failure.code === 'not_found'
    ? i18n.t('invoiceEditor.queue.contactDeleted')
    : translateError(failure);
}
