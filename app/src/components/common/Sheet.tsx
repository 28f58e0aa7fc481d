import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Fill } from './Layout';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view above the content, such as a <SearchBar>. */
  toolbar?: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** `list` gives a full-height sheet whose child, such as a <PagedList>, scrolls by itself. */
  layout?: 'scroll' | 'list';
  children: ReactNode;
}

const Panel = styled.View<{ $bottomInset: number }>`
  flex-grow: 1;
  flex-shrink: 1;
  padding-bottom: ${({ $bottomInset }) => $bottomInset + 4}px;
  border-top-left-radius: ${({ theme }) => theme.radius.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Header = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  padding: 10px 6px 6px 16px;
`;

const BLOCK_STYLE = { gap: 12, paddingHorizontal: 16, paddingBottom: 12 };
/** Scrolling content is cut off this far above the footer's first button. */
const FOOTER_STYLE = { ...BLOCK_STYLE, paddingTop: 6 };

/** A bottom sheet that is open while it is mounted. Close it before navigating. */
export function Sheet({
  title,
  onClose,
  toolbar,
  footer,
  layout = 'scroll',
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Dialog label={title} onClose={onClose} fillsHeight={layout === 'list'}>
      <Panel $bottomInset={insets.bottom}>
        <Header>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} color="secondary" onPress={onClose} />
        </Header>
        {toolbar ? <View style={BLOCK_STYLE}>{toolbar}</View> : null}
        {layout === 'list' ? (
          <Fill>{children}</Fill>
        ) : (
          <KeyboardAwareScrollView contentStyle={BLOCK_STYLE} alwaysBounceVertical={false}>
            {children}
          </KeyboardAwareScrollView>
        )}
        {footer ? <View style={FOOTER_STYLE}>{footer}</View> : null}
      </Panel>
    </Dialog>
  );
}
