import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetDocumentSummaryQuery } from '../../services/documents';
import { FilterBar, FilterChip, OptionSheet } from '../common';
import { ContactPickerSheet } from '../contacts/ContactPickerSheet';
import { FolderPickerSheet } from '../folders/FolderPickerSheet';
import { useFolders } from '../folders/useFolders';
import type { DocumentFilter } from './usePolledDocumentList';

type PickerName = 'folderId' | 'tag' | 'contactId';

interface DocumentFilterBarProps {
  filter: DocumentFilter;
  onChange: (filter: DocumentFilter) => void;
  offersFolder: boolean;
  offersUploadsOnly: boolean;
}

export function DocumentFilterBar({
  filter,
  onChange,
  offersFolder,
  offersUploadsOnly,
}: DocumentFilterBarProps) {
  const { t } = useTranslation();
  const folders = useFolders();
  const { tags = [], issuedCount = 0 } = useGetDocumentSummaryQuery().currentData ?? {};
  const [openPicker, setOpenPicker] = useState<PickerName>();
  const [contactName, setContactName] = useState<string>();
  const closePicker = () => setOpenPicker(undefined);
  const changeFilter = (changes: DocumentFilter) => onChange({ ...filter, ...changes });

  function renderPickerChip(name: PickerName, selectionLabel = '') {
    const isSelected = filter[name] !== undefined;
    return (
      <FilterChip
        label={isSelected ? selectionLabel : t(`documents.filter.${name}`)}
        icon={isSelected ? X : ChevronDown}
        isSelected={isSelected}
        onPress={() => (isSelected ? changeFilter({ [name]: undefined }) : setOpenPicker(name))}
      />
    );
  }

  return (
    <FilterBar>
      {offersUploadsOnly && issuedCount > 0 && (
        <FilterChip
          label={t('documents.filter.uploadsOnly')}
          isSelected={filter.origin === 'upload'}
          onPress={() => changeFilter({ origin: filter.origin ? undefined : 'upload' })}
        />
      )}
      {offersFolder &&
        (folders.length > 0 || filter.folderId) &&
        renderPickerChip('folderId', folders.find(({ id }) => id === filter.folderId)?.name)}
      {(tags.length > 0 || filter.tag) && renderPickerChip('tag', filter.tag)}
      {renderPickerChip('contactId', contactName)}

      {openPicker === 'folderId' && (
        <FolderPickerSheet
          title={t('documents.filter.folderId')}
          rootLabel={t('common.all')}
          selectedId={null}
          onSelect={folderId => changeFilter({ folderId: folderId ?? undefined })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'tag' && (
        <OptionSheet
          title={t('documents.filter.tag')}
          options={tags.map(tag => ({ value: tag, label: tag }))}
          onSelect={tag => changeFilter({ tag })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'contactId' && (
        <ContactPickerSheet
          onSelect={({ id, name }) => {
            setContactName(name);
            changeFilter({ contactId: id });
          }}
          onClose={closePicker}
        />
      )}
    </FilterBar>
  );
}
