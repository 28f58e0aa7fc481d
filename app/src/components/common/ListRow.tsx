import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useIsUnavailable } from '../../hooks/useIsOnline';
import { usePendingAction, type Action } from '../../hooks/usePendingAction';
import { i18n } from '../../i18n/i18n';
import { Fill } from './Layout';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: TextColor;
  /** Limits the title to two lines and the subtitle to one. */
  isTruncated?: boolean;
  /** Such as an <IconTile>, <Avatar> or <FileThumbnail>. */
  leading?: ReactNode;
  /** Replaces the chevron of a tappable row; null hides it. A button here excludes `onPress`. */
  trailing?: ReactNode;
  onPress?: Action;
  disabled?: boolean;
  /** Offline, the row is disabled and the reason replaces `subtitle`. */
  requiresServer?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  isTruncated = false,
  leading,
  trailing,
  onPress,
  disabled,
  requiresServer = false,
}: ListRowProps) {
  const { colors } = useTheme();
  const isUnavailable = useIsUnavailable(requiresServer);
  const { runAction, isPending } = usePendingAction(onPress);
  const showsChevron = onPress !== undefined && trailing === undefined && !isPending;
  const caption = isUnavailable ? i18n.t('common.offline.action') : subtitle;
  const content = (
    <>
      {leading}
      <Fill $gap={2}>
        <Text variant="strong" color={titleColor} numberOfLines={isTruncated ? 2 : undefined}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="secondary" numberOfLines={isTruncated ? 1 : undefined}>
            {caption}
          </Text>
        ) : null}
      </Fill>
      {isPending ? <ActivityIndicator aria-hidden color={colors.secondaryText} /> : trailing}
      {showsChevron && <ChevronRight size={18} color={colors.secondaryText} />}
    </>
  );
  return onPress ? (
    <Touchable style={styles.row} disabled={disabled || isUnavailable} onPress={runAction}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10 },
});
