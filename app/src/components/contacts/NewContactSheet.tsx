import type { Contact, ContactValues } from '@treuva/domain/contract/contacts';
import { useTranslation } from 'react-i18next';
import { useCreateContactMutation } from '../../services/contacts';
import { Column } from '../common';
import { FormSheet } from '../form';
import { ContactFields } from './ContactFields';
import { useContactForm } from './contactForm';

interface NewContactSheetProps {
  initialValues: Partial<ContactValues>;
  /** Must close the sheet. */
  onSaved: (contact: Contact) => void;
  onClose: () => void;
}

export function NewContactSheet({ initialValues, onSaved, onClose }: NewContactSheetProps) {
  const { t } = useTranslation();
  const form = useContactForm(initialValues);
  const [createContact] = useCreateContactMutation();
  return (
    <FormSheet
      title={t('common.create.contact')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async values => onSaved(await createContact(values).unwrap())}
      onClose={onClose}
    >
      <ContactFields form={form} Group={Column} />
    </FormSheet>
  );
}
