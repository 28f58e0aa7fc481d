import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { Button, EmptyState } from '../common';

/** The empty state of the balance sheet. */
export function NoBalances() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canPost = usePermission('books.write');
  return (
    <EmptyState
      icon={Scale}
      tone="neutral"
      title={t('reports.noBalances.title')}
      message={t('reports.noBalances.message')}
    >
      {canPost && (
        <Button
          label={t('reports.noBalances.action')}
          variant="secondary"
          onPress={() => navigation.navigate('OpeningBalancesEditor')}
        />
      )}
    </EmptyState>
  );
}
