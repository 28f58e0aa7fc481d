import type { Figures } from '@treuva/domain/dashboard/figures';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Amount, Column, Divider, Fill, Row, Text } from '../common';

interface MonthTableRow extends Omit<Figures, 'result'> {
  label: string;
  isTotal?: boolean;
}

const COLUMNS = ['revenue', 'expenses'] as const;

/** Fits a negative seven-figure amount and a gap before it. */
const AmountCell = styled.View`
  min-width: 108px;
`;

export function MonthTable({ rows }: { rows: MonthTableRow[] }) {
  const { t } = useTranslation();
  return (
    <Column $gap={8}>
      <Row $gap={0}>
        <Fill>
          <Text variant="caption" color="secondary">
            CHF
          </Text>
        </Fill>
        {COLUMNS.map(name => (
          <AmountCell key={name}>
            <Text variant="caption" color="secondary" align="right">
              {t(`home.figures.${name}`)}
            </Text>
          </AmountCell>
        ))}
      </Row>
      <Divider />
      {rows.map(row => {
        const variant = row.isTotal ? 'strong' : 'body';
        return (
          <Row key={row.label} $gap={0} accessible>
            <Fill>
              <Text variant={variant}>{row.label}</Text>
            </Fill>
            {COLUMNS.map(name => (
              <AmountCell key={name}>
                <Amount value={row[name]} variant={variant} align="right" showsCurrency={false} />
              </AmountCell>
            ))}
          </Row>
        );
      })}
    </Column>
  );
}
