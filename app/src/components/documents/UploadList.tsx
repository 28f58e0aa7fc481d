import type { Document } from '@treuva/domain/documents/document';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import type { DocumentUpload } from '../../store/slices/documentUploads';
import { Card, Fill, IconTile, ProgressBar, Row, Text } from '../common';
import { FailedUploadCard } from './FailedUploadCard';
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
            <FailedUploadCard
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
