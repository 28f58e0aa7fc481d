import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Fill } from './Layout';
import { OfflineBanner } from './OfflineBanner';

export interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays in view below the header, such as a <SearchBar> and a <FilterBar>. */
  toolbar?: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** With `list`, the child fills the screen and scrolls by itself, as <PagedList> does. */
  layout?: 'scroll' | 'list';
  pullsToRefresh?: boolean;
  children: ReactNode;
}

const Toolbar = styled.View`
  gap: 4px;
  padding: 0px ${({ theme }) => theme.screenMargin}px 6px;
`;

const Footer = styled.View`
  gap: 8px;
  padding: 12px ${({ theme }) => theme.screenMargin}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.card};
`;

/** Keeps content clear of the status bar, the home indicator and the keyboard. */
export function ScreenFrame({
  header,
  toolbar,
  footer,
  layout = 'scroll',
  pullsToRefresh = false,
  children,
}: ScreenFrameProps) {
  const { colors, cardGap, screenMargin } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const contentStyle = {
    flexGrow: 1,
    gap: cardGap,
    paddingTop: 4,
    paddingHorizontal: screenMargin,
    paddingBottom: 40,
  };

  return (
    <View style={[{ flex: 1, backgroundColor: colors.page }, safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header}
        <OfflineBanner />
        {toolbar ? <Toolbar>{toolbar}</Toolbar> : null}
        {layout === 'list' ? (
          <Fill>{children}</Fill>
        ) : (
          <KeyboardAwareScrollView
            contentStyle={contentStyle}
            refreshControl={pullsToRefresh ? refreshControl : undefined}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
      {!isAboveTabBar && (
        <View
          style={{ height: insets.bottom, backgroundColor: footer ? colors.card : colors.page }}
        />
      )}
    </View>
  );
}
