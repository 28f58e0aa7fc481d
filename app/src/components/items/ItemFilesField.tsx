import { MAX_ITEM_FILES } from '@treuva/domain/contract/items';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../device/device';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useUploadFileMutation } from '../../services/files';
import { Button, RowGroup, Section, Text } from '../common';
import { FileSourceSheet } from '../files/FileSourceSheet';
import { AttachmentRow } from './AttachmentRow';
import { ImageGrid } from './ImageGrid';
import type { ItemFormControl } from './useItemForm';

interface ItemFilesFieldProps {
  control: ItemFormControl;
  name: 'imageFileIds' | 'attachmentFileIds';
  /** Receives each running upload, which Save must wait for. */
  onUploadStart: (upload: Promise<void>) => void;
}

export function ItemFilesField({ control, name, onUploadStart }: ItemFilesFieldProps) {
  const { t } = useTranslation();
  const { value: fileIds, onChange } = useController({ control, name }).field;
  const [uploadFile] = useUploadFileMutation();
  const [isUploading, setIsUploading] = useState(false);
  const sourceSheet = useDisclosure();

  async function addFiles(files: LocalFile[]) {
    setIsUploading(true);
    const results = await Promise.all(files.map(file => uploadFile({ file })));
    onChange([...fileIds, ...results.flatMap(({ data }) => data?.fileId ?? [])]);
    setIsUploading(false);
  }

  // A removal during an upload would be undone when the upload ends.
  const removeFile = isUploading
    ? undefined
    : (fileId: string) => onChange(fileIds.filter(id => id !== fileId));
  const holdsImages = name === 'imageFileIds';
  const fileList = holdsImages ? (
    <ImageGrid fileIds={fileIds} onRemove={removeFile} />
  ) : (
    fileIds.map(fileId => <AttachmentRow key={fileId} fileId={fileId} onRemove={removeFile} />)
  );
  const counter = (
    <Text variant="caption" color="secondary">{`${fileIds.length} / ${MAX_ITEM_FILES}`}</Text>
  );
  return (
    <Section title={t(`items.${name}.title`)} action={counter}>
      <RowGroup>
        {fileIds.length > 0 && fileList}
        {fileIds.length < MAX_ITEM_FILES && (
          <Button
            label={t(`items.${name}.add`)}
            icon={Plus}
            variant="link"
            isBusy={isUploading}
            disabled={isUploading}
            requiresServer
            onPress={sourceSheet.open}
          />
        )}
      </RowGroup>
      {sourceSheet.isOpen && (
        <FileSourceSheet
          title={t(`items.${name}.add`)}
          filter={holdsImages ? 'images' : 'documents'}
          maxCount={MAX_ITEM_FILES - fileIds.length}
          onPick={files => onUploadStart(addFiles(files))}
          onClose={sourceSheet.close}
        />
      )}
    </Section>
  );
}
