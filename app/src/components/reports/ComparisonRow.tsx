import type { ComparedAmounts } from '@treuva/domain/reports/statements';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Amount, Row, Text } from '../common';

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  align-content: center;
  gap: 2px 12px;
  min-height: ${({ theme }) => theme.minTouchSize}px;
  padding: 10px 12px;
`;

const Label = styled(Row)`
  max-width: 100%;
`;

const Cells = styled.View`
  flex-direction: row;
  align-items: baseline;
  gap: 6px;
  margin-left: auto;
`;

const Cell = styled.View<{ $minWidth: number }>`
  align-items: flex-end;
  min-width: ${({ $minWidth }) => $minWidth}px;
`;

interface ColumnsProps {
  label: ReactNode;
  current: ReactNode;
  previous: ReactNode;
  /** The same for every row, which aligns the right edges of both columns. */
  previousWidth: number;
}

/** The two right-aligned cells move below a label that leaves no room for them. */
export function ComparisonColumns({ label, current, previous, previousWidth }: ColumnsProps) {
  return (
    <Line>
      {label}
      <Cells>
        {current}
        <Cell $minWidth={previousWidth}>{previous}</Cell>
      </Cells>
    </Line>
  );
}

interface ComparisonRowProps {
  label: string;
  amounts: ComparedAmounts;
  variant: 'label' | 'caption';
  icon?: LucideIcon;
  color?: 'default' | 'brand';
  previousWidth: number;
}

export function ComparisonRow({
  label,
  amounts,
  previousWidth,
  icon: Icon,
  ...textProps
}: ComparisonRowProps) {
  const { colors } = useTheme();
  return (
    <ComparisonColumns
      label={
        <Label $gap={4}>
          {Icon && <Icon size={14} color={colors.secondaryText} />}
          <Text {...textProps}>{label}</Text>
        </Label>
      }
      current={<Amount value={amounts.amount} showsCurrency={false} {...textProps} />}
      previous={
        <Amount
          value={amounts.previousAmount}
          showsCurrency={false}
          variant="caption"
          color="secondary"
        />
      }
      previousWidth={previousWidth}
    />
  );
}
