import type { LucideIcon } from 'lucide-react-native';
import FolderIcon from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppNavigation } from '../../navigation/routes';
import type { Tone } from '../../theme/themes';
import { Button, Card, IconTile, Row, Text, Touchable } from '../common';
import { useFolders } from './useFolders';

export interface Tile {
  id: string;
  name: string;
  documentCount: number;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

interface FolderTilesProps {
  parentId: string | null;
  /** Shown before the folders. */
  leadingTiles?: Tile[];
}

/** More tiles would push the documents off the screen. */
const COLLAPSED_TILE_COUNT = 6;

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  margin: -5px;
`;

const TileCard = styled(Card)`
  flex-grow: 1;
  gap: 6px;
  padding: 10px 12px;
`;

function FolderTile({ tile: { name, documentCount, icon, tone, onPress } }: { tile: Tile }) {
  const { t } = useTranslation();
  // A single word is truncated, because a second line would split it at an arbitrary letter.
  const lineCount = /[\s-]/.test(name) ? 2 : 1;
  return (
    <Touchable
      aria-label={`${name}, ${t('documents.count', { count: documentCount })}`}
      style={{ width: '50%', padding: 5 }}
      onPress={onPress}
    >
      <TileCard>
        <Row $justify="space-between">
          <IconTile icon={icon} tone={tone} size={32} />
          <Text variant="strong" color="secondary">
            {documentCount}
          </Text>
        </Row>
        <Text variant="label" numberOfLines={lineCount}>
          {name}
        </Text>
      </TileCard>
    </Touchable>
  );
}

/** The folders directly below `parentId`. */
export function FolderTiles({ parentId, leadingTiles = [] }: FolderTilesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const expansion = useDisclosure();
  const folderTiles = useFolders()
    .filter(folder => folder.parentId === parentId)
    .map(folder => ({
      ...folder,
      icon: FolderIcon,
      onPress: () => navigation.push('DocumentFolder', { folderId: folder.id }),
    }));
  const tiles = [...leadingTiles, ...folderTiles];
  const shownTiles = expansion.isOpen ? tiles : tiles.slice(0, COLLAPSED_TILE_COUNT);
  if (tiles.length === 0) return null;
  return (
    <>
      <Grid>
        {shownTiles.map(tile => (
          <FolderTile key={tile.id} tile={tile} />
        ))}
      </Grid>
      {shownTiles.length < tiles.length && (
        <Button
          label={t('documents.folder.showAll')}
          variant="link"
          isCompact
          onPress={expansion.open}
        />
      )}
    </>
  );
}
