import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../device/device';
import { useAppNavigation } from '../../navigation/routes';
import type { UploadTarget } from '../../store/slices/documentUploads';
import { showSuccessToast } from '../common';
import { useOverlay } from '../common/Overlay';
import { FileSourceSheet } from '../files/FileSourceSheet';
import { useDocumentUploads } from './useDocumentUploads';

const MAX_FILES_PER_UPLOAD = 50;

/** Returns a function that offers camera, photos and files, and uploads what the user picks. */
export function useUploadSheet(target: UploadTarget = {}, onStart?: () => void): () => void {
  const { t } = useTranslation();
  const setOverlay = useOverlay();
  const { uploadFiles } = useDocumentUploads();

  async function uploadPickedFiles(files: LocalFile[]) {
    onStart?.();
    const { length: count } = await uploadFiles(files, target);
    if (count > 0) showSuccessToast(t('documents.upload.done', { count }));
  }

  return () =>
    setOverlay(
      <FileSourceSheet
        title={t('documents.upload.action')}
        maxCount={MAX_FILES_PER_UPLOAD}
        onPick={files => void uploadPickedFiles(files)}
        onClose={() => setOverlay(null)}
      />,
    );
}

/** Like useUploadSheet(), and shows the DocuBox tab once files are picked. */
export function useUploadToDocuBox(): () => void {
  const navigation = useAppNavigation();
  return useUploadSheet({}, () => navigation.navigate('Tabs', { screen: 'DocuBox' }));
}
