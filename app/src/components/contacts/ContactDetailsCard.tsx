import { formatPersonName } from '@treuva/domain/contacts/contactValues';
import type { Contact } from '@treuva/domain/contract/contacts';
import { LANGUAGE_NAMES } from '@treuva/domain/languages';
import { formatIban } from '@treuva/domain/swiss/iban';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow } from '../common';

export function ContactDetailsCard({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  return (
    <Card>
      <DetailRow label={t('contacts.fields.kind')}>{t(`contacts.kinds.${contact.kind}`)}</DetailRow>
      <DetailRow label={t('contacts.fields.contactPerson')}>
        {contact.kind === 'company' && formatPersonName(contact)}
      </DetailRow>
      <DetailRow label={t('contacts.fields.uid')}>{contact.uid}</DetailRow>
      <DetailRow label={t('contacts.fields.iban')}>
        {contact.iban && formatIban(contact.iban)}
      </DetailRow>
      <DetailRow label={t('contacts.fields.language')}>
        {LANGUAGE_NAMES[contact.language]}
      </DetailRow>
      <DetailRow label={t('contacts.fields.paymentTermDays')}>
        {t('contacts.detail.dayCount', { count: contact.paymentTermDays })}
      </DetailRow>
      <DetailRow label={t('contacts.detail.importSource')}>{contact.importSource}</DetailRow>
    </Card>
  );
}
