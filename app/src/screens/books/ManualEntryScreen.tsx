import { manualEntrySchema } from '@treuva/domain/books/schemas';
import { useTranslation } from 'react-i18next';
import { ManualEntryForm } from '../../components/books/ManualEntryForm';
import { EMPTY_ROW, type ManualEntryValues } from '../../components/books/manualEntryValues';
import { EditorScreen, QueryFallback } from '../../components/common';
import { useSchemaForm } from '../../components/form';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useCreateManualEntryMutation } from '../../services/books';
import { useGetCompanyQuery } from '../../services/company';

export function ManualEntryScreen({ route }: ScreenProps<'ManualEntryEditor'>) {
  const template = route.params?.template ?? { note: '', rows: [EMPTY_ROW] };
  const { t } = useTranslation();
  const companyQuery = useGetCompanyQuery();
  const [createManualEntry] = useCreateManualEntryMutation();
  const initialValues: ManualEntryValues = { ...template, date: useToday() };
  const form = useSchemaForm(manualEntrySchema, initialValues);
  const title = t('books.manual.new');

  if (!companyQuery.data)
    return (
      <EditorScreen title={title}>
        <QueryFallback query={companyQuery} />
      </EditorScreen>
    );
  return (
    <ManualEntryForm
      title={title}
      company={companyQuery.data}
      form={form}
      onPost={values => createManualEntry(values).unwrap()}
    />
  );
}
