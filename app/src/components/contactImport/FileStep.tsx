import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  type ImportPreview,
} from '@treuva/domain/contract/contactImport';
import { BYTES_PER_MEGABYTE } from '@treuva/domain/contract/endpoint';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../device/device';
import { useEnvironment } from '../../environment';
import { usePreviewContactImportMutation } from '../../services/contactImport';
import { Card, EmptyState, showErrorToast } from '../common';
import { ImportStepFrame } from './ImportStepFrame';

export interface PreviewedFile {
  file: LocalFile;
  preview: ImportPreview;
}

interface FileStepProps {
  onContinue: (previewedFile: PreviewedFile) => void;
  onBack: () => void;
}

export function FileStep({ onContinue, onBack }: FileStepProps) {
  const { t } = useTranslation();
  const { filePicker } = useEnvironment().device;
  const [previewImport] = usePreviewContactImportMutation();

  async function pickFile() {
    // Android reports many different types for a CSV file, so a filter would hide some.
    const [file] = await filePicker.pickFiles('any', 1);
    if (!file) return;
    if ((file.sizeBytes ?? 0) > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) {
      return showErrorToast(t('errors.file_too_large', { maxMegabytes: MAX_IMPORT_MEGABYTES }));
    }
    const { data: preview } = await previewImport({ file });
    if (preview) onContinue({ file, preview });
  }

  return (
    <ImportStepFrame
      step="file"
      button={{ label: t('contactImport.steps.file'), icon: FolderOpen, onPress: pickFile }}
      onBack={onBack}
    >
      <Card>
        <EmptyState
          icon={FileSpreadsheet}
          title={t('contactImport.file.title')}
          message={t('contactImport.file.message', {
            maxMegabytes: MAX_IMPORT_MEGABYTES,
            maxRows: MAX_IMPORT_ROWS,
          })}
        />
      </Card>
    </ImportStepFrame>
  );
}
