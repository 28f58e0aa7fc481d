import type { DocumentHeader } from '@treuva/domain/documents/document';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/usePermission';
import { translateError } from '../../../i18n/i18n';
import { useRetryDocumentReadingMutation } from '../../../services/documents';
import { Button, Notice } from '../../common';

/** Explains a pending or failed reading. It renders nothing once the reading is done. */
export function ReadingNotice({
  document: { id, ocrStatus, ocrError },
}: {
  document: DocumentHeader;
}) {
  const { t } = useTranslation();
  const canRetry = usePermission('documents.write');
  const [retryReading] = useRetryDocumentReadingMutation();

  if (ocrStatus === 'done') return null;
  if (ocrStatus === 'pending') {
    return (
      <Notice
        icon={Hourglass}
        title={t('documents.status.pending')}
        message={t('documents.reading.pending')}
      />
    );
  }
  return (
    <>
      <Notice
        tone="danger"
        title={t('documents.status.failed')}
        message={`${translateError(ocrError)} ${t('documents.reading.fileKept')}`}
      />
      {canRetry && (
        <Button
          label={t('common.retry')}
          icon={RotateCw}
          variant="secondary"
          requiresServer
          onPress={() => retryReading({ id })}
        />
      )}
    </>
  );
}
