import { formatDate, formatTimestamp } from '@treuva/domain/dates';
import type { Document } from '@treuva/domain/documents/document';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Section } from '../../common';
import { formatFileSize } from '../formatting';

export function FileSection({ document }: { document: Document }) {
  const { fileName, uploadedAt, mimeType, sizeBytes, retainedUntil } = document;
  const { t } = useTranslation();
  const format = mimeType.replace(/^\w+\//, '').toUpperCase();
  return (
    <Section title={t('documents.file.title')}>
      <Card>
        <DetailRow label={t('documents.name')}>{fileName}</DetailRow>
        <DetailRow label={t('documents.file.added')}>{formatTimestamp(uploadedAt)}</DetailRow>
        <DetailRow
          label={t('documents.file.format')}
        >{`${format}, ${formatFileSize(sizeBytes)}`}</DetailRow>
        <DetailRow label={t('documents.file.retainedUntil')}>
          {retainedUntil && formatDate(retainedUntil)}
        </DetailRow>
      </Card>
    </Section>
  );
}
