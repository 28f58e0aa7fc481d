import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import { Image } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useGetFileThumbnailQuery } from '../../services/files';
import { IconTile } from '../common';

interface FileThumbnailProps {
  fileId: string;
  size?: number;
  resizeMode?: 'cover' | 'contain';
  /** Shown until the picture has loaded, and if it cannot be loaded. */
  fallbackIcon?: LucideIcon;
}

export function FileThumbnail({
  fileId,
  size = 48,
  resizeMode = 'cover',
  fallbackIcon = FileText,
}: FileThumbnailProps) {
  const { colors } = useTheme();
  const { currentData: image } = useGetFileThumbnailQuery(
    { id: fileId },
    { refetchOnMountOrArgChange: false },
  );
  if (!image) return <IconTile icon={fallbackIcon} tone="neutral" size={size} />;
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
