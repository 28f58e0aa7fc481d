import type { NoteMessage } from '@treuva/domain/contract/notes';
import { formatTimestamp } from '@treuva/domain/dates';
import { useAppNavigation } from '../../navigation/routes';
import { Avatar, Column, Fill, ListRow, Row, Text } from '../common';
import { FileThumbnail } from '../files/FileThumbnail';

export function NoteMessageView({ message }: { message: NoteMessage }) {
  const navigation = useAppNavigation();
  const { createdByName, createdAt, text, fileId, fileName } = message;
  return (
    <Column $gap={8}>
      <Row>
        <Avatar name={createdByName} size={36} />
        <Fill>
          <Text variant="strong">{createdByName}</Text>
          <Text variant="caption" color="secondary">
            {formatTimestamp(createdAt)}
          </Text>
        </Fill>
      </Row>
      <Text selectable>{text}</Text>
      {fileId !== null && fileName !== null && (
        <ListRow
          title={fileName}
          leading={<FileThumbnail fileId={fileId} size={36} />}
          onPress={() => navigation.navigate('FileViewer', { fileId, title: fileName })}
        />
      )}
    </Column>
  );
}
