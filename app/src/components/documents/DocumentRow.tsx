import type { DocumentHeader } from '@treuva/domain/documents/document';
import { ListRow } from '../common';
import { FileThumbnail } from '../files/FileThumbnail';
import { describeDocument, formatTotal } from './formatting';

export function DocumentRow({
  document,
  onPress,
}: {
  document: DocumentHeader;
  onPress: () => void;
}) {
  return (
    <ListRow
      title={document.fileName}
      subtitle={[describeDocument(document), formatTotal(document.suggestion)]
        .filter(Boolean)
        .join('\n')}
      leading={<FileThumbnail fileId={document.fileId} size={40} />}
      onPress={onPress}
    />
  );
}
