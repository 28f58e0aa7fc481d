import type { Language } from '@treuva/domain/languages';
import FileCode from 'lucide-react-native/icons/file-code';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { ActionMenu } from '../common';

const ICONS_BY_FORMAT = { pdf: FileText, xlsx: FileSpreadsheet, csv: FileText, hledger: FileCode };
type ExportFormat = keyof typeof ICONS_BY_FORMAT;

interface ExportMenuProps<Format> {
  formats: readonly Format[];
  label?: string;
  onExport: (options: { format: Format; language: Language }) => Promise<void>;
}

/** A header button that offers a download in each of `formats`. */
export function ExportMenu<Format extends ExportFormat>({
  formats,
  label,
  onExport,
}: ExportMenuProps<Format>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const getFormatName = (format: ExportFormat) => t(`reports.formats.${format}`);
  const actions = formats.map(format => ({
    label: getFormatName(format),
    icon: ICONS_BY_FORMAT[format],
    onPress: () => onExport({ format, language }),
    requiresServer: true,
  }));
  return <ActionMenu label={label ?? t('reports.export')} icon={Share} actions={actions} />;
}
