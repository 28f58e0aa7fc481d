import type { Contact } from '@treuva/domain/contract/contacts';
import { selectSlipIban } from '@treuva/domain/invoices/carryingOver';
import { carriedOverInvoiceSchema } from '@treuva/domain/invoices/schemas';
import { normalizeReference } from '@treuva/domain/swiss/reference';
import { STANDARD_VAT_RATE } from '@treuva/domain/vatRates';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, EditorScreen, Notice, showSuccessToast } from '../../components/common';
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
  contactId: '',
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
  const [contactName, setContactName] = useState<string>();
  const contactPicker = useDisclosure();
  const form = useSchemaForm(carriedOverInvoiceSchema, EMPTY_VALUES);
  const { control, formState } = form;
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const reference = normalizeReference(useWatch({ control, name: 'reference' }));
  const lacksSlipIban = company && !selectSlipIban(company, reference);

  function selectContact({ id, name }: Contact) {
    setContactName(name);
    form.setValue('contactId', id, { shouldDirty: true, shouldValidate: true });
  }

  const saveInvoice = createSubmitAction(form, async values => {
    const { id: invoiceId } = await carryOverInvoice(values).unwrap();
    allowLeaving();
    navigation.replace('InvoiceDetail', { invoiceId });
    showSuccessToast(t('invoices.carryOver.done'));
  });

  return (
    <EditorScreen title={t('invoices.carryOver.title')} onSave={saveInvoice}>
      <Notice message={t('invoices.carryOver.intro')} />
      <Card>
        <PickerField
          label={t('invoices.customer')}
          displayValue={contactName}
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
