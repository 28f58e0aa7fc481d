import type { Company } from '@treuva/domain/contract/company';
import type { DateRange } from '@treuva/domain/dates';
import { useGetVatReturnQuery } from '../../services/vat';
import { BelowTheFold, Column, QueryView } from '../common';
import { FilingHistory } from './FilingHistory';
import { FilingSection } from './FilingSection';
import { FormSections } from './FormSections';
import { ResultCard } from './ResultCard';
import { VatNotices } from './VatNotices';

export function VatReturnView({ period, company }: { period: DateRange; company: Company }) {
  const query = useGetVatReturnQuery(period);
  return (
    <QueryView query={query}>
      {vatReturn => (
        <Column>
          <ResultCard vatReturn={vatReturn} company={company} />
          <VatNotices vatReturn={vatReturn} />
          <FormSections vatReturn={vatReturn} />
          <BelowTheFold>
            <FilingSection vatReturn={vatReturn} company={company} />
            <FilingHistory filings={vatReturn.filings} />
          </BelowTheFold>
        </Column>
      )}
    </QueryView>
  );
}
