import type { DeliveryMethod } from '@treuva/domain/contract/invoices';
import { companyService, useUpdateCompanyMutation } from '../../../services/company';
import { contactService } from '../../../services/contacts';
import { FRESH_READ, type MissingDetailCode } from '../../../services/invoiceEditor';
import { useAppDispatch } from '../../../store/hooks';
import { usePrompt } from '../../common/Overlay';
import { CustomerDetailsSheet } from './CustomerDetailsSheet';
import { MISSING_DETAIL_SHEETS } from './missingDetailSheets';
import type { SendableDraft } from './sendableDraft';
import { SendSheet, type SendAnswer } from './SendSheet';

/** The questions that sending an invoice can ask. */
export function useSendPrompts() {
  const dispatch = useAppDispatch();
  const showPrompt = usePrompt();
  const [updateCompany] = useUpdateCompanyMutation();

  const fetchCompany = () =>
    dispatch(companyService.endpoints.getCompany.initiate(undefined, FRESH_READ)).unwrap();
  const fetchContact = (id: string) =>
    dispatch(contactService.endpoints.getContact.initiate({ id }, FRESH_READ)).unwrap();

  /** Resolves to null if the user does not confirm. */
  async function promptForDelivery(draft: SendableDraft): Promise<DeliveryMethod | null> {
    const [company, contact] = await Promise.all([fetchCompany(), fetchContact(draft.contactId)]);
    const answer = await showPrompt<SendAnswer>(onAnswer => (
      <SendSheet draft={draft} company={company} contact={contact} onAnswer={onAnswer} />
    ));
    if (answer !== 'complete_customer') return answer;
    await showPrompt<void>(onClose => <CustomerDetailsSheet contact={contact} onClose={onClose} />);
    return promptForDelivery(draft);
  }

  /** Resolves to true once the detail is saved in the company's settings. */
  async function promptForMissingDetail(code: MissingDetailCode): Promise<boolean> {
    const company = await fetchCompany();
    const DetailSheet = MISSING_DETAIL_SHEETS[code];
    return showPrompt<boolean>(onAnswer => (
      <DetailSheet
        company={company}
        onSubmit={async changes => {
          await updateCompany(changes).unwrap();
          onAnswer(true);
        }}
        onClose={() => onAnswer(false)}
      />
    ));
  }

  return { promptForDelivery, promptForMissingDetail };
}
