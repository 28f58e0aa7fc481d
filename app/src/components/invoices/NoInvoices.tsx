import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { Button, EmptyState } from '../common';

export function NoInvoices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = usePermission('drafts.write');
  return (
    <EmptyState
      icon={FileText}
      title={t('invoices.empty.title')}
      message={t(canCreate ? 'invoices.empty.forWriter' : 'invoices.empty.forReader')}
    >
      {canCreate && (
        <Button
          label={t('common.create.invoice')}
          icon={Plus}
          onPress={() => navigation.navigate('InvoiceEditor')}
        />
      )}
    </EmptyState>
  );
}
