import type { DateRange } from '@treuva/domain/dates';
import { formatAmount } from '@treuva/domain/money';
import type { StatementLine } from '@treuva/domain/reports/statements';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Card, DividedRows, MAX_FONT_SCALE, Text } from '../common';
import { ComparisonColumns } from './ComparisonRow';
import { StatementLineRows } from './StatementLineRows';

interface StatementCardProps {
  lines: StatementLine[];
  currentLabel: string;
  previousLabel: string;
  /** The range of the ledger that a tap on an account opens. */
  range: DateRange;
}

/** The width of a tabular digit in the caption style. */
const DIGIT_WIDTH = 7.8;

const Frame = styled(Card)`
  gap: 0px;
  padding: 0px;
  overflow: hidden;
`;

function usePreviousColumnWidth(lines: StatementLine[], heading: string): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const rows = lines.flatMap(line => [line, ...line.accounts]);
  const lengths = rows.map(row => formatAmount(row.previousAmount).length);
  return Math.max(heading.length, ...lengths) * DIGIT_WIDTH * fontScale;
}

export function StatementCard({ lines, currentLabel, previousLabel, range }: StatementCardProps) {
  const previousWidth = usePreviousColumnWidth(lines, previousLabel);
  const renderHeading = (text: string) => (
    <Text variant="caption" color="secondary">
      {text}
    </Text>
  );

  return (
    <Frame>
      <DividedRows>
        <ComparisonColumns
          label={renderHeading('CHF')}
          current={renderHeading(currentLabel)}
          previous={renderHeading(previousLabel)}
          previousWidth={previousWidth}
        />

        {lines.map(line => (
          <StatementLineRows
            key={line.key}
            line={line}
            range={range}
            previousWidth={previousWidth}
          />
        ))}
      </DividedRows>
    </Frame>
  );
}
