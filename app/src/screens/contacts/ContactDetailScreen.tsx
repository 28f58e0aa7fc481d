import type { Contact } from '@treuva/domain/contract/contacts';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryFallback, Screen, SegmentedControl } from '../../components/common';
import { ContactActions } from '../../components/contacts/ContactActions';
import { ContactDetailsCard } from '../../components/contacts/ContactDetailsCard';
import { ContactHeaderCard } from '../../components/contacts/ContactHeaderCard';
import { DocumentTabList } from '../../components/documents/DocumentTabList';
import { ContactBalanceCard } from '../../components/invoices/ContactBalanceCard';
import { InvoiceTabList } from '../../components/invoices/InvoiceTabList';
import { NotesSection } from '../../components/notes/NotesSection';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useGetContactQuery } from '../../services/contacts';

const TABS = ['invoices', 'documents', 'details'] as const;

function ContactDetail({ contact }: { contact: Contact }) {
  const { id: contactId, type, archived } = contact;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreateInvoice = usePermission('drafts.write') && !archived;
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    type === 'supplier' ? 'documents' : 'invoices',
  );

  const header = (
    <>
      <ContactHeaderCard contact={contact} />
      <SegmentedControl
        label={contact.name}
        options={TABS.map(value => ({ value, label: t(`contacts.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'invoices' && <ContactBalanceCard contactId={contactId} />}
    </>
  );
  const footer = canCreateInvoice && (
    <Button
      label={t('common.create.invoice')}
      icon={Plus}
      onPress={() => navigation.navigate('InvoiceEditor', { contactId })}
    />
  );

  return (
    <Screen
      title={t('contacts.contact')}
      actions={<ContactActions contact={contact} />}
      footer={footer}
      layout={tab === 'details' ? 'scroll' : 'list'}
    >
      {tab === 'invoices' && <InvoiceTabList filter={{ contactId }} header={header} />}
      {tab === 'documents' && <DocumentTabList contactId={contactId} header={header} />}
      {tab === 'details' && (
        <>
          {header}
          <ContactDetailsCard contact={contact} />
          <NotesSection target={{ type: 'contact', id: contactId }} />
        </>
      )}
    </Screen>
  );
}

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  const { t } = useTranslation();
  const query = useGetContactQuery({ id: route.params.contactId });
  if (query.currentData) return <ContactDetail contact={query.currentData} />;
  return (
    <Screen title={t('contacts.contact')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
