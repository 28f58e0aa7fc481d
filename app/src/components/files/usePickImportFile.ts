import { BYTES_PER_MEGABYTE } from '@treuva/domain/contract/endpoint';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../device/device';
import { useEnvironment } from '../../environment';
import { showErrorToast } from '../common';

/** Returns a function that resolves to null if the user cancels or the file is too large. */
export function usePickImportFile(maxMegabytes: number): () => Promise<LocalFile | null> {
  const { t } = useTranslation();
  const { filePicker } = useEnvironment().device;
  return async () => {
    // Android reports many different types for one format, so a filter would hide some files.
    const [file] = await filePicker.pickFiles('any', 1);
    if (!file) return null;
    if ((file.sizeBytes ?? 0) <= maxMegabytes * BYTES_PER_MEGABYTE) return file;
    showErrorToast(t('errors.file_too_large', { maxMegabytes }));
    return null;
  };
}
