import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useAppNavigation } from '../../navigation/routes';
import { Row, Touchable } from '../common';
import { FileThumbnail } from '../files/FileThumbnail';

interface ImageGridProps {
  fileIds: string[];
  onRemove?: (fileId: string) => void;
}

/** Three fit side by side in a card on a 360-point screen. */
const IMAGE_SIZE = 92;

const Grid = styled(Row)`
  padding: 14px 0px;
`;

/** The margin brings the touch target to 44 points. */
const RemoveBadge = styled.View`
  margin: 4px 4px 14px 14px;
  padding: 5px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export function ImageGrid({ fileIds, onRemove }: ImageGridProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();

  function renderImage(fileId: string, index: number) {
    const title = t('items.imageNumber', { number: index + 1 });
    return (
      <View key={fileId}>
        <Touchable
          aria-label={title}
          onPress={() => navigation.navigate('FileViewer', { fileId, title })}
        >
          <FileThumbnail fileId={fileId} size={IMAGE_SIZE} fallbackIcon={ImageIcon} />
        </Touchable>
        {onRemove && (
          <Touchable
            aria-label={t('common.removeNamed', { name: title })}
            style={{ position: 'absolute', top: 0, right: 0 }}
            onPress={() => onRemove(fileId)}
          >
            <RemoveBadge>
              <X size={16} color={colors.text} />
            </RemoveBadge>
          </Touchable>
        )}
      </View>
    );
  }

  return <Grid $wrap>{fileIds.map(renderImage)}</Grid>;
}
