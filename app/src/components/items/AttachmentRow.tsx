import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useGetFileInfoQuery } from '../../services/files';
import { Fill, IconButton, ListRow, Row } from '../common';
import { FileThumbnail } from '../files/FileThumbnail';

interface AttachmentRowProps {
  fileId: string;
  onRemove?: (fileId: string) => void;
}

export function AttachmentRow({ fileId, onRemove }: AttachmentRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = useGetFileInfoQuery({ id: fileId }).currentData?.fileName ?? t('items.file');
  return (
    <Row $gap={0}>
      <Fill>
        <ListRow
          title={title}
          leading={<FileThumbnail fileId={fileId} />}
          isTruncated
          trailing={onRemove ? null : undefined}
          onPress={() => navigation.navigate('FileViewer', { fileId, title })}
        />
      </Fill>
      {onRemove && (
        <IconButton
          icon={X}
          label={t('common.removeNamed', { name: title })}
          color="secondary"
          onPress={() => onRemove(fileId)}
        />
      )}
    </Row>
  );
}
