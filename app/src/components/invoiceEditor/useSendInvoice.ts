import type { DeliveryMethod } from '@treuva/domain/contract/invoices';
import { useTranslation } from 'react-i18next';
import { toFailure, type FailureCode } from '../../api/requestError';
import { MISSING_DETAIL_CODES, useSendInvoiceMutation } from '../../services/invoiceEditor';
import { syncDrafts } from '../../store/draftQueue/syncDrafts';
import { useAppDispatch } from '../../store/hooks';
import { showErrorToast, showSuccessToast } from '../common';
import { useSharePdf } from '../deliveries/useSharePdf';
import type { SendableDraft } from './send/sendableDraft';
import { useSendPrompts } from './send/useSendPrompts';

/** `outdated` means that someone changed or sent the draft after `version`. */
type SendOutcome = 'issued' | 'outdated' | 'not_issued';

const OUTDATED_CODES: FailureCode[] = ['version_conflict', 'invoice_locked'];

/** Returns the Send action, from the confirmation to the toast and the share sheet. */
export function useSendInvoice(): (draft: SendableDraft) => Promise<SendOutcome> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sendInvoice] = useSendInvoiceMutation();
  const sharePdf = useSharePdf();
  const { promptForDelivery, promptForMissingDetail } = useSendPrompts();

  async function issueDraft(draft: SendableDraft, delivery: DeliveryMethod): Promise<SendOutcome> {
    const { id, version } = draft;
    const { data: invoice, error } = await sendInvoice({ id, version, delivery });
    if (invoice) {
      showSuccessToast(t(`invoiceEditor.send.done.${delivery}`, { number: invoice.number }));
      // Not awaited: the invoice is issued even if the share sheet stays open or fails.
      if (delivery === 'share') sharePdf({ invoiceId: id }).catch(showErrorToast);
      return 'issued';
    }

    const { code } = toFailure(error);
    const missingDetail = MISSING_DETAIL_CODES.find(detailCode => detailCode === code);
    if (missingDetail && (await promptForMissingDetail(missingDetail))) {
      return issueDraft(draft, delivery);
    }
    return OUTDATED_CODES.includes(code) ? 'outdated' : 'not_issued';
  }

  return async draft => {
    const unsyncedDrafts = await dispatch(syncDrafts());
    if (unsyncedDrafts.some(({ invoiceId }) => invoiceId === draft.id)) {
      showErrorToast(t('invoiceEditor.send.unsyncedChanges'));
      return 'not_issued';
    }
    const delivery = await promptForDelivery(draft);
    return delivery ? issueDraft(draft, delivery) : 'not_issued';
  };
}
