import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ActionMenu, IconButton } from '../common';
import { useNewExpenseActions } from './useNewExpenseActions';

/** A role with only one way to start an expense skips the menu. */
export function NewExpenseButton() {
  const { t } = useTranslation();
  const actions = useNewExpenseActions();
  const [firstAction] = actions;
  if (firstAction && actions.length === 1) {
    return <IconButton {...firstAction} label={t('expenses.new')} icon={Plus} />;
  }
  return <ActionMenu label={t('expenses.new')} icon={Plus} actions={actions} />;
}
