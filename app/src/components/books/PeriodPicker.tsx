import { formatPeriod, isSamePeriod, type DateRange } from '@treuva/domain/dates';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { FilterChip, OptionSheet, type Option } from '../common';
import { CustomPeriodSheet } from './CustomPeriodSheet';
import { PERIOD_PRESETS, usePeriodPresets, type PeriodPreset } from './usePeriodPresets';

interface PeriodPickerProps {
  /** Undefined means all time. */
  value: DateRange | undefined;
  onChange: (period: DateRange) => void;
  /** Adds the option "All time". */
  onClear?: () => void;
}

type PeriodChoice = PeriodPreset | 'allTime' | 'custom';

/** A chip that opens the usual periods and a custom one. Put it in a <FilterBar> or a Row. */
export function PeriodPicker({ value, onChange, onClear }: PeriodPickerProps) {
  const { t } = useTranslation();
  const presets = usePeriodPresets();
  const presetSheet = useDisclosure();
  const customSheet = useDisclosure();

  const options: Option<PeriodChoice>[] = PERIOD_PRESETS.map(preset => ({
    value: preset,
    label: t(`books.period.${preset}`),
    description: formatPeriod(presets[preset]),
  }));
  options.push({ value: 'custom', label: t('books.period.custom') });
  if (onClear) options.unshift({ value: 'allTime', label: t('books.period.allTime') });

  function getSelectedChoice(): PeriodChoice {
    if (!value) return 'allTime';
    return PERIOD_PRESETS.find(preset => isSamePeriod(presets[preset], value)) ?? 'custom';
  }

  function selectChoice(choice: PeriodChoice) {
    if (choice === 'custom') customSheet.open();
    else if (choice === 'allTime') onClear?.();
    else onChange(presets[choice]);
  }

  return (
    <>
      <FilterChip
        label={value ? formatPeriod(value) : t('books.period.title')}
        icon={ChevronDown}
        isSelected={value !== undefined}
        onPress={presetSheet.open}
      />
      {presetSheet.isOpen && (
        <OptionSheet
          title={t('books.period.title')}
          options={options}
          selectedValue={getSelectedChoice()}
          onSelect={selectChoice}
          onClose={presetSheet.close}
        />
      )}
      {customSheet.isOpen && (
        <CustomPeriodSheet
          initialPeriod={value ?? presets.thisYear}
          onSelect={onChange}
          onClose={customSheet.close}
        />
      )}
    </>
  );
}
