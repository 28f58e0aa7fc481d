import type { Contact } from '@treuva/domain/contract/contacts';
import { MAX_PAGE_SIZE } from '@treuva/domain/contract/pagination';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useSearchText } from '../../hooks/useSearchText';
import { useListContactsInfiniteQuery } from '../../services/contacts';
import { Button, NoResults, PagedList, SearchBar, Sheet } from '../common';
import { ContactRow } from './ContactRow';
import { NewContactSheet } from './NewContactSheet';
import { NoContacts } from './NoContacts';

interface ContactPickerSheetProps {
  /** Leave it out to offer every contact. */
  type?: 'customer' | 'supplier';
  allowsCreate?: boolean;
  /** Called after `onClose`. */
  onSelect: (contact: Contact) => void;
  onClose: () => void;
}

export function ContactPickerSheet({
  type,
  allowsCreate = false,
  onSelect,
  onClose,
}: ContactPickerSheetProps) {
  const { t } = useTranslation();
  const canCreate = usePermission('contacts.write') && allowsCreate;
  const formSheet = useDisclosure();
  const search = useSearchText();
  const query = useListContactsInfiniteQuery({ type, limit: MAX_PAGE_SIZE, q: search.q });

  function selectContact(contact: Contact) {
    onClose();
    onSelect(contact);
  }

  const toolbar = (
    <>
      <SearchBar label={t('contacts.search')} value={search.text} onChange={search.setText} />
      {canCreate && (
        <Button
          label={t('common.create.contact')}
          icon={Plus}
          variant="secondary"
          requiresServer
          onPress={formSheet.open}
        />
      )}
    </>
  );

  if (formSheet.isOpen) {
    return (
      <NewContactSheet
        initialValues={{ type, name: search.text }}
        onSaved={selectContact}
        onClose={formSheet.close}
      />
    );
  }
  return (
    <Sheet
      title={t(`contacts.picker.${type ?? 'any'}`)}
      layout="list"
      toolbar={toolbar}
      onClose={onClose}
    >
      <PagedList
        query={query}
        separator="line"
        renderItem={contact => (
          <ContactRow contact={contact} onPress={() => selectContact(contact)} />
        )}
        emptyState={search.q ? <NoResults /> : <NoContacts type={type} />}
      />
    </Sheet>
  );
}
