import Camera from 'lucide-react-native/icons/camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../../device/device';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { Button, EmptyState } from '../../common';
import { FileSourceSheet } from '../../files/FileSourceSheet';

interface ScanStartProps {
  /** False after a failed upload, whose reason the sheet would cover. */
  opensSourceSheet: boolean;
  onPick: (file: LocalFile) => void;
}

export function ScanStart({ opensSourceSheet, onPick }: ScanStartProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sourceSheet = useDisclosure(opensSourceSheet && isOnline);
  return (
    <EmptyState
      icon={ScanLine}
      title={t('expenses.scan.title')}
      message={t(isOnline ? 'expenses.scan.message' : 'common.offline.action')}
    >
      <Button
        label={t('expenses.editor.addReceipt')}
        icon={Camera}
        requiresServer
        onPress={sourceSheet.open}
      />
      {sourceSheet.isOpen && (
        <FileSourceSheet
          title={t('expenses.editor.addReceipt')}
          onPick={([file]) => onPick(file)}
          onClose={sourceSheet.close}
        />
      )}
    </EmptyState>
  );
}
