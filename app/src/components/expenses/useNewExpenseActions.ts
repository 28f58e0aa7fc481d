import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import type { MenuAction } from '../common';

/** The ways in which the user's role can start an expense, the quickest first. */
export function useNewExpenseActions(): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canScan = usePermission('documents.write');
  const canEnter = usePermission('expenses.write');
  return [
    canScan && {
      label: t('common.create.receipt'),
      icon: ScanLine,
      onPress: () => navigation.navigate('ScanReceipt'),
    },
    canEnter && {
      label: t('expenses.enterManually'),
      icon: PencilLine,
      onPress: () => navigation.navigate('ExpenseEditor'),
    },
  ].flatMap(action => (action ? { ...action, requiresServer: true } : []));
}
