import type { Contact } from '@treuva/domain/contract/contacts';
import type { InvoiceFilter } from '@treuva/domain/contract/invoices';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FileInput from 'lucide-react-native/icons/file-input';
import UserSearch from 'lucide-react-native/icons/user-search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionMenu,
  FilterBar,
  FilterChip,
  IconButton,
  NoResults,
  PagedList,
  Screen,
  SearchBar,
} from '../../components/common';
import { ContactPickerSheet } from '../../components/contacts/ContactPickerSheet';
import { QueuedDrafts } from '../../components/invoiceEditor/QueuedDrafts';
import { InvoiceCard } from '../../components/invoices/InvoiceCard';
import { NoInvoices } from '../../components/invoices/NoInvoices';
import { OverdueStrip } from '../../components/invoices/OverdueStrip';
import { StatusFilterChips } from '../../components/invoices/StatusFilterChips';
import { SummaryCard } from '../../components/invoices/SummaryCard';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useSearchText } from '../../hooks/useSearchText';
import { useAppNavigation } from '../../navigation/routes';
import { useGetInvoiceSummaryQuery, useListInvoicesInfiniteQuery } from '../../services/invoices';

function HeaderActions({ onSelectContact }: { onSelectContact: (contact: Contact) => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contactPicker = useDisclosure();
  const canRemind = usePermission('invoices.send');
  const canCarryOver = usePermission('invoices.carryOver');
  return (
    <>
      <IconButton
        icon={UserSearch}
        label={t('invoices.filterByCustomer')}
        onPress={contactPicker.open}
      />
      <ActionMenu
        actions={[
          canRemind && {
            label: t('reminders.batch.title'),
            icon: BellRing,
            onPress: () => navigation.navigate('RemindAll'),
          },
          canCarryOver && {
            label: t('invoices.carryOver.action'),
            description: t('invoices.carryOver.description'),
            icon: FileInput,
            onPress: () => navigation.navigate('CarriedOverEditor'),
          },
        ]}
      />
      {contactPicker.isOpen && (
        <ContactPickerSheet
          type="customer"
          onSelect={onSelectContact}
          onClose={contactPicker.close}
        />
      )}
    </>
  );
}

export function InvoicesScreen() {
  const { t } = useTranslation();
  const search = useSearchText();
  const [status, setStatus] = useState<InvoiceFilter>();
  const [contact, setContact] = useState<Contact>();
  const contactId = contact?.id;
  const { currentData: summary } = useGetInvoiceSummaryQuery({ contactId });
  const listQuery = useListInvoicesInfiniteQuery({ status, contactId, q: search.q });

  const toolbar = (
    <>
      <SearchBar label={t('invoices.search')} value={search.text} onChange={search.setText} />
      {contact && (
        <FilterChip
          label={contact.name}
          icon={X}
          isSelected
          onPress={() => setContact(undefined)}
        />
      )}
      {summary?.counts.all !== 0 && (
        <FilterBar>
          <StatusFilterChips
            counts={search.q ? undefined : summary?.counts}
            value={status}
            onChange={setStatus}
          />
        </FilterBar>
      )}
    </>
  );
  const header = !search.q && (
    <>
      {summary && summary.counts.all > 0 && <SummaryCard summary={summary} />}
      {summary && !contact && <OverdueStrip overdueCount={summary.counts.overdue} />}
      <QueuedDrafts />
    </>
  );

  return (
    <Screen
      title={t('common.tabs.Invoices')}
      layout="list"
      toolbar={toolbar}
      actions={<HeaderActions onSelectContact={setContact} />}
    >
      <PagedList
        // A changed filter starts at the top of its list.
        key={`${status}:${contactId}`}
        query={listQuery}
        header={header}
        renderItem={invoice => <InvoiceCard invoice={invoice} />}
        emptyState={status || contact || search.q ? <NoResults /> : <NoInvoices />}
      />
    </Screen>
  );
}
