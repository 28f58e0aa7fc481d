import { CONTACT_TYPES } from '@treuva/domain/contract/contacts';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FilterBar,
  FilterChip,
  IconButton,
  NoResults,
  PagedList,
  Screen,
  SearchBar,
} from '../../components/common';
import { ContactListCard } from '../../components/contacts/ContactListCard';
import { NoContacts } from '../../components/contacts/NoContacts';
import { usePermission } from '../../hooks/usePermission';
import { useSearchText } from '../../hooks/useSearchText';
import { useAppNavigation } from '../../navigation/routes';
import { useListContactsInfiniteQuery } from '../../services/contacts';

const FILTERS = [...CONTACT_TYPES, 'archived'] as const;

export function ContactsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = usePermission('contacts.write');
  const search = useSearchText();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>();
  const query = useListContactsInfiniteQuery({
    q: search.q,
    ...(filter === 'archived' ? { archived: true } : { type: filter }),
  });

  const createButton = {
    label: t('common.create.contact'),
    icon: Plus,
    requiresServer: true,
    onPress: () => navigation.navigate('ContactEditor'),
  };
  const importButton = {
    requiresServer: true,
    onPress: () => navigation.navigate('ContactImport'),
  };
  const actions = canCreate && (
    <>
      <Button {...importButton} label={t('contacts.import')} variant="link" isCompact />
      <IconButton {...createButton} />
    </>
  );
  const firstSteps = canCreate && (
    <>
      <Button {...createButton} />
      <Button {...importButton} label={t('contactImport.title')} variant="secondary" />
    </>
  );
  const toolbar = (
    <>
      <SearchBar label={t('contacts.search')} value={search.text} onChange={search.setText} />
      <FilterBar>
        <FilterChip
          label={t('common.all')}
          isSelected={!filter}
          onPress={() => setFilter(undefined)}
        />
        {FILTERS.map(value => (
          <FilterChip
            key={value}
            label={t(`contacts.filters.${value}`)}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </FilterBar>
    </>
  );

  return (
    <Screen title={t('contacts.title')} actions={actions} toolbar={toolbar} layout="list">
      <PagedList
        query={query}
        renderItem={contact => <ContactListCard contact={contact} />}
        emptyState={search.q || filter ? <NoResults /> : <NoContacts>{firstSteps}</NoContacts>}
      />
    </Screen>
  );
}
