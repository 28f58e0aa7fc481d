import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconTile,
  ListRow,
  Notice,
  OfflineHint,
  RowGroup,
  Screen,
  Text,
} from '../../components/common';
import { useShareDownload } from '../../hooks/useShareDownload';
import { useExportCompanyMutation } from '../../services/companyExport';

const CONTENTS = [
  ['records', Table],
  ['journal', BookOpen],
  ['invoices', FileText],
  ['documents', FolderOpen],
  ['files', Paperclip],
  ['checksums', ShieldCheck],
] as const;

export function CompanyExportScreen() {
  const { t } = useTranslation();
  const [exportCompany, { isLoading }] = useExportCompanyMutation();
  const shareExport = useShareDownload(exportCompany);
  const footer = (
    <>
      {isLoading && (
        <Text variant="caption" color="secondary" align="center">
          {t('companyExport.running')}
        </Text>
      )}
      <OfflineHint />
      <Button
        label={t('companyExport.start')}
        icon={Download}
        requiresServer
        onPress={() => shareExport({})}
      />
    </>
  );
  return (
    <Screen title={t('companyExport.title')} footer={footer}>
      <Text color="secondary">{t('companyExport.introduction')}</Text>
      <RowGroup>
        {CONTENTS.map(([content, icon]) => (
          <ListRow
            key={content}
            title={t(`companyExport.contents.${content}.title`)}
            subtitle={t(`companyExport.contents.${content}.message`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowGroup>
      <Notice message={t('companyExport.privacy')} />
    </Screen>
  );
}
