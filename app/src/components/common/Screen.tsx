import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { IconButton } from './IconButton';
import { Fill } from './Layout';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** <IconButton>s or an <ActionMenu>. */
  actions?: ReactNode;
}

/** A longer title, such as a file name, is set smaller so that two lines fit the bar. */
const MAX_ONE_LINE_TITLE_LENGTH = 28;

const Bar = styled.View<{ $hasBackButton: boolean }>`
  flex-direction: row;
  align-items: center;
  min-height: 56px;
  padding: 4px 6px 4px ${({ theme, $hasBackButton }) => ($hasBackButton ? 4 : theme.screenMargin)}px;
`;

export function ScreenHeader({ title, actions, onBack }: HeaderProps & { onBack?: () => void }) {
  const { t } = useTranslation();
  return (
    <Bar $hasBackButton={onBack !== undefined}>
      {onBack && (
        <IconButton icon={ArrowLeft} label={t('common.back')} color="default" onPress={onBack} />
      )}
      <Fill>
        <Text
          role="heading"
          variant={title.length > MAX_ONE_LINE_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={2}
        >
          {title}
        </Text>
      </Fill>
      {actions}
    </Bar>
  );
}

/** A tab, or a pushed screen with a Back button. */
export function Screen({
  title,
  actions,
  ...frameProps
}: HeaderProps & Omit<ScreenFrameProps, 'header'>) {
  const navigation = useNavigation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const header = (
    <ScreenHeader
      title={title}
      actions={actions}
      onBack={isTab ? undefined : () => navigation.goBack()}
    />
  );
  return <ScreenFrame header={header} pullsToRefresh {...frameProps} />;
}
