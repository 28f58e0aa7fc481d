import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionDeniedError, type LocalFile } from '../../device/device';
import { useEnvironment } from '../../environment';
import { ActionRows, Notice, Sheet, showErrorToast } from '../common';

interface FileSourceSheetProps {
  title: string;
  filter?: 'documents' | 'images';
  maxCount?: number;
  /** Called after `onClose`, with at least one file. */
  onPick: (files: [LocalFile, ...LocalFile[]]) => void;
  onClose: () => void;
}

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'photos', icon: Images },
  { source: 'files', icon: FolderOpen },
] as const;

type Source = (typeof SOURCES)[number]['source'];

/** Offers camera, photo library and files. A denied permission is explained in place. */
export function FileSourceSheet({
  title,
  filter = 'documents',
  maxCount = 1,
  onPick,
  onClose,
}: FileSourceSheetProps) {
  const { t } = useTranslation();
  const { filePicker } = useEnvironment().device;
  const [deniedSource, setDeniedSource] = useState<Source>();

  function openPicker(source: Source): Promise<LocalFile[]> {
    if (source === 'camera') return filePicker.takePhoto();
    return source === 'photos'
      ? filePicker.pickPhotos(maxCount)
      : filePicker.pickFiles(filter, maxCount);
  }

  async function pickFrom(source: Source) {
    try {
      const [firstFile, ...otherFiles] = await openPicker(source);
      if (!firstFile) return;
      if (otherFiles.length >= maxCount)
        return showErrorToast(t('files.tooMany', { count: maxCount }));
      onClose();
      onPick([firstFile, ...otherFiles]);
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) throw error;
      setDeniedSource(source);
    }
  }

  const actions = SOURCES.map(({ source, icon }) => ({
    label: t(`files.source.${source}`),
    icon,
    onPress: () => pickFrom(source),
  }));
  return (
    <Sheet title={title} onClose={onClose}>
      {deniedSource && <Notice tone="attention" message={t(`files.denied.${deniedSource}`)} />}
      <ActionRows actions={actions} />
    </Sheet>
  );
}
