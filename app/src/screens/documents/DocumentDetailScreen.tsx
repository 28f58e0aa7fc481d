import type { Document } from '@treuva/domain/documents/document';
import { useTranslation } from 'react-i18next';
import { Column, QueryView, Screen } from '../../components/common';
import { BookingActions } from '../../components/documents/detail/BookingActions';
import { DocumentMenu } from '../../components/documents/detail/DocumentMenu';
import { DuplicateNotice } from '../../components/documents/detail/DuplicateNotice';
import { FileSection } from '../../components/documents/detail/FileSection';
import { FilingSection } from '../../components/documents/detail/FilingSection';
import { LinksSection } from '../../components/documents/detail/LinksSection';
import { ReadingNotice } from '../../components/documents/detail/ReadingNotice';
import { SuggestionSection } from '../../components/documents/detail/SuggestionSection';
import { TextSection } from '../../components/documents/detail/TextSection';
import { usePolledDocument } from '../../components/documents/usePolledDocument';
import { FilePreviewCard } from '../../components/files/FilePreviewCard';
import { FINAL_FAILURE_CODES } from '../../components/files/finalFailures';
import { NotesSection } from '../../components/notes/NotesSection';
import { usePermission } from '../../hooks/usePermission';
import type { ScreenProps } from '../../navigation/routes';

function DocumentContent({ document }: { document: Document }) {
  const { id, fileId, fileName, suggestion, ocrText, ocrError, duplicateOfId } = document;
  const isUnreadable = ocrError !== null && FINAL_FAILURE_CODES.includes(ocrError.code);
  const isBooked = document.voucherEntries.length > 0;
  return (
    <Column>
      <ReadingNotice document={document} />
      {duplicateOfId !== null && <DuplicateNotice duplicateOfId={duplicateOfId} />}
      {!isUnreadable && <FilePreviewCard fileId={fileId} fileName={fileName} />}
      {suggestion && <SuggestionSection suggestion={suggestion} isBooked={isBooked} />}
      <FilingSection document={document} />
      <LinksSection document={document} />
      {ocrText !== null && <TextSection text={ocrText} />}
      <NotesSection target={{ type: 'document', id }} />
      <FileSection document={document} />
    </Column>
  );
}

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>) {
  const { t } = useTranslation();
  const canBook = usePermission('expenses.write');
  const query = usePolledDocument(route.params.documentId);
  const document = query.currentData;
  return (
    <Screen
      title={document?.fileName ?? t('documents.document')}
      actions={document && <DocumentMenu document={document} />}
      footer={canBook && document?.awaitsBooking && <BookingActions documentId={document.id} />}
    >
      <QueryView query={query}>{data => <DocumentContent document={data} />}</QueryView>
    </Screen>
  );
}
