import type { DateRange } from '@treuva/domain/dates';
import type { StatementLine } from '@treuva/domain/reports/statements';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppNavigation } from '../../navigation/routes';
import { useAccountLabel } from '../books/useAccountName';
import { Touchable } from '../common';
import { ComparisonRow } from './ComparisonRow';
import { useReportLabel } from './useReportLabel';

interface StatementLineRowsProps {
  line: StatementLine;
  range: DateRange;
  previousWidth: number;
}

/** Aligns an account with the label of its position, which follows a chevron. */
const ACCOUNT_INDENT = 18;

const SumBand = styled.View`
  background-color: ${({ theme }) => theme.tones.brand.tint};
`;

/** A sum, or a position that expands to its accounts. */
export function StatementLineRows({ line, range, previousWidth }: StatementLineRowsProps) {
  const navigation = useAppNavigation();
  const getLabel = useReportLabel();
  const getAccountLabel = useAccountLabel();
  const { isOpen, open, close } = useDisclosure();
  const rowProps = { label: getLabel(line.key), amounts: line, previousWidth };

  if (line.type === 'result') return <ComparisonRow {...rowProps} variant="label" />;
  if (line.type !== 'position') {
    return (
      <SumBand>
        <ComparisonRow {...rowProps} variant="label" color="brand" />
      </SumBand>
    );
  }
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={isOpen ? close : open}>
        <ComparisonRow {...rowProps} variant="label" icon={isOpen ? ChevronDown : ChevronRight} />
      </Touchable>
      {isOpen &&
        line.accounts.map(({ account, ...amounts }) => (
          <Touchable
            key={account}
            style={{ paddingLeft: ACCOUNT_INDENT }}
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
    </>
  );
}
