import type { Document } from '@treuva/domain/documents/document';
import { useAppNavigation } from '../../../navigation/routes';
import { useGetDocumentQuery } from '../../../services/documents';
import { useGetFilePagesQuery } from '../../../services/files';
import { QueryView } from '../../common';
import { PreviewCard } from '../../files/PreviewCard';

function FirstPage({ fileId, fileName }: Pick<Document, 'fileId' | 'fileName'>) {
  const { navigate } = useAppNavigation();
  const query = useGetFilePagesQuery({ id: fileId, pageLimit: 1 });
  return (
    <PreviewCard
      query={query}
      onPress={() => navigate('FileViewer', { fileId, title: fileName })}
    />
  );
}

export function VoucherPreview({ documentId }: { documentId: string }) {
  const query = useGetDocumentQuery({ id: documentId });
  return (
    <QueryView query={query} skeletonCardCount={1}>
      {({ fileId, fileName }) => <FirstPage fileId={fileId} fileName={fileName} />}
    </QueryView>
  );
}
