import { manualCorrectionSchema } from '@treuva/domain/books/schemas';
import type { JournalEntry } from '@treuva/domain/contract/books';
import type { Company } from '@treuva/domain/contract/company';
import { useTranslation } from 'react-i18next';
import { ManualEntryForm } from '../../components/books/ManualEntryForm';
import { toEntryTemplate, type ManualEntryValues } from '../../components/books/manualEntryValues';
import { useCorrectionDate } from '../../components/books/useCorrectionDate';
import { Card, EditorScreen, Notice, QueryFallback } from '../../components/common';
import { TextField, useSchemaForm } from '../../components/form';
import type { ScreenProps } from '../../navigation/routes';
import { useCorrectManualEntryMutation, useGetJournalEntryQuery } from '../../services/books';
import { useGetCompanyQuery } from '../../services/company';

function CorrectionForm({ entry, company }: { entry: JournalEntry; company: Company }) {
  const { t } = useTranslation();
  const [correctManualEntry] = useCorrectManualEntryMutation();
  const { entryNo } = entry.rows[0];
  const date = useCorrectionDate(entry);
  const initialValues: ManualEntryValues = { ...toEntryTemplate(entry), date, reason: '' };
  const form = useSchemaForm(manualCorrectionSchema, initialValues);
  return (
    <ManualEntryForm
      title={t('books.correction.title')}
      company={company}
      form={form}
      onPost={values => correctManualEntry({ ...values, id: entry.id }).unwrap()}
    >
      <Notice message={t('books.correction.replaceMessage', { entryNo, date })} />
      <Card>
        <TextField control={form.control} name="reason" label={t('common.reason')} />
      </Card>
    </ManualEntryForm>
  );
}

export function EntryCorrectionScreen({ route }: ScreenProps<'EntryCorrection'>) {
  const { t } = useTranslation();
  const entryQuery = useGetJournalEntryQuery({ id: route.params.entryId });
  const companyQuery = useGetCompanyQuery();
  if (entryQuery.data && companyQuery.data) {
    return <CorrectionForm entry={entryQuery.data} company={companyQuery.data} />;
  }
  return (
    <EditorScreen title={t('books.correction.title')}>
      <QueryFallback query={entryQuery.data ? companyQuery : entryQuery} />
    </EditorScreen>
  );
}
