import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ViewerScreen } from '../../components/files/ViewerScreen';
import { useShareDownload } from '../../hooks/useShareDownload';
import type { ScreenProps } from '../../navigation/routes';
import { useDownloadFileMutation, useGetFilePagesQuery } from '../../services/files';

export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>) {
  const { fileId: id, title } = route.params;
  const { t } = useTranslation();
  const [firstPage, setFirstPage] = useState(1);
  const pagesQuery = useGetFilePagesQuery({ id, firstPage });
  const [downloadFile] = useDownloadFileMutation();
  const shareFile = useShareDownload(downloadFile);

  return (
    <ViewerScreen
      title={title}
      query={pagesQuery}
      firstPage={firstPage}
      onFirstPageChange={setFirstPage}
      shareLabel={t('common.share')}
      onShare={() => shareFile({ id })}
    />
  );
}
