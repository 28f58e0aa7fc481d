import { getReportLabel, type ReportLabel } from '@treuva/domain/reports/labels';
import { useLanguage } from '../../i18n/i18n';

export function useReportLabel(): (key: ReportLabel) => string {
  const language = useLanguage();
  return key => getReportLabel(key, language);
}
