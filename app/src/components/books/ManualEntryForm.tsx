import { findTaxableAccount } from '@treuva/domain/books/manualEntries';
import { MAX_ENTRY_ROWS } from '@treuva/domain/books/schemas';
import type { Company } from '@treuva/domain/contract/company';
import type { Input } from '@treuva/domain/contract/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../common';
import { TextField } from '../form';
import { EntryDateField } from './EntryDateField';
import { EMPTY_ROW, type ManualEntryValues } from './manualEntryValues';
import { ManualRowCard } from './ManualRowCard';
import { PostingEditor } from './PostingEditor';

interface ManualEntryFormProps<Output> {
  title: string;
  company: Company;
  form: UseFormReturn<ManualEntryValues, unknown, Output>;
  onPost: (values: Output) => Promise<unknown>;
  /** Shown above the entry's fields. */
  children?: ReactNode;
}

export function ManualEntryForm<Output extends Input<'createManualEntry'>>({
  title,
  company,
  form,
  onPost,
  children,
}: ManualEntryFormProps<Output>) {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });

  /** Drops each rate whose field was hidden by a later change of account or date. */
  function postVisibleValues(values: Output) {
    const context = { company, date: form.getValues('date') };
    const rows = values.rows.map(row =>
      findTaxableAccount(row, context) ? row : { ...row, vatRate: null },
    );
    return onPost({ ...values, rows });
  }

  return (
    <PostingEditor title={title} form={form} onPost={postVisibleValues}>
      {children}
      <Card>
        <EntryDateField
          control={control}
          name="date"
          label={t('common.date')}
          lockDate={company.lockDate}
        />
        <TextField control={control} name="note" label={t('books.manual.note')} />
      </Card>
      {fields.map((field, index) => (
        <ManualRowCard
          key={field.id}
          control={control}
          company={company}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_ENTRY_ROWS && (
        <Button
          label={t('books.manual.addRow')}
          variant="secondary"
          icon={Plus}
          onPress={() => append(EMPTY_ROW, { shouldFocus: false })}
        />
      )}
      <Text variant="caption" color="secondary">
        {t('books.manual.controlAccountHint')}
      </Text>
    </PostingEditor>
  );
}
