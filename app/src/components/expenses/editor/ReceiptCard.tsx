import type { Document } from '@treuva/domain/documents/document';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { Button, Card, Fill, IconButton, Row, Text, Touchable } from '../../common';
import { FileThumbnail } from '../../files/FileThumbnail';

interface ReceiptCardProps {
  document: Document;
  /** Whether the form was filled from this document. */
  isApplied: boolean;
  onApply: () => void;
  onRemove: () => void;
}

const TONES_BY_STATE = {
  pending: 'brand',
  unreadable: 'attention',
  available: 'brand',
  uncertain: 'attention',
  applied: 'good',
} as const;

function getReadingState({ ocrStatus, suggestion }: Document, isApplied: boolean) {
  if (ocrStatus === 'pending') return 'pending';
  const keyValues = [suggestion?.supplier, suggestion?.date, suggestion?.total];
  if (!suggestion || !keyValues.some(Boolean)) return 'unreadable';
  if (!isApplied) return 'available';
  const hasDoubts = suggestion.doubtfulFields.some(
    field => field !== 'iban' && field !== 'supplierUid',
  );
  return hasDoubts || !keyValues.every(Boolean) ? 'uncertain' : 'applied';
}

export function ReceiptCard({ document, isApplied, onApply, onRemove }: ReceiptCardProps) {
  const { fileId, fileName } = document;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = getReadingState(document, isApplied);
  const tone = TONES_BY_STATE[state];
  return (
    <Card $tone={tone} style={{ padding: 8 }}>
      <Row $gap={0}>
        <Fill>
          <Touchable onPress={() => navigation.navigate('FileViewer', { fileId, title: fileName })}>
            <Row $gap={12}>
              <FileThumbnail fileId={fileId} size={56} />
              <Fill $gap={2} aria-live="polite">
                <Text variant="strong" color={tone}>
                  {t(`expenses.reading.${state}.title`)}
                </Text>
                <Text variant="caption" color="neutral">
                  {t(`expenses.reading.${state}.message`)}
                </Text>
              </Fill>
            </Row>
          </Touchable>
        </Fill>
        <IconButton
          icon={X}
          color="secondary"
          label={t('expenses.editor.removeReceipt')}
          onPress={onRemove}
        />
      </Row>
      {state === 'available' && (
        <Button
          label={t('expenses.reading.apply')}
          variant="secondary"
          isCompact
          onPress={onApply}
        />
      )}
    </Card>
  );
}
