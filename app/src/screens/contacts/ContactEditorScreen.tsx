import type { Contact } from '@treuva/domain/contract/contacts';
import { useTranslation } from 'react-i18next';
import { Card, EditorScreen, QueryFallback, showSuccessToast } from '../../components/common';
import { ContactFields } from '../../components/contacts/ContactFields';
import { useContactForm } from '../../components/contacts/contactForm';
import { createSubmitAction } from '../../components/form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import {
  useCreateContactMutation,
  useGetContactQuery,
  useUpdateContactMutation,
} from '../../services/contacts';

function ContactEditor({ contact }: { contact?: Contact }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createContact] = useCreateContactMutation();
  const [updateContact] = useUpdateContactMutation();
  const form = useContactForm(contact);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const saveContact = createSubmitAction(form, async values => {
    const request = contact ? updateContact({ ...values, id: contact.id }) : createContact(values);
    const { id } = await request.unwrap();
    showSuccessToast(t('contacts.saved'));
    allowLeaving();
    if (contact) navigation.goBack();
    else navigation.replace('ContactDetail', { contactId: id });
  });

  return (
    <EditorScreen
      title={contact ? t('contacts.contact') : t('common.create.contact')}
      onSave={saveContact}
    >
      <ContactFields form={form} Group={Card} />
    </EditorScreen>
  );
}

function ExistingContactEditor({ contactId }: { contactId: string }) {
  const { t } = useTranslation();
  const query = useGetContactQuery({ id: contactId });
  if (query.currentData) return <ContactEditor contact={query.currentData} />;
  return (
    <EditorScreen title={t('contacts.contact')}>
      <QueryFallback query={query} />
    </EditorScreen>
  );
}

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>) {
  const contactId = route.params?.contactId;
  return contactId ? <ExistingContactEditor contactId={contactId} /> : <ContactEditor />;
}
