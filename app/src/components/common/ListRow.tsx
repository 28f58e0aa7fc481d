import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { usePendingAction, type Action } from '../../hooks/usePendingAction';
import { Fill } from './Layout';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: TextColor;
  /** Such as an <IconTile>, <Avatar> or <FileThumbnail>. */
  leading?: ReactNode;
  /** Replaces the chevron of a tappable row; null hides it. A button here excludes `onPress`. */
  trailing?: ReactNode;
  onPress?: Action;
  disabled?: boolean;
}

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 0px;
`;

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  disabled,
}: ListRowProps) {
  const { colors } = useTheme();
  const { runAction, isPending } = usePendingAction(onPress);
  const showsChevron = onPress !== undefined && trailing === undefined && !isPending;
  const content = (
    <Container>
      {leading}
      <Fill $gap={2}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Fill>
      {isPending ? <ActivityIndicator aria-hidden color={colors.secondaryText} /> : trailing}
      {showsChevron && <ChevronRight size={18} color={colors.secondaryText} />}
    </Container>
  );
  return onPress ? (
    <Touchable disabled={disabled} onPress={runAction}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
