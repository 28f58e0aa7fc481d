import { formatAddressLines } from '@treuva/domain/address';
import type { Company } from '@treuva/domain/contract/company';
import { formatDate } from '@treuva/domain/dates';
import { formatInvoiceNumber } from '@treuva/domain/invoices/issuing';
import { formatChf } from '@treuva/domain/money';
import { formatIban } from '@treuva/domain/swiss/iban';
import { translateLegalForm } from '@treuva/domain/swiss/legalForms';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { getMonthName, useLanguage } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import type { SettingsEditorName } from '../../screens/settings/routes';
import { Card, Column, DetailRow, IconButton, Section, Text } from '../common';

interface SectionProps {
  company: Company;
}

function EditableSection({
  company,
  editor,
  children,
}: SectionProps & { editor: SettingsEditorName; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = t(`settings.sections.${editor}`);
  const editButton = usePermission('settings.write') && (
    <IconButton
      icon={Pencil}
      label={t('common.editNamed', { name })}
      requiresServer
      onPress={() => navigation.navigate(editor, { company })}
    />
  );
  return (
    <Section title={name} action={editButton}>
      <Card>{children}</Card>
    </Section>
  );
}

export function CompanySection({ company }: SectionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <EditableSection company={company} editor="CompanySettings">
      <Column $gap={0}>
        <Text variant="strong">{company.legalName}</Text>
        {formatAddressLines(company.address).map(line => (
          <Text key={line}>{line}</Text>
        ))}
      </Column>
      <DetailRow label={t('onboarding.company.legalForm')}>
        {translateLegalForm(company.legalForm, language)}
      </DetailRow>
      <DetailRow label={t('settings.seat')}>{company.seat}</DetailRow>
      <DetailRow label={t('settings.uid')}>{company.uid}</DetailRow>
    </EditableSection>
  );
}

export function BankSection({ company }: SectionProps) {
  const { t } = useTranslation();
  const formatAccount = (iban: string | null) => (iban ? formatIban(iban) : t('settings.notSet'));
  return (
    <EditableSection company={company} editor="BankSettings">
      <DetailRow label="IBAN">{formatAccount(company.iban)}</DetailRow>
      <DetailRow label="QR-IBAN">{formatAccount(company.qrIban)}</DetailRow>
    </EditableSection>
  );
}

export function InvoicingSection({ company }: SectionProps) {
  const { t } = useTranslation();
  return (
    <EditableSection company={company} editor="InvoicingSettings">
      <DetailRow label={t('settings.nextNumber')}>
        {formatInvoiceNumber(company.invoicePrefix, company.nextInvoiceNo)}
      </DetailRow>
      <DetailRow label={t('settings.reminderFee')}>{formatChf(company.reminderFeeChf)}</DetailRow>
      <DetailRow label={t('settings.replyTo')}>
        {company.replyToEmail ?? t('settings.notSet')}
      </DetailRow>
    </EditableSection>
  );
}

export function TaxSection({ company }: SectionProps) {
  const { t } = useTranslation();
  return (
    <EditableSection company={company} editor="TaxSettings">
      <DetailRow label={t('onboarding.company.vatRegistered')}>
        {company.vatRegistered ? t('common.yes') : t('common.no')}
      </DetailRow>
      {company.vatRegistered && (
        <>
          <DetailRow label={t('onboarding.company.vatNumber')}>{company.vatNumber}</DetailRow>
          <DetailRow label={t('onboarding.company.vatRegisteredFrom')}>
            {company.vatRegisteredFrom && formatDate(company.vatRegisteredFrom)}
          </DetailRow>
          <DetailRow label={t('onboarding.company.vatMethod')}>
            {t(`onboarding.company.vatMethods.${company.vatMethod}`)}
          </DetailRow>
          <DetailRow label={t('onboarding.company.vatBasis')}>
            {t(`onboarding.company.vatBases.${company.vatBasis}`)}
          </DetailRow>
        </>
      )}
      <DetailRow label={t('onboarding.company.fiscalYearStart')}>
        {getMonthName(company.fiscalYearStart)}
      </DetailRow>
    </EditableSection>
  );
}
