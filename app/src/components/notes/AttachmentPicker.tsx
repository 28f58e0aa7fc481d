import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../device/device';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, IconButton, IconTile, ListRow } from '../common';
import { FileSourceSheet } from '../files/FileSourceSheet';

interface AttachmentPickerProps {
  file: LocalFile | null;
  onChange: (file: LocalFile | null) => void;
}

export function AttachmentPicker({ file, onChange }: AttachmentPickerProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  if (file) {
    return (
      <ListRow
        title={file.name}
        leading={<IconTile icon={Paperclip} />}
        trailing={
          <IconButton
            icon={X}
            label={t('notes.removeFile')}
            color="secondary"
            onPress={() => onChange(null)}
          />
        }
      />
    );
  }
  return (
    <>
      <Button
        label={t('notes.attachFile')}
        icon={Paperclip}
        variant="secondary"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <FileSourceSheet
          title={t('notes.attachFile')}
          onPick={([pickedFile]) => onChange(pickedFile)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
