import type { Company } from '@treuva/domain/contract/company';
import type { DateRange } from '@treuva/domain/dates';
import { findVatSettingsError } from '@treuva/domain/vat/filing';
import { useState } from 'react';
import { QueryFallback, Screen } from '../../components/common';
import { NoVatReturn } from '../../components/vat/NoVatReturn';
import { SettlementCard } from '../../components/vat/SettlementCard';
import { useVatLabel } from '../../components/vat/useVatLabel';
import { VatPeriodPicker } from '../../components/vat/VatPeriodPicker';
import { VatReturnView } from '../../components/vat/VatReturnView';
import type { ScreenProps } from '../../navigation/routes';
import { useGetCompanyQuery } from '../../services/company';
import { useGetNextVatDeadlineQuery } from '../../services/vat';

/** Keeps its own period, so that filing it does not move the screen on to the next one. */
function VatPeriods({ company, initialPeriod }: { company: Company; initialPeriod: DateRange }) {
  const [period, setPeriod] = useState({ from: initialPeriod.from, to: initialPeriod.to });
  const settingsError = findVatSettingsError(company, period.to);
  const hasAnyReturn = !findVatSettingsError(company, company.vatRegisteredFrom ?? period.to);
  return (
    <>
      <SettlementCard />
      {hasAnyReturn && <VatPeriodPicker value={period} onChange={setPeriod} />}
      {settingsError ? (
        <NoVatReturn company={company} reason={settingsError} />
      ) : (
        <VatReturnView period={period} company={company} />
      )}
    </>
  );
}

export function VatScreen({ route }: ScreenProps<'Vat'>) {
  const { from, to } = route.params ?? {};
  const getLabel = useVatLabel();
  const companyQuery = useGetCompanyQuery();
  const deadlineQuery = useGetNextVatDeadlineQuery();
  const company = companyQuery.data;
  const initialPeriod = from && to ? { from, to } : deadlineQuery.data;
  return (
    <Screen title={getLabel('title')}>
      {company && initialPeriod ? (
        <VatPeriods company={company} initialPeriod={initialPeriod} />
      ) : (
        <QueryFallback query={company ? deadlineQuery : companyQuery} />
      )}
    </Screen>
  );
}
