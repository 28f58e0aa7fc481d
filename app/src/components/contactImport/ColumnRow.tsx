import { IMPORT_FIELDS, type ImportField } from '@treuva/domain/contract/contactImport';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Chip, ListRow, OptionSheet } from '../common';
import { getFieldLabel } from './importTexts';

interface ColumnRowProps {
  title: string;
  example: string;
  field: ImportField | null;
  onChange: (field: ImportField | null) => void;
}

export function ColumnRow({ title, example, field, onChange }: ColumnRowProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const getLabel = (value: ImportField | null) =>
    value ? getFieldLabel(value) : t('contactImport.mapping.ignore');
  return (
    <>
      <ListRow
        title={title}
        subtitle={example}
        isTruncated
        trailing={
          <Chip label={getLabel(field)} tone={field ? 'brand' : 'neutral'} icon={ChevronDown} />
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={title}
          options={[null, ...IMPORT_FIELDS].map(value => ({ value, label: getLabel(value) }))}
          selectedValue={field}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
