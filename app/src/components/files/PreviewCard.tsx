import type { PagePreview } from '@treuva/domain/contract/files';
import Maximize from 'lucide-react-native/icons/maximize-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { toFailure } from '../../api/requestError';
import { translateError } from '../../i18n/i18n';
import { Chip, IconButton, Notice, Touchable, type QueryResult } from '../common';
import { FINAL_FAILURE_CODES } from './finalFailures';

interface PreviewCardProps {
  /** A query with `pageLimit: 1`. */
  query: QueryResult<PagePreview>;
  /** Opens every page in a <PageViewer>. */
  onPress: () => void;
}

const Frame = styled.View`
  height: 260px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Corner = styled.View`
  position: absolute;
  right: 12px;
  bottom: 12px;
`;

/** The top of a document's first page. */
export function PreviewCard({ query, onPress }: PreviewCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const preview = query.currentData;
  const page = preview?.pages[0];

  if (!preview && query.error && !query.isFetching) {
    const retryButton = !FINAL_FAILURE_CODES.includes(toFailure(query.error).code) && (
      <IconButton icon={RotateCw} label={t('common.retry')} onPress={query.refetch} />
    );
    return (
      <Notice
        tone="neutral"
        title={t('files.noPreview')}
        message={translateError(query.error)}
        action={retryButton}
      />
    );
  }
  return (
    <Touchable aria-label={t('files.openPreview')} aria-busy={!preview} onPress={onPress}>
      <Frame>
        {page && (
          <Image
            aria-hidden
            source={{ uri: page.dataUri }}
            style={{ width: '100%', aspectRatio: page.width / page.height }}
          />
        )}
        {preview ? (
          <Corner>
            <Chip
              tone="brand"
              icon={Maximize}
              label={t('files.pageCount', { count: preview.pageCount })}
            />
          </Corner>
        ) : (
          <ActivityIndicator aria-hidden color={colors.secondaryText} style={{ flex: 1 }} />
        )}
      </Frame>
    </Touchable>
  );
}
