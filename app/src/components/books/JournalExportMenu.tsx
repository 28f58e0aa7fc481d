import { JOURNAL_FORMATS } from '@treuva/domain/contract/reports';
import type { DateRange } from '@treuva/domain/dates';
import FileCode from 'lucide-react-native/icons/file-code';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useShareDownload } from '../../hooks/useShareDownload';
import { useLanguage } from '../../i18n/i18n';
import { useExportJournalMutation } from '../../services/reports';
import { ActionMenu } from '../common';

const ICONS = { csv: FileText, xlsx: FileSpreadsheet, hledger: FileCode };

export function JournalExportMenu({ period }: { period: DateRange | undefined }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [exportJournal] = useExportJournalMutation();
  const shareJournal = useShareDownload(exportJournal);
  const actions = JOURNAL_FORMATS.map(format => ({
    label: t(`reports.formats.${format}`),
    icon: ICONS[format],
    onPress: () => shareJournal({ ...period, format, language }),
    requiresServer: true,
  }));
  const label = period ? t('books.journal.exportPeriod') : t('books.journal.exportAll');
  return <ActionMenu label={label} icon={Share} actions={actions} />;
}
