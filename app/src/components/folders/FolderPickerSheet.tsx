import type { Folder } from '@treuva/domain/contract/folders';
import { formatFolderPath } from '@treuva/domain/documents/folderTree';
import type { ReactNode } from 'react';
import { OptionSheet, type Option } from '../common';
import { useFolders } from './useFolders';

interface FolderPickerSheetProps {
  title: string;
  /** Names the option whose value is null. */
  rootLabel: string;
  selectedId: string | null;
  /** This folder and its subfolders are not offered. */
  excludedId?: string;
  footer?: ReactNode;
  onSelect: (folderId: string | null) => void;
  onClose: () => void;
}

function listDepthFirst(folders: Folder[], parentId: string | null): Folder[] {
  return folders
    .filter(folder => folder.parentId === parentId)
    .flatMap(folder => [folder, ...listDepthFirst(folders, folder.id)]);
}

export function FolderPickerSheet({
  rootLabel,
  selectedId,
  excludedId,
  ...sheetProps
}: FolderPickerSheetProps) {
  const folders = useFolders().filter(({ id }) => id !== excludedId);
  const options: Option<string | null>[] = [
    { value: null, label: rootLabel },
    ...listDepthFirst(folders, null).map(({ id }) => ({
      value: id,
      label: formatFolderPath(folders, id),
    })),
  ];
  return <OptionSheet {...sheetProps} options={options} selectedValue={selectedId} />;
}
