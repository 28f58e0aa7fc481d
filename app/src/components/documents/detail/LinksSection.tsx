import type { Document } from '@treuva/domain/documents/document';
import FileText from 'lucide-react-native/icons/file-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { usePermission } from '../../../hooks/usePermission';
import { useAppNavigation } from '../../../navigation/routes';
import { useUpdateDocumentMutation } from '../../../services/documents';
import { Divider, RowGroup, Section } from '../../common';
import { ContactPickerSheet } from '../../contacts/ContactPickerSheet';
import { InvoicePickerSheet } from '../../invoices/InvoicePickerSheet';
import { AddLinkRow, LinkedRecordRow } from './LinkedRecordRow';
import { VoucherRow } from './VoucherRow';

interface LinkProps {
  document: Document;
  canEdit: boolean;
}

function ContactLink({ document, canEdit }: LinkProps) {
  const { id, linkedContactId: contactId, suggestedContactId } = document;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const picker = useDisclosure();
  const [updateDocument] = useUpdateDocumentMutation();
  const setContact = (linkedContactId: string | null) => updateDocument({ id, linkedContactId });

  if (contactId) {
    return (
      <LinkedRecordRow
        icon={User}
        title={document.linkedContactName ?? ''}
        subtitle={t('documents.links.contact.label')}
        onPress={() => navigation.navigate('ContactDetail', { contactId })}
        onUnlink={canEdit ? () => setContact(null) : undefined}
      />
    );
  }
  return (
    <>
      {suggestedContactId !== null && (
        <AddLinkRow
          icon={Sparkles}
          title={t('documents.links.contact.accept', { name: document.suggestedContactName })}
          subtitle={t('documents.links.contact.suggested')}
          onPress={() => setContact(suggestedContactId)}
        />
      )}
      {suggestedContactId !== null && <Divider />}
      <AddLinkRow icon={User} title={t('documents.links.contact.add')} onPress={picker.open} />
      {picker.isOpen && (
        <ContactPickerSheet
          allowsCreate
          onSelect={contact => void setContact(contact.id)}
          onClose={picker.close}
        />
      )}
    </>
  );
}

function InvoiceLink({ document, canEdit }: LinkProps) {
  const { id, linkedInvoiceId: invoiceId } = document;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const picker = useDisclosure();
  const [updateDocument] = useUpdateDocumentMutation();
  const setInvoice = (linkedInvoiceId: string | null) => updateDocument({ id, linkedInvoiceId });

  if (invoiceId) {
    return (
      <LinkedRecordRow
        icon={FileText}
        title={document.linkedInvoiceNumber ?? t('documents.links.draft')}
        subtitle={t('documents.links.invoice.label')}
        onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
        onUnlink={canEdit ? () => setInvoice(null) : undefined}
      />
    );
  }
  return (
    <>
      <AddLinkRow icon={FileText} title={t('documents.links.invoice.add')} onPress={picker.open} />
      {picker.isOpen && (
        <InvoicePickerSheet
          onSelect={invoice => void setInvoice(invoice.id)}
          onClose={picker.close}
        />
      )}
    </>
  );
}

export function LinksSection({ document }: { document: Document }) {
  const { t } = useTranslation();
  const canEdit = usePermission('documents.write') && document.origin === 'upload';
  const showsContact = canEdit || document.linkedContactId !== null;
  const showsInvoice = canEdit || document.linkedInvoiceId !== null;
  if (!showsContact && !showsInvoice && document.voucherEntries.length === 0) return null;
  return (
    <Section title={t('documents.links.title')}>
      <RowGroup>
        {document.voucherEntries.map(entry => (
          <VoucherRow key={entry.entryId} documentId={document.id} {...entry} />
        ))}
        {showsContact && <ContactLink document={document} canEdit={canEdit} />}
        {showsInvoice && <InvoiceLink document={document} canEdit={canEdit} />}
      </RowGroup>
    </Section>
  );
}
