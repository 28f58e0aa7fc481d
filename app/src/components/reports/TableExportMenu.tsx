import { TABLE_FORMATS, type TableFormat } from '@treuva/domain/contract/reports';
import type { Language } from '@treuva/domain/languages';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { ActionMenu } from '../common';

interface TableExportMenuProps {
  onExport: (options: { format: TableFormat; language: Language }) => Promise<void>;
}

const ICONS = { pdf: FileText, xlsx: FileSpreadsheet };

/** A header button that offers PDF and XLSX. */
export function TableExportMenu({ onExport }: TableExportMenuProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const actions = TABLE_FORMATS.map(format => ({
    label: t(`reports.formats.${format}`),
    icon: ICONS[format],
    onPress: () => onExport({ format, language }),
    requiresServer: true,
  }));
  return <ActionMenu label={t('reports.export')} icon={Share} actions={actions} />;
}
