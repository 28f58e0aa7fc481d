import { addDays, type CalendarDate } from '@treuva/domain/dates';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { Card, Section } from '../common';
import { DateField, TextField } from '../form';
import type { DetailsForm } from './useDetailsForm';

interface DetailsSectionProps {
  control: DetailsForm['control'];
  lockDate: CalendarDate | null;
}

export const DetailsSection = memo(function DetailsSection({
  control,
  lockDate,
}: DetailsSectionProps) {
  const { t } = useTranslation();
  const today = useToday();
  const serviceDateFrom = useWatch({ control, name: 'serviceDateFrom' });
  return (
    <Section title={t('invoiceEditor.details.title')}>
      <Card>
        <DateField
          control={control}
          name="issueDate"
          label={t('invoiceEditor.details.issueDate')}
          placeholder={t('invoiceEditor.details.dayOfSending')}
          minDate={lockDate ? addDays(lockDate, 1) : undefined}
          maxDate={today}
          isClearable
        />
        <DateField
          control={control}
          name="serviceDateFrom"
          label={t('invoiceEditor.details.serviceDate')}
          placeholder={t('invoiceEditor.details.sameAsIssueDate')}
          isClearable
        />
        {serviceDateFrom && (
          <DateField
            control={control}
            name="serviceDateTo"
            label={t('invoiceEditor.details.serviceDateTo')}
            placeholder={t('invoiceEditor.details.singleDay')}
            minDate={serviceDateFrom}
            isClearable
          />
        )}
        <TextField
          control={control}
          name="message"
          label={t('invoiceEditor.details.message')}
          hint={t('invoiceEditor.details.messageHint')}
          kind="multiline"
        />
      </Card>
    </Section>
  );
});
