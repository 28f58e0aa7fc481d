import type { Document } from '@treuva/domain/documents/document';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components/common';
import { UploadList } from '../../components/documents/UploadList';
import { useDocumentUploads } from '../../components/documents/useDocumentUploads';
import { usePolledDocument } from '../../components/documents/usePolledDocument';
import { ExpenseEditor } from '../../components/expenses/editor/ExpenseEditor';
import { ScanProgress } from '../../components/expenses/scan/ScanProgress';
import { ScanStart } from '../../components/expenses/scan/ScanStart';
import type { LocalFile } from '../../device/device';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGetCompanyQuery } from '../../services/company';

export function ScanReceiptScreen() {
  const { t } = useTranslation();
  const { data: company } = useGetCompanyQuery();
  const { uploads, uploadFiles } = useDocumentUploads();
  const manualEntry = useDisclosure();
  const [file, setFile] = useState<LocalFile>();
  const [uploadedDocument, setUploadedDocument] = useState<Document>();
  const { currentData: document = uploadedDocument } = usePolledDocument(uploadedDocument?.id);
  const isUploading = uploads.some(upload => upload.file.uri === file?.uri && !upload.failure);
  const isReadingFinished = document !== undefined && document.ocrStatus !== 'pending';

  async function uploadReceipt(pickedFile: LocalFile) {
    setFile(pickedFile);
    const [createdDocument] = await uploadFiles([pickedFile]);
    setUploadedDocument(createdDocument);
  }

  if (company && (isReadingFinished || manualEntry.isOpen)) {
    return <ExpenseEditor company={company} initialDocument={document} />;
  }
  const footer = (
    <Button
      label={t('expenses.enterManually')}
      variant="secondary"
      disabled={isUploading}
      onPress={manualEntry.open}
    />
  );
  return (
    <Screen title={t('common.create.receipt')} pullsToRefresh={false} footer={footer}>
      {file && (isUploading || document) ? (
        <ScanProgress file={file} fileId={document?.fileId} />
      ) : (
        <ScanStart opensSourceSheet={!file} onPick={pickedFile => void uploadReceipt(pickedFile)} />
      )}
      {!document && <UploadList onRetried={setUploadedDocument} />}
    </Screen>
  );
}
