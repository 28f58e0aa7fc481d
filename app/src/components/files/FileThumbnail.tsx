import FileText from 'lucide-react-native/icons/file-text';
import { Image } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useGetFileThumbnailQuery } from '../../services/files';
import { IconTile } from '../common';

interface FileThumbnailProps {
  fileId: string;
  size?: number;
  resizeMode?: 'cover' | 'contain';
}

/** Shows a file icon until the picture has loaded, and if it cannot be rendered. */
export function FileThumbnail({ fileId, size = 48, resizeMode = 'cover' }: FileThumbnailProps) {
  const { colors } = useTheme();
  const { currentData: image } = useGetFileThumbnailQuery(
    { id: fileId },
    { refetchOnMountOrArgChange: false },
  );
  if (!image) return <IconTile icon={FileText} tone="neutral" size={size} />;
  return (
    <Image
      aria-hidden
      source={{ uri: image.dataUri }}
      resizeMode={resizeMode}
      style={{
        width: size,
        height: size,
        borderRadius: 10,
        borderWidth: 1,
        borderColor: colors.hairline,
      }}
    />
  );
}
