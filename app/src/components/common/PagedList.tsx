import { FlashList } from '@shopify/flash-list';
import type { Page } from '@treuva/domain/contract/pagination';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useHasPainted } from '../../hooks/useHasPainted';
import { usePendingAction } from '../../hooks/usePendingAction';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Button } from './Button';
import { Divider } from './Layout';
import { QueryFallback, type QueryResult } from './QueryView';

interface Pages<Item> {
  pages: Page<Item>[];
}

/** The result of a hook made with defineList(). */
export interface ListQueryResult<Item> extends QueryResult<Pages<Item>> {
  data?: Pages<Item>;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: ListQueryResult<Item>;
  /**
   * Rows are recycled, so they must not hold state of their own. It runs for every visible row
   * whenever the list renders, so wrap the row's component in memo().
   */
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState: ReactElement;
  /** `gap` suits cards, and `line` suits <ListRow>s in a sheet. */
  separator?: 'gap' | 'line';
  /** True if two rows can fill the screen, so that the first frame does not draw more. */
  hasTallRows?: boolean;
}

const Gap = styled.View`
  height: 10px;
`;

const Header = styled.View`
  gap: ${({ theme }) => theme.cardGap}px;
  padding-bottom: ${({ theme }) => theme.cardGap}px;
`;

const SEPARATORS = { gap: () => <Gap />, line: () => <Divider /> };

/** How far beyond the viewport rows are rendered, in points. */
const DRAW_DISTANCE = 250;
/** By default FlashList fills the first screen two rows at a time, with a layout pass for each. */
const SHORT_ROW_PROPS = { initialDrawBatchSize: 12 };

function NextPageFooter({ isLoading, onLoad }: { isLoading: boolean; onLoad: () => void }) {
  const { t } = useTranslation();
  const { tones, screenMargin } = useTheme();
  return (
    <View style={{ padding: screenMargin }}>
      {isLoading ? (
        <ActivityIndicator aria-label={t('common.loading')} color={tones.brand.icon} />
      ) : (
        <Button label={t('common.loadMore')} variant="link" onPress={onLoad} />
      )}
    </View>
  );
}

/** A list that pages as it scrolls, pulls to refresh, and shows its loading and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  emptyState,
  separator = 'gap',
  hasTallRows = false,
}: PagedListProps<Item>) {
  const { screenMargin } = useTheme();
  const refreshControl = usePullToRefresh();
  const hasPainted = useHasPainted();
  const { runAction: loadNextPage, isPending: isLoadingNextPage } = usePendingAction(
    query.fetchNextPage,
  );
  // The previous rows stay while a changed filter loads, so that typing does not flash a skeleton.
  const data = query.currentData ?? (query.isFetching ? query.data : undefined);
  const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListHeaderComponent={header ? <Header>{header}</Header> : null}
      ListEmptyComponent={data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <NextPageFooter isLoading={isLoadingNextPage} onLoad={loadNextPage} />
        ) : null
      }
      onEndReached={() => query.hasNextPage && loadNextPage()}
      onEndReachedThreshold={2}
      drawDistance={hasPainted ? DRAW_DISTANCE : 0}
      overrideProps={hasTallRows ? undefined : SHORT_ROW_PROPS}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // Otherwise a record added at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: 4, paddingHorizontal: screenMargin, paddingBottom: 40 }}
    />
  );
}
