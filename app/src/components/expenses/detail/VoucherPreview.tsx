import { useGetDocumentQuery } from '../../../services/documents';
import { QueryView } from '../../common';
import { FilePreviewCard } from '../../files/FilePreviewCard';

export function VoucherPreview({ documentId }: { documentId: string }) {
  const query = useGetDocumentQuery({ id: documentId });
  return (
    <QueryView query={query} skeletonCardCount={1}>
      {({ fileId, fileName }) => <FilePreviewCard fileId={fileId} fileName={fileName} />}
    </QueryView>
  );
}
