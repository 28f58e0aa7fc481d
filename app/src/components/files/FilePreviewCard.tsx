import { useAppNavigation } from '../../navigation/routes';
import { useGetFilePagesQuery } from '../../services/files';
import { PreviewCard } from './PreviewCard';

/** A stored file's first page, which opens the viewer. */
export function FilePreviewCard({ fileId, fileName }: { fileId: string; fileName: string }) {
  const { navigate } = useAppNavigation();
  const query = useGetFilePagesQuery({ id: fileId, pageLimit: 1 });
  return (
    <PreviewCard
      query={query}
      onPress={() => navigate('FileViewer', { fileId, title: fileName })}
    />
  );
}
