import { hasPermission } from '@treuva/domain/roles';
import FilePlus from 'lucide-react-native/icons/file-plus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { ActionRows, Card, Dialog, Touchable, type MenuAction } from '../components/common';
import { useDisclosure } from '../hooks/useDisclosure';
import { useRole } from '../hooks/usePermission';
import { useAppNavigation } from './routes';

export const CREATE_BUTTON_SIZE = 56;

const CREATE_TARGETS = [
  { name: 'invoice', icon: FilePlus, permission: 'drafts.write', route: 'InvoiceEditor' },
  { name: 'receipt', icon: ScanLine, permission: 'documents.write', route: 'ScanReceipt' },
  { name: 'contact', icon: UserPlus, permission: 'contacts.write', route: 'ContactEditor' },
  { name: 'item', icon: PackagePlus, permission: 'items.write', route: 'ItemEditor' },
] as const;

const Circle = styled.View`
  align-items: center;
  justify-content: center;
  width: ${CREATE_BUTTON_SIZE}px;
  height: ${CREATE_BUTTON_SIZE}px;
  border-radius: ${CREATE_BUTTON_SIZE / 2}px;
  border-width: 4px;
  border-color: ${({ theme }) => theme.colors.card};
  background-color: ${({ theme }) => theme.colors.brand};
  box-shadow: ${({ theme }) => theme.shadows.raised};
`;

const MenuCard = styled(Card)<{ $barHeight: number }>`
  align-self: center;
  width: 270px;
  margin-bottom: ${({ $barHeight }) => $barHeight + CREATE_BUTTON_SIZE / 2}px;
  padding: 2px 16px;
`;

/** The create actions that the user's role allows. */
export function useCreateActions(): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const role = useRole();
  return CREATE_TARGETS.filter(({ permission }) => hasPermission(role, permission)).map(
    ({ name, icon, route }) => ({
      label: t(`common.create.${name}`),
      icon,
      onPress: () => navigation.navigate(route),
    }),
  );
}

export function CreateButton({ actions, barHeight }: { actions: MenuAction[]; barHeight: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const menu = useDisclosure();

  function runAction(action: MenuAction) {
    menu.close();
    action.onPress();
  }

  return (
    <>
      <Touchable
        aria-label={t('common.create.title')}
        style={{ position: 'absolute', top: -18, alignSelf: 'center' }}
        onPress={menu.open}
      >
        <Circle>
          <Plus size={26} strokeWidth={2.5} color={colors.onBrand} />
        </Circle>
      </Touchable>
      {menu.isOpen && (
        <Dialog label={t('common.create.title')} onClose={menu.close}>
          <MenuCard $barHeight={barHeight}>
            <ActionRows
              actions={actions.map(action => ({ ...action, onPress: () => runAction(action) }))}
            />
          </MenuCard>
        </Dialog>
      )}
    </>
  );
}
