import { ZERO_RATE_REASONS, type ZeroRateReason } from '@treuva/domain/vat/figures';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet, type ButtonProps } from '../common';
import { useOverlay } from '../common/Overlay';
import { useVatLabel } from './useVatLabel';

interface ReasonButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  selectedReason?: ZeroRateReason;
  onSelect: (reason: ZeroRateReason) => unknown;
}

export function ReasonButton({ selectedReason, onSelect, ...buttonProps }: ReasonButtonProps) {
  const { t } = useTranslation();
  const getLabel = useVatLabel();
  const setOverlay = useOverlay();
  const options = ZERO_RATE_REASONS.map(reason => ({
    value: reason,
    label: `${reason} ${getLabel(reason)}`,
    description: t(`vat.reasons.examples.${reason}`),
  }));
  const openSheet = () =>
    setOverlay(
      <OptionSheet
        title={t('vat.reasons.title')}
        options={options}
        selectedValue={selectedReason}
        onSelect={onSelect}
        onClose={() => setOverlay(null)}
      />,
    );
  return <Button {...buttonProps} isCompact requiresServer onPress={openSheet} />;
}
