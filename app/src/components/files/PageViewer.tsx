import {
  MAX_PREVIEW_PAGES,
  type PagePreview,
  type PreviewImage,
} from '@treuva/domain/contract/files';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useEnvironment } from '../../environment';
import { Fill, IconButton, QueryFallback, Row, Text, type QueryResult } from '../common';

interface PageViewerProps {
  /** A query for the pages from `firstPage` on. */
  query: QueryResult<PagePreview>;
  firstPage: number;
  onFirstPageChange: (firstPage: number) => void;
}

/** The document holds no user text, and its policy allows nothing but inline pictures. */
function buildPagesHtml(pages: PreviewImage[], backgroundColor: string): string {
  const images = pages.map(page => `<img alt="" src="${encodeURI(page.dataUri)}">`);
  return `<!doctype html>
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=6">
    <style>
      body { margin: 4px 12px; background: ${backgroundColor}; }
      img { display: block; width: 100%; margin-bottom: 12px; box-shadow: 0 1px 6px #0003; }
    </style>
    ${images.join('')}`;
}

/** Zoomable page pictures that fill a screen with `layout="list"`. */
export function PageViewer({ query, firstPage, onFirstPageChange }: PageViewerProps) {
  const { t } = useTranslation();
  const { HtmlView } = useEnvironment().device;
  const { colors, screenMargin } = useTheme();
  const preview = query.currentData;
  const html = useMemo(
    () => buildPagesHtml(preview?.pages ?? [], colors.page),
    [preview, colors.page],
  );

  if (!preview) {
    return (
      <View style={{ padding: screenMargin }}>
        <QueryFallback query={query} />
      </View>
    );
  }

  const lastPage = firstPage + preview.pages.length - 1;
  return (
    <Fill>
      <HtmlView html={html} label={t('files.preview')} />
      {preview.pageCount > MAX_PREVIEW_PAGES && (
        <Row $justify="center">
          <IconButton
            icon={ChevronLeft}
            label={t('files.previousPages')}
            disabled={firstPage === 1}
            onPress={() => onFirstPageChange(firstPage - MAX_PREVIEW_PAGES)}
          />
          <Text color="secondary">
            {t('files.pageRange', { firstPage, lastPage, pageCount: preview.pageCount })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('files.nextPages')}
            disabled={lastPage >= preview.pageCount}
            onPress={() => onFirstPageChange(lastPage + 1)}
          />
        </Row>
      )}
    </Fill>
  );
}
