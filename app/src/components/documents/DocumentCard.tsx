import type { DocumentHeader, DocumentListItem } from '@treuva/domain/documents/document';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAppNavigation } from '../../navigation/routes';
import { Card, Chip, Fill, Row, Text, Touchable } from '../common';
import { FileThumbnail } from '../files/FileThumbnail';
import { describeDocument, formatTotal } from './formatting';
import { SnippetText } from './SnippetText';

const MAX_SHOWN_TAGS = 2;

const CHIP_PROPS_BY_STATUS = {
  pending: { tone: 'brand', icon: Hourglass },
  failed: { tone: 'danger', icon: CircleAlert },
  awaitsBooking: { tone: 'attention', icon: Receipt },
  issued: { tone: 'neutral', icon: Send },
} as const;

const CompactCard = styled(Card)`
  gap: 8px;
  padding: 12px;
`;

function getStatus({ ocrStatus, awaitsBooking, origin }: DocumentHeader) {
  if (ocrStatus !== 'done') return ocrStatus;
  if (awaitsBooking) return 'awaitsBooking';
  return origin === 'issued' ? origin : null;
}

export const DocumentCard = memo(function DocumentCard({
  document,
}: {
  document: DocumentListItem;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = getStatus(document);
  const total = formatTotal(document.suggestion);
  return (
    <Touchable onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}>
      <CompactCard>
        <Row $gap={12}>
          <FileThumbnail fileId={document.fileId} size={60} />
          <Fill $gap={2}>
            <Text variant="strong" numberOfLines={2}>
              {document.fileName}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {describeDocument(document)}
            </Text>
            <Row $wrap style={{ rowGap: 4 }}>
              {total !== null && <Text variant="label">{total}</Text>}
              {status && (
                <Chip label={t(`documents.status.${status}`)} {...CHIP_PROPS_BY_STATUS[status]} />
              )}
              {document.tags.slice(0, MAX_SHOWN_TAGS).map(tag => (
                <Chip key={tag} label={tag} icon={Tag} />
              ))}
            </Row>
          </Fill>
        </Row>
        {document.snippet && <SnippetText snippet={document.snippet} />}
      </CompactCard>
    </Touchable>
  );
});
