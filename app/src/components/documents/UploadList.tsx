import type { Document } from '@treuva/domain/documents/document';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../api/requestError';
import { translateError } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import type { DocumentUpload } from '../../store/slices/documentUploads';
import {
  Button,
  Card,
  Column,
  Fill,
  IconButton,
  IconTile,
  ProgressBar,
  Row,
  Text,
} from '../common';
import { FINAL_FAILURE_CODES } from '../files/finalFailures';
import { useDocumentUploads } from './useDocumentUploads';

interface UploadListProps {
  /** Called when Retry or "Add anyway" creates a document. */
  onRetried?: (document: Document) => void;
}

function RunningUploads({
  current,
  waitingCount,
}: {
  current: DocumentUpload;
  waitingCount: number;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row $gap={12}>
        <IconTile icon={CloudUpload} />
        <Fill $gap={4}>
          <Text variant="strong" numberOfLines={1}>
            {current.file.name}
          </Text>
          <ProgressBar fraction={current.progress} label={t('documents.upload.progress')} />
          {waitingCount > 0 && (
            <Text variant="caption" color="secondary">
              {t('documents.upload.waiting', { count: waitingCount })}
            </Text>
          )}
        </Fill>
      </Row>
    </Card>
  );
}

function FailedUpload({
  upload,
  failure,
  onRetried,
}: UploadListProps & { upload: DocumentUpload; failure: Failure }) {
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
      <Column $gap={4}>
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
      </Column>
    </Card>
  );
}

/** The progress of running uploads, and a card for each failed one. */
export function UploadList({ onRetried }: UploadListProps) {
  const { uploads } = useDocumentUploads();
  const [current, ...waiting] = uploads.filter(upload => !upload.failure);
  return (
    <>
      {current && <RunningUploads current={current} waitingCount={waiting.length} />}
      {uploads.map(
        upload =>
          upload.failure && (
            <FailedUpload
              key={upload.id}
              upload={upload}
              failure={upload.failure}
              onRetried={onRetried}
            />
          ),
      )}
    </>
  );
}
