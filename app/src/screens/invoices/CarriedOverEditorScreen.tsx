import type { Contact } from '@treuva/domain/contract/contacts';
import { isCalendarDate } from '@treuva/domain/dates';
import { selectSlipIban } from '@treuva/domain/invoices/carryingOver';
import { getDueDate } from '@treuva/domain/invoices/issuing';
import { carriedOverInvoiceSchema } from '@treuva/domain/invoices/schemas';
import { normalizeReference } from '@treuva/domain/swiss/reference';
import { STANDARD_VAT_RATE } from '@treuva/domain/vatRates';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, EditorScreen, Notice, showSuccessToast } from '../../components/common';
import { ContactPickerSheet } from '../../components/contacts/ContactPickerSheet';
import {
  createSubmitAction,
  DateField,
  PickerField,
  TextField,
  useSchemaForm,
} from '../../components/form';
import {
  GrossAmountFields,
  type CarriedOverValues,
} from '../../components/invoices/GrossAmountFields';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { useGetCompanyQuery } from '../../services/company';
import { useCarryOverInvoiceMutation } from '../../services/invoices';

const EMPTY_VALUES: CarriedOverValues = {
  number: '',
  issueDate: '',
  dueDate: '',
  reference: '',
  grossByRate: [{ vatRate: STANDARD_VAT_RATE, gross: '' }],
  openAmount: '',
};

export function CarriedOverEditorScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: company } = useGetCompanyQuery();
  const [carryOverInvoice] = useCarryOverInvoiceMutation();
  const [contact, setContact] = useState<Contact>();
  const contactPicker = useDisclosure();
  const form = useSchemaForm(carriedOverInvoiceSchema, EMPTY_VALUES);
  const { control, formState } = form;
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const reference = normalizeReference(useWatch({ control, name: 'reference' }));
  const lacksSlipIban = company && !selectSlipIban(company, reference);
  const issueDate = useWatch({ control, name: 'issueDate' });

  // The due date follows the customer's payment terms until it is set by hand.
  useEffect(() => {
    if (contact && isCalendarDate(issueDate) && !form.getFieldState('dueDate').isDirty)
      form.resetField('dueDate', { defaultValue: getDueDate(issueDate, contact) });
  }, [form, contact, issueDate]);

  function selectContact(selectedContact: Contact) {
    setContact(selectedContact);
    form.setValue('contactId', selectedContact.id, { shouldDirty: true, shouldValidate: true });
  }

  function createSaveAction(openNextScreen: (invoiceId: string) => void) {
    return createSubmitAction(form, async values => {
      const { id } = await carryOverInvoice(values).unwrap();
      allowLeaving();
      openNextScreen(id);
      showSuccessToast(t('invoices.carryOver.done'));
    });
  }

  return (
    <EditorScreen
      title={t('invoices.carryOver.title')}
      onSave={createSaveAction(invoiceId => navigation.replace('InvoiceDetail', { invoiceId }))}
    >
      <Notice message={t('invoices.carryOver.intro')} />
      <Card>
        <PickerField
          label={t('invoices.customer')}
          displayValue={contact?.name}
          error={formState.errors.contactId}
          onPress={contactPicker.open}
        />
        <TextField control={control} name="number" label={t('invoices.number')} kind="identifier" />
        <DateField
          control={control}
          name="issueDate"
          label={t('invoices.issueDate')}
          maxDate={today}
        />
        <DateField control={control} name="dueDate" label={t('invoices.dueDate')} />
      </Card>
      <Card>
        <GrossAmountFields control={control} isVatRegistered={company?.vatRegistered ?? false} />
        <TextField
          control={control}
          name="openAmount"
          label={t('invoices.openAmount')}
          hint={t('invoices.carryOver.openHint')}
          kind="decimal"
          suffix="CHF"
        />
        <TextField
          control={control}
          name="reference"
          label={t('invoices.reference')}
          hint={t('invoices.carryOver.referenceHint')}
          warning={lacksSlipIban ? t('invoices.carryOver.ibanWarning') : undefined}
          kind="identifier"
        />
      </Card>
      <Button
        label={t('invoices.carryOver.saveAndNext')}
        variant="secondary"
        requiresServer
        onPress={createSaveAction(() => navigation.replace('CarriedOverEditor'))}
      />
      {contactPicker.isOpen && (
        <ContactPickerSheet
          type="customer"
          allowsCreate
          onSelect={selectContact}
          onClose={contactPicker.close}
        />
      )}
    </EditorScreen>
  );
}
