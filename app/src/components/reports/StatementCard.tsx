import type { DateRange } from '@treuva/domain/dates';
import { formatAmount } from '@treuva/domain/money';
import type { StatementLine } from '@treuva/domain/reports/statements';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useAppNavigation } from '../../navigation/routes';
import { useAccountLabel } from '../books/useAccountName';
import { Card, DividedRows, MAX_FONT_SCALE, Text, Touchable } from '../common';
import { ComparisonColumns, ComparisonRow } from './ComparisonRow';
import { useReportLabel } from './useReportLabel';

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

const Band = styled.View<{ $isTinted?: boolean }>`
  padding: 0px 12px;
  background-color: ${({ theme, $isTinted }) => ($isTinted ? theme.tones.brand.tint : theme.colors.card)};
`;

function usePreviousColumnWidth(lines: StatementLine[], heading: string): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const rows = lines.flatMap(line => [line, ...line.accounts]);
  const lengths = rows.map(row => formatAmount(row.previousAmount).length);
  return Math.max(heading.length, ...lengths) * DIGIT_WIDTH * fontScale;
}

export function StatementCard({ lines, currentLabel, previousLabel, range }: StatementCardProps) {
  const navigation = useAppNavigation();
  const getLabel = useReportLabel();
  const getAccountLabel = useAccountLabel();
  const previousWidth = usePreviousColumnWidth(lines, previousLabel);
  const renderHeading = (text: string) => (
    <Text variant="caption" color="secondary">
      {text}
    </Text>
  );

  function renderLine(line: StatementLine) {
    return (
      <Band key={line.key} $isTinted={line.type === 'subtotal' || line.type === 'total'}>
        <ComparisonRow
          label={getLabel(line.key)}
          amounts={line}
          variant="label"
          color={line.type === 'total' ? 'brand' : 'default'}
          previousWidth={previousWidth}
        />
        {line.accounts.map(({ account, ...amounts }) => (
          <Touchable
            key={account}
            onPress={() => navigation.push('AccountLedger', { account, ...range })}
          >
            <ComparisonRow
              label={getAccountLabel(account)}
              amounts={amounts}
              variant="caption"
              previousWidth={previousWidth}
            />
          </Touchable>
        ))}
      </Band>
    );
  }

  return (
    <Frame>
      <DividedRows>
        <Band>
          <ComparisonColumns
            label={renderHeading('CHF')}
            current={renderHeading(currentLabel)}
            previous={renderHeading(previousLabel)}
            previousWidth={previousWidth}
          />
        </Band>
        {lines.map(renderLine)}
      </DividedRows>
    </Frame>
  );
}
