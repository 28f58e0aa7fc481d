import { CONTACT_TYPES, type ContactValues } from '@treuva/domain/contract/contacts';
import type { ComponentType, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Fill, Row, Text } from '../common';
import {
  AddressFields,
  LANGUAGE_OPTIONS,
  SegmentedField,
  SelectField,
  TextField,
  UidField,
} from '../form';
import type { ContactForm } from './contactForm';
import { ContactKindField } from './ContactKindField';
import { RegisterLookupButton } from './RegisterLookupButton';

interface ContactFieldsProps {
  form: ContactForm;
  /** Wraps each group of fields: a Card on a screen, a Column in a sheet. */
  Group: ComponentType<{ children: ReactNode }>;
}

export function ContactFields({ form, Group }: ContactFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const [kind, type, iban] = useWatch({ control, name: ['kind', 'type', 'iban'] });
  const isCompany = kind === 'company';
  const typeOptions = CONTACT_TYPES.map(value => ({ value, label: t(`contacts.types.${value}`) }));
  const bindField = (name: Exclude<keyof ContactValues, 'name'>) => ({
    control,
    name,
    label: t(`contacts.fields.${name}`),
  });

  const companyNameFields = (
    <>
      <RegisterLookupButton form={form} />
      <TextField
        control={control}
        name="name"
        label={t('contacts.fields.companyName')}
        kind="name"
      />
    </>
  );
  const personNameFields = (
    <Row $align="flex-start">
      <Fill>
        <TextField {...bindField('firstName')} kind="name" />
      </Fill>
      <Fill>
        <TextField {...bindField('lastName')} kind="name" />
      </Fill>
    </Row>
  );

  return (
    <>
      <Group>
        <ContactKindField form={form} />
        {isCompany ? companyNameFields : personNameFields}
        <TextField {...bindField('email')} kind="email" />
        <TextField {...bindField('phone')} kind="phone" />
      </Group>
      <Group>
        <Text role="heading" variant="heading">
          {t('contacts.fields.address')}
        </Text>
        <AddressFields control={control} />
      </Group>
      <Group>
        <Text role="heading" variant="heading">
          {t('contacts.form.billing')}
        </Text>
        <SegmentedField {...bindField('type')} options={typeOptions} />
        <SelectField
          {...bindField('language')}
          options={LANGUAGE_OPTIONS}
          hint={t('contacts.form.languageHint')}
        />
        <TextField
          {...bindField('paymentTermDays')}
          kind="integer"
          suffix={t('contacts.form.days')}
        />
        <UidField {...bindField('uid')} />
        {(type !== 'customer' || iban !== '') && (
          <TextField {...bindField('iban')} kind="identifier" hint={t('contacts.form.ibanHint')} />
        )}
      </Group>
      {isCompany && (
        <Group>
          <Text role="heading" variant="heading">
            {t('contacts.fields.contactPerson')}
          </Text>
          {personNameFields}
        </Group>
      )}
    </>
  );
}
