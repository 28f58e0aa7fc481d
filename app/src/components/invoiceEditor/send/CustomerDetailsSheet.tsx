import { contactSchema, type Contact } from '@treuva/domain/contract/contacts';
import { useTranslation } from 'react-i18next';
import { useUpdateContactMutation } from '../../../services/contacts';
import { AddressFields, FormSheet, TextField, toAddressValues, useSchemaForm } from '../../form';

const detailsSchema = contactSchema.pick(['email', 'address']);

/** Adds a missing e-mail or postal address without leaving the Send flow. */
export function CustomerDetailsSheet({
  contact,
  onClose,
}: {
  contact: Contact;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [updateContact] = useUpdateContactMutation();
  const form = useSchemaForm(detailsSchema, {
    email: contact.email,
    address: toAddressValues(contact.address),
  });
  return (
    <FormSheet
      title={t('invoiceEditor.send.completeCustomer')}
      form={form}
      submitLabel={t('invoiceEditor.missing.submit')}
      onSubmit={async changes => {
        await updateContact({ id: contact.id, ...changes }).unwrap();
        onClose();
      }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('invoiceEditor.send.email')}
        kind="email"
      />
      <AddressFields control={form.control} />
    </FormSheet>
  );
}
