import type { Account } from '@treuva/domain/contract/books';
import { useLanguage } from '../../i18n/i18n';
import { useListAccountsQuery } from '../../services/books';
import type { Option } from '../common';

/** Every journal row asks for the chart, so mounting one must not refetch it. */
const CHART_MAX_AGE_SECONDS = 60;

export function useChart(): Account[] {
  const { data } = useListAccountsQuery(undefined, {
    refetchOnMountOrArgChange: CHART_MAX_AGE_SECONDS,
  });
  return data?.items ?? [];
}

/** Returns a lookup from `1020` to `Bank`. Names are empty until the chart has loaded. */
export function useAccountName(): (account: string) => string {
  const chart = useChart();
  const language = useLanguage();
  return account => chart.find(({ number }) => number === account)?.names[language] ?? '';
}

/** Returns a lookup from `1020` to `1020 Bank`. */
export function useAccountLabel(): (account: string) => string {
  const getAccountName = useAccountName();
  return account => `${account} ${getAccountName(account)}`.trim();
}

export function useAccountOptions(
  isAllowed: (account: string) => boolean = () => true,
): Option<string>[] {
  const language = useLanguage();
  return useChart()
    .filter(({ number }) => isAllowed(number))
    .map(({ number, names }) => ({ value: number, label: `${number} ${names[language]}` }));
}
