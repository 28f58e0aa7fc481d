import type { Input } from '@treuva/domain/contract/endpoints';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  FilterBar,
  FilterChip,
  IconButton,
  NoResults,
  PagedList,
  Screen,
  SearchBar,
} from '../../components/common';
import { ItemCard } from '../../components/items/ItemCard';
import { usePermission } from '../../hooks/usePermission';
import { useSearchText } from '../../hooks/useSearchText';
import { useAppNavigation } from '../../navigation/routes';
import { useListItemsInfiniteQuery } from '../../services/items';

const FILTER_NAMES = ['all', 'service', 'product', 'archived'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, Input<'listItems'>> = {
  all: {},
  service: { type: 'service' },
  product: { type: 'product' },
  archived: { archived: true },
};

export function ItemsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = usePermission('items.write');
  const { text, setText, q } = useSearchText();
  const [filterName, setFilterName] = useState<FilterName>('all');
  const query = useListItemsInfiniteQuery({ ...FILTERS[filterName], q });
  const createProps = {
    label: t('common.create.item'),
    icon: Plus,
    requiresServer: true,
    onPress: () => navigation.navigate('ItemEditor'),
  };

  const toolbar = (
    <>
      <SearchBar label={t('items.search')} value={text} onChange={setText} />
      <FilterBar>
        {FILTER_NAMES.map(name => (
          <FilterChip
            key={name}
            label={name === 'all' ? t('common.all') : t(`items.filters.${name}`)}
            isSelected={name === filterName}
            onPress={() => setFilterName(name)}
          />
        ))}
      </FilterBar>
    </>
  );
  const firstItemPrompt = (
    <EmptyState icon={Package} title={t('items.empty.title')} message={t('items.empty.message')}>
      {canCreate && <Button {...createProps} />}
    </EmptyState>
  );

  return (
    <Screen
      title={t('items.title')}
      layout="list"
      toolbar={toolbar}
      actions={canCreate && <IconButton {...createProps} />}
    >
      <PagedList
        query={query}
        emptyState={q || filterName !== 'all' ? <NoResults /> : firstItemPrompt}
        renderItem={item => <ItemCard item={item} />}
      />
    </Screen>
  );
}
