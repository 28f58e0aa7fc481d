import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { Text, Touchable } from '../components/common';
import { CREATE_BUTTON_SIZE, CreateButton, useCreateActions } from './CreateButton';
import type { TabRoutes } from './routes';

const ICONS = { Home: House, Invoices: FileText, DocuBox: FolderOpen, More: Menu };
const BAR_HEIGHT = 64;

const Bar = styled.View<{ $bottomInset: number }>`
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.card};
`;

const TabList = styled.View`
  flex-direction: row;
`;

const TabContent = styled.View`
  align-items: center;
  justify-content: center;
  gap: 2px;
  height: ${BAR_HEIGHT}px;
`;

const CreateButtonGap = styled.View`
  width: ${CREATE_BUTTON_SIZE}px;
`;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  isSelected: boolean;
}

const Tab = memo(function Tab({ name, isSelected, navigation }: TabProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const Icon = ICONS[name];
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      style={{ flex: 1 }}
      onPress={() => navigation.navigate(name)}
    >
      <TabContent>
        <Icon
          size={22}
          strokeWidth={isSelected ? 2.4 : 1.8}
          color={isSelected ? tones.brand.icon : colors.secondaryText}
        />
        <Text
          variant="badge"
          color={isSelected ? 'brand' : 'secondary'}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {t(`common.tabs.${name}`)}
        </Text>
      </TabContent>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const createActions = useCreateActions();
  const canCreate = createActions.length > 0;
  const renderTab = (name: keyof TabRoutes) => (
    <Tab name={name} isSelected={state.routeNames[state.index] === name} navigation={navigation} />
  );

  return (
    <Bar $bottomInset={insets.bottom}>
      <TabList role="tablist">
        {renderTab('Home')}
        {renderTab('Invoices')}
        {canCreate && <CreateButtonGap />}
        {renderTab('DocuBox')}
        {renderTab('More')}
      </TabList>
      {canCreate && <CreateButton actions={createActions} barHeight={BAR_HEIGHT + insets.bottom} />}
    </Bar>
  );
}
