import type { Item } from '@treuva/domain/contract/items';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Package from 'lucide-react-native/icons/package';
import { IconTile } from '../common';
import { FileThumbnail } from '../files/FileThumbnail';

/** The item's first image, or else the icon of its type. */
export function ItemPicture({ item, size }: { item: Item; size: number }) {
  const [fileId] = item.imageFileIds;
  const icon = item.type === 'product' ? Package : Briefcase;
  if (fileId) return <FileThumbnail fileId={fileId} size={size} fallbackIcon={icon} />;
  return <IconTile icon={icon} size={size} />;
}
