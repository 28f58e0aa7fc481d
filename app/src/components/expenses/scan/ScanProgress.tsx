import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { LocalFile } from '../../../device/device';
import { useGetFilePagesQuery } from '../../../services/files';
import { Card, Fill, Row, Text } from '../../common';
import { ScanPreview } from './ScanPreview';

interface ScanProgressProps {
  file: LocalFile;
  /** Set once the upload has finished. */
  fileId: string | undefined;
}

export function ScanProgress({ file, fileId }: ScanProgressProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isImage = file.mimeType.startsWith('image/');
  const { currentData: preview } = useGetFilePagesQuery(
    fileId && !isImage ? { id: fileId, pageLimit: 1 } : skipToken,
  );
  return (
    <>
      <ScanPreview imageUri={isImage ? file.uri : preview?.pages[0]?.dataUri} />
      {fileId ? (
        <Card aria-live="polite">
          <Row $gap={12}>
            <ActivityIndicator aria-hidden color={tones.brand.icon} />
            <Fill $gap={2}>
              <Text variant="heading">{t('expenses.reading.pending.title')}</Text>
              <Text color="secondary">{t('expenses.scan.stored')}</Text>
            </Fill>
          </Row>
        </Card>
      ) : null}
    </>
  );
}
