import ChartColumn from 'lucide-react-native/icons/chart-column';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { Button, EmptyState, RowGroup } from '../common';
import { useUploadToDocuBox } from '../documents/useUploadSheet';

/** The empty state of a company without postings. */
export function WelcomeCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = usePermission('drafts.write');
  const openUploadSheet = useUploadToDocuBox();
  return (
    <RowGroup>
      <EmptyState
        icon={ChartColumn}
        title={t('home.welcome.title')}
        message={t('home.welcome.message')}
      >
        {canCreate && (
          <>
            <Button
              label={t('home.welcome.createInvoice')}
              icon={FilePlus}
              onPress={() => navigation.navigate('InvoiceEditor')}
            />
            <Button
              label={t('home.welcome.uploadDocument')}
              icon={Upload}
              variant="secondary"
              requiresServer
              onPress={openUploadSheet}
            />
          </>
        )}
      </EmptyState>
    </RowGroup>
  );
}
