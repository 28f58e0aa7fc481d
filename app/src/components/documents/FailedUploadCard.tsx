import type { Document } from '@treuva/domain/documents/document';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../api/requestError';
import { translateError } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import type { DocumentUpload } from '../../store/slices/documentUploads';
import { Button, Card, Fill, IconButton, IconTile, Row, Text } from '../common';
import { FINAL_FAILURE_CODES } from '../files/finalFailures';
import { useDocumentUploads } from './useDocumentUploads';

interface FailedUploadCardProps {
  upload: DocumentUpload;
  failure: Failure;
  onRetried?: (document: Document) => void;
}

export function FailedUploadCard({ upload, failure, onRetried }: FailedUploadCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { retryUpload, discardUpload } = useDocumentUploads();
  const isDuplicate = failure.code === 'duplicate_file';
  const tone = isDuplicate ? 'attention' : 'danger';

  async function handleRetry() {
    const document = await retryUpload(upload);
    if (document) onRetried?.(document);
  }

  function openExistingDocument() {
    navigation.navigate('DocumentDetail', { documentId: String(failure.params?.documentId) });
  }

  return (
    <Card $tone={tone}>
      <Row $gap={12}>
        <IconTile icon={isDuplicate ? Copy : CircleAlert} tone={tone} />
        <Fill>
          <Text variant="strong" numberOfLines={1}>
            {upload.file.name}
          </Text>
          <Text color={tone}>{translateError(failure)}</Text>
        </Fill>
        <IconButton
          icon={X}
          color="secondary"
          label={t('documents.upload.discard', { name: upload.file.name })}
          onPress={() => discardUpload(upload)}
        />
      </Row>
      {!FINAL_FAILURE_CODES.includes(failure.code) && (
        <Row $justify="flex-end" $wrap>
          {isDuplicate && (
            <Button
              label={t('documents.upload.openExisting')}
              variant="link"
              isCompact
              onPress={openExistingDocument}
            />
          )}
          <Button
            label={isDuplicate ? t('documents.upload.addAnyway') : t('common.retry')}
            variant="secondary"
            isCompact
            onPress={handleRetry}
          />
        </Row>
      )}
    </Card>
  );
}
