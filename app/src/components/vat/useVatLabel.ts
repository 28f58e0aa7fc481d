import { getVatLabel, type VatLabel } from '@treuva/domain/vat/labels';
import { useLanguage } from '../../i18n/i18n';

export function useVatLabel(): (key: VatLabel) => string {
  const language = useLanguage();
  return key => getVatLabel(key, language);
}
