import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { FilterChip } from './FilterChip';
import { OptionSheet, type Option } from './OptionSheet';

interface SelectChipProps<Value> {
  label: string;
  options: Option<Value>[];
  /** Undefined means "All". */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function SelectChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectChipProps<Value>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <FilterChip
        label={options.find(option => option.value === value)?.label ?? label}
        icon={ChevronDown}
        isSelected={value !== undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{ value: null, label: t('common.all') }, ...options]}
          selectedValue={value ?? null}
          onSelect={selectedValue => onChange(selectedValue ?? undefined)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
