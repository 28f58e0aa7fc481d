import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { matchesQuery } from '@treuva/domain/searchText';
import { DividedRows } from './Card';
import { Divider } from './Layout';
import { ListRow } from './ListRow';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  /** Such as a button that creates another option. */
  footer?: ReactNode;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 14;

/** Picks one of `options`. A long list gets a search field. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  selectedValue,
  footer,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [searchText, setSearchText] = useState('');

  function renderOption({ value, label, description }: Option<Value>) {
    const isSelected = value === selectedValue;
    const selectOption = () => {
      onClose();
      onSelect(value);
    };
    return (
      <Touchable key={String(value)} role="radio" aria-checked={isSelected} onPress={selectOption}>
        <ListRow
          title={label}
          subtitle={description}
          trailing={isSelected && <Check size={20} color={theme.tones.brand.icon} />}
        />
      </Touchable>
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose} footer={footer}>
        <View>
          <DividedRows>{options.map(renderOption)}</DividedRows>
        </View>
      </Sheet>
    );
  }

  const toolbar = (
    <SearchBar
      label={t('common.search')}
      value={searchText}
      onChange={setSearchText}
      worksOffline
    />
  );
  return (
    <Sheet title={title} onClose={onClose} layout="list" toolbar={toolbar} footer={footer}>
      <FlashList
        data={options.filter(({ label, description = '' }) =>
          matchesQuery(`${label} ${description}`, searchText),
        )}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Text color="secondary">{t('common.noResults.title')}</Text>}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: theme.screenMargin }}
      />
    </Sheet>
  );
}
