import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPainted } from '../../../hooks/useHasPainted';
import type { DraftLine } from '../../../store/draftQueue/localDraft';
import { useAppDispatch } from '../../../store/hooks';
import { draftActions } from '../../../store/slices/drafts';
import { Button, RowGroup, Section, Text } from '../../common';
import { AddLineButtons } from './AddLineButtons';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { ReorderRow } from './ReorderRow';

interface LinesSectionProps {
  localId: string;
  lines: DraftLine[];
  showsVat: boolean;
}

/** Enough to fill a tall screen. The other lines follow after the first frame. */
const FIRST_FRAME_LINE_COUNT = 8;

/** Memoized, like its rows, so that a change elsewhere in a long invoice renders no line. */
export const LinesSection = memo(function LinesSection({
  localId,
  lines,
  showsVat,
}: LinesSectionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [editedLine, setEditedLine] = useState<DraftLine | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const renderedLines = useHasPainted() ? lines : lines.slice(0, FIRST_FRAME_LINE_COUNT);

  function renderRow(line: DraftLine, index: number) {
    return isReordering ? (
      <ReorderRow
        key={line.key}
        localId={localId}
        line={line}
        index={index}
        isLast={index === lines.length - 1}
      />
    ) : (
      <LineRow
        key={line.key}
        localId={localId}
        line={line}
        showsVat={showsVat}
        onEdit={setEditedLine}
      />
    );
  }

  const reorderButton = (isReordering || lines.length > 1) && (
    <Button
      label={isReordering ? t('common.done') : t('invoiceEditor.lines.reorder')}
      variant="link"
      isCompact
      onPress={() => setIsReordering(!isReordering)}
    />
  );
  return (
    <Section title={t('invoiceEditor.lines.title')} action={reorderButton}>
      {lines.length > 0 ? (
        <RowGroup>{renderedLines.map(renderRow)}</RowGroup>
      ) : (
        <Text color="secondary">{t('invoiceEditor.lines.empty')}</Text>
      )}
      <AddLineButtons localId={localId} lineCount={lines.length} showsVat={showsVat} />
      {editedLine && (
        <LineSheet
          line={editedLine}
          showsVat={showsVat}
          onSave={line => dispatch(draftActions.upsertLine({ localId, line }))}
          onRemove={() => dispatch(draftActions.removeLine({ localId, key: editedLine.key }))}
          onClose={() => setEditedLine(null)}
        />
      )}
    </Section>
  );
});
