import { Decimal, isPositive } from '@treuva/domain/money';
import { quantitySchema } from '@treuva/domain/schemas/decimals';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { IconButton } from '../../common';

interface QuantityStepperProps {
  lineTitle: string;
  quantity: string;
  onChange: (quantity: string) => void;
}

const Track = styled.View`
  position: absolute;
  right: 0px;
  bottom: 12px;
  flex-direction: row;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.colors.field};
`;

/** Sits in the bottom right corner of a <LineRow>. */
export function QuantityStepper({ lineTitle, quantity, onChange }: QuantityStepperProps) {
  const { t } = useTranslation();
  const decreasedQuantity = new Decimal(quantity).minus(1).toFixed();
  const increasedQuantity = new Decimal(quantity).plus(1).toFixed();
  return (
    <Track>
      <IconButton
        icon={Minus}
        label={t('invoiceEditor.lines.decrease', { lineTitle })}
        disabled={!isPositive(decreasedQuantity)}
        onPress={() => onChange(decreasedQuantity)}
      />
      <IconButton
        icon={Plus}
        label={t('invoiceEditor.lines.increase', { lineTitle })}
        disabled={!quantitySchema.isValidSync(increasedQuantity)}
        onPress={() => onChange(increasedQuantity)}
      />
    </Track>
  );
}
