import { isAddressComplete } from '@treuva/domain/address';
import type { Company } from '@treuva/domain/contract/company';
import type { Contact } from '@treuva/domain/contract/contacts';
import type { DeliveryMethod } from '@treuva/domain/contract/invoices';
import { formatDate } from '@treuva/domain/dates';
import { getDueDate } from '@treuva/domain/invoices/issuing';
import { LANGUAGE_NAMES } from '@treuva/domain/languages';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import { Amount, Button, Card, Column, DetailRow, Notice, Sheet, Text } from '../../common';
import { useDraftTotals } from '../useDraftTotals';
import type { SendableDraft } from './sendableDraft';

/** Null if the user closes the sheet. */
export type SendAnswer = DeliveryMethod | 'complete_customer' | null;

interface SendSheetProps {
  draft: SendableDraft;
  company: Company;
  contact: Contact;
  onAnswer: (answer: SendAnswer) => void;
}

export function SendSheet({ draft, company, contact, onAnswer }: SendSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { totals } = useDraftTotals(company, draft);
  const hasAddress = isAddressComplete(contact.address);
  const dueDate = getDueDate(draft.issueDate ?? today, contact);

  const footer = (
    <>
      {contact.email ? (
        <Button
          label={t('invoiceEditor.send.byEmail')}
          icon={Send}
          onPress={() => onAnswer('email')}
        />
      ) : null}
      <Button
        label={t('invoiceEditor.send.byShare')}
        icon={Share2}
        variant={contact.email ? 'secondary' : 'primary'}
        onPress={() => onAnswer('share')}
      />
      {/* Placed last, so that a double tap on Send hits this text instead of a button. */}
      <Text color="secondary" align="center">
        {t('invoiceEditor.send.consequence')}
      </Text>
    </>
  );
  return (
    <Sheet title={t('invoiceEditor.send.title')} footer={footer} onClose={() => onAnswer(null)}>
      <Card $tone="brand">
        <Column $gap={2}>
          <Text variant="strong">{contact.name}</Text>
          <Amount value={totals.total} variant="figure" color="brand" />
        </Column>
      </Card>
      <Column $gap={8}>
        <DetailRow label={t('invoiceEditor.send.email')}>{contact.email}</DetailRow>
        <DetailRow label={t('invoiceEditor.send.dueDate')}>{formatDate(dueDate)}</DetailRow>
        <DetailRow label={t('invoiceEditor.send.language')}>
          {LANGUAGE_NAMES[contact.language]}
        </DetailRow>
      </Column>
      {!contact.email && <Notice tone="attention" message={t('invoiceEditor.send.noEmail')} />}
      {!hasAddress && (
        <Notice tone="attention" message={t('invoiceEditor.send.addressIncomplete')} />
      )}
      {(!contact.email || !hasAddress) && (
        <Button
          label={t('invoiceEditor.send.completeCustomer')}
          icon={UserPen}
          variant="link"
          isCompact
          onPress={() => onAnswer('complete_customer')}
        />
      )}
    </Sheet>
  );
}
