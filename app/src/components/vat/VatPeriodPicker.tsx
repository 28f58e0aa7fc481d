import { formatPeriod, getYear, type DateRange } from '@treuva/domain/dates';
import {
  findVatPeriodType,
  getNextVatPeriod,
  getPreviousVatPeriod,
  getVatPeriod,
  getVatPeriodNumber,
  VAT_PERIOD_TYPES,
} from '@treuva/domain/vat/periods';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { Column, Fill, IconButton, Row, SegmentedControl, Text } from '../common';

interface VatPeriodPickerProps {
  value: DateRange;
  onChange: (period: DateRange) => void;
}

export function VatPeriodPicker({ value, onChange }: VatPeriodPickerProps) {
  const { t } = useTranslation();
  const today = useToday();
  const selectedType = findVatPeriodType(value) ?? 'quarter';
  const number = getVatPeriodNumber(selectedType, value.from);
  // Changing the type keeps this date in view, so that Year and back returns to the same quarter.
  const [anchorDate, setAnchorDate] = useState(value.from);

  function moveToPeriod(period: DateRange) {
    setAnchorDate(period.from);
    onChange(period);
  }

  return (
    <Column $gap={8}>
      <SegmentedControl
        label={t('vat.period.label')}
        options={VAT_PERIOD_TYPES.map(type => ({
          value: type,
          label: t(`vat.period.types.${type}`),
        }))}
        value={selectedType}
        onChange={type => onChange(getVatPeriod(type, anchorDate))}
      />
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('vat.period.previous')}
          onPress={() => moveToPeriod(getPreviousVatPeriod(value))}
        />
        <Fill>
          <Text variant="heading" align="center">
            {t(`vat.period.names.${selectedType}`, { number, year: getYear(value.from) })}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {formatPeriod(value)}
          </Text>
        </Fill>
        <IconButton
          icon={ChevronRight}
          label={t('vat.period.next')}
          disabled={value.to >= today}
          onPress={() => moveToPeriod(getNextVatPeriod(value))}
        />
      </Row>
    </Column>
  );
}
