import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  type ImportPreview,
} from '@treuva/domain/contract/contactImport';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../device/device';
import { usePreviewContactImportMutation } from '../../services/contactImport';
import { Card, EmptyState } from '../common';
import { usePickImportFile } from '../files/usePickImportFile';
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
  const pickImportFile = usePickImportFile(MAX_IMPORT_MEGABYTES);
  const [previewImport] = usePreviewContactImportMutation();

  async function pickFile() {
    const file = await pickImportFile();
    if (!file) return;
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
