import type { Document } from '@treuva/domain/documents/document';
import { formatFolderPath } from '@treuva/domain/documents/folderTree';
import Folder from 'lucide-react-native/icons/folder';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePermission } from '../../../hooks/usePermission';
import { IconTile, ListRow, RowGroup, Section } from '../../common';
import { useFolders } from '../../folders/useFolders';
import { MoveDocumentSheet } from './MoveDocumentSheet';
import { TagsSheet } from './TagsSheet';

/** The document's folder and tags. */
export function FilingSection({ document }: { document: Document }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canEdit = usePermission('documents.write') && isOnline;
  const folderPath = formatFolderPath(useFolders(), document.folderId);
  const folderSheet = useDisclosure();
  const tagsSheet = useDisclosure();

  return (
    <Section title={t('documents.filing')}>
      <RowGroup>
        <ListRow
          title={t('documents.filter.folderId')}
          subtitle={folderPath || t('documents.folder.none')}
          leading={<IconTile icon={Folder} />}
          onPress={canEdit ? folderSheet.open : undefined}
        />
        <ListRow
          title={t('documents.tags.title')}
          subtitle={document.tags.join(', ') || t('documents.tags.none')}
          leading={<IconTile icon={Tag} />}
          onPress={canEdit ? tagsSheet.open : undefined}
        />
      </RowGroup>
      {folderSheet.isOpen && <MoveDocumentSheet document={document} onClose={folderSheet.close} />}
      {tagsSheet.isOpen && <TagsSheet document={document} onClose={tagsSheet.close} />}
    </Section>
  );
}
