import { describeEntry } from '@treuva/domain/books/descriptions';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Card, Chip, Column, DividedRows, Row, Text, Touchable } from '../common';
import { PostingRow } from './PostingRow';
import type { EntryRows } from './useJournalEntries';

interface EntryHeadingProps extends Pick<EntryRows, 'rows'> {
  /** Shown beside the title, such as an <Amount>. */
  trailing?: ReactNode;
}

export function EntryHeading({ rows, trailing }: EntryHeadingProps) {
  const { t } = useTranslation();
  const [firstRow] = rows;
  const { title, detail } = describeEntry(firstRow, useLanguage());
  const reversedCount = rows.filter(row => row.isReversed).length;
  const isFullyReversed = reversedCount === rows.length;
  return (
    <Column $gap={2}>
      <Row $justify="space-between" $wrap>
        <Text variant="caption" color="secondary">
          {t('books.entry.dateAndNumber', { date: firstRow.date, entryNo: firstRow.entryNo })}
        </Text>
        {reversedCount > 0 && (
          <Chip
            tone="attention"
            label={isFullyReversed ? t('books.entry.reversed') : t('books.entry.partlyReversed')}
          />
        )}
      </Row>
      <Row $justify="space-between" $align="flex-start">
        <Text variant="strong">{title}</Text>
        {trailing}
      </Row>
      {detail ? <Text color="secondary">{detail}</Text> : null}
    </Column>
  );
}

export function EntryContent({ rows }: Pick<EntryRows, 'rows'>) {
  return (
    <Column $gap={8}>
      <DividedRows>
        <EntryHeading rows={rows} />
        {rows.map(row => (
          <PostingRow key={row.id} posting={row} />
        ))}
      </DividedRows>
    </Column>
  );
}

export const EntryCard = memo(function EntryCard({ entry }: { entry: EntryRows }) {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.push('JournalEntry', { entryId: entry.id })}>
      <Card>
        <EntryContent rows={entry.rows} />
      </Card>
    </Touchable>
  );
});
