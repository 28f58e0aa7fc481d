import { useTranslation } from 'react-i18next';
import { EditorScreen, QueryFallback } from '../../components/common';
import { DraftEditor } from '../../components/invoiceEditor/DraftEditor';
import { useOpenDraft } from '../../components/invoiceEditor/useOpenDraft';
import type { ScreenProps } from '../../navigation/routes';
import { useGetCompanyQuery } from '../../services/company';

export function InvoiceEditorScreen({ route: { params } }: ScreenProps<'InvoiceEditor'>) {
  const { t } = useTranslation();
  const draftQuery = useOpenDraft(params?.invoiceId, params?.contactId);
  const companyQuery = useGetCompanyQuery();
  const draft = draftQuery.currentData;
  const company = companyQuery.currentData;

  if (draft && company) return <DraftEditor key={draft.localId} draft={draft} company={company} />;
  return (
    <EditorScreen title={t('invoiceEditor.title')} saveLabel={t('invoiceEditor.saveDraft')}>
      <QueryFallback query={draft ? companyQuery : draftQuery} />
    </EditorScreen>
  );
}
