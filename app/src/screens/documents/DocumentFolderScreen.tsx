import { formatFolderPath } from '@treuva/domain/documents/folderTree';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { EmptyState, Text } from '../../components/common';
import { DocumentBrowser } from '../../components/documents/DocumentBrowser';
import { UploadButton } from '../../components/documents/UploadButton';
import { FolderMenu } from '../../components/folders/FolderMenu';
import { FolderTiles } from '../../components/folders/FolderTiles';
import { NewFolderButton } from '../../components/folders/NewFolderButton';
import { useFolders } from '../../components/folders/useFolders';
import type { ScreenProps } from '../../navigation/routes';

export function DocumentFolderScreen({ route }: ScreenProps<'DocumentFolder'>) {
  const { folderId } = route.params;
  const { t } = useTranslation();
  const folders = useFolders();
  const folder = folders.find(({ id }) => id === folderId);
  return (
    <DocumentBrowser
      title={folder?.name ?? ''}
      scope={{ folderId }}
      actions={
        <>
          <NewFolderButton parentId={folderId} />
          <UploadButton target={{ folderId }} variant="icon" />
          {folder && <FolderMenu folder={folder} />}
        </>
      }
      header={
        <>
          {folder?.parentId ? (
            <Text color="secondary">{formatFolderPath(folders, folderId)}</Text>
          ) : null}
          <FolderTiles parentId={folderId} />
        </>
      }
      emptyState={
        <EmptyState
          icon={FolderOpen}
          title={t('documents.empty.title')}
          message={t('documents.empty.folder')}
        >
          <UploadButton target={{ folderId }} />
        </EmptyState>
      }
    />
  );
}
