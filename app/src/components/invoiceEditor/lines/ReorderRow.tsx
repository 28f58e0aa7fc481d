import { getLineTitle } from '@treuva/domain/invoices/lines';
import { calculateLineNet } from '@treuva/domain/invoices/totals';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { DraftLine } from '../../../store/draftQueue/localDraft';
import { useAppDispatch } from '../../../store/hooks';
import { draftActions } from '../../../store/slices/drafts';
import { Amount, Fill, IconButton, Row, Text } from '../../common';

interface ReorderRowProps {
  localId: string;
  line: DraftLine;
  index: number;
  isLast: boolean;
}

const Container = styled(Row)`
  padding: 8px 0px;
`;

export const ReorderRow = memo(function ReorderRow({
  localId,
  line,
  index,
  isLast,
}: ReorderRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lineTitle = getLineTitle(line);
  const moveTo = (toIndex: number) =>
    dispatch(draftActions.moveLine({ localId, fromIndex: index, toIndex }));

  return (
    <Container $gap={0}>
      <Fill>
        <Text variant="strong" numberOfLines={2}>
          {lineTitle}
        </Text>
        <Amount value={calculateLineNet(line)} variant="caption" color="secondary" />
      </Fill>
      <IconButton
        icon={ArrowUp}
        label={t('invoiceEditor.lines.moveUp', { lineTitle })}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('invoiceEditor.lines.moveDown', { lineTitle })}
        disabled={isLast}
        onPress={() => moveTo(index + 1)}
      />
      <IconButton
        icon={Trash2}
        label={t('invoiceEditor.lines.removeNamed', { lineTitle })}
        color="danger"
        onPress={() => dispatch(draftActions.removeLine({ localId, key: line.key }))}
      />
    </Container>
  );
});
