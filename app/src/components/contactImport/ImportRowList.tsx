import { FlashList } from '@shopify/flash-list';
import type { ImportFormat, ImportRow } from '@treuva/domain/contract/contactImport';
import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { ImportRowCard } from './ImportRowCard';

interface ImportRowListProps {
  rows: ImportRow[];
  format: ImportFormat;
  /** Scrolls with the list. */
  header: ReactNode;
}

const Block = styled.View`
  gap: 8px;
  padding: 4px ${({ theme }) => theme.screenMargin}px 6px;
`;

export function ImportRowList({ rows, format, header }: ImportRowListProps) {
  const { screenMargin } = useTheme();
  return (
    <FlashList
      data={rows}
      keyExtractor={({ row }) => String(row)}
      renderItem={({ item }) => (
        <Block>
          <ImportRowCard row={item} format={format} />
        </Block>
      )}
      ListHeaderComponent={<Block>{header}</Block>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: screenMargin }}
    />
  );
}
