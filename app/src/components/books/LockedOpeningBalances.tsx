import { applyNormalSign } from '@treuva/domain/books/accounts';
import type { OpeningBalance } from '@treuva/domain/books/openingBalances';
import { useTranslation } from 'react-i18next';
import { Amount, ListRow, Notice, RowGroup } from '../common';
import { useAccountName } from './useAccountName';

export function LockedOpeningBalances({ balances }: { balances: OpeningBalance[] }) {
  const { t } = useTranslation();
  const getAccountName = useAccountName();
  return (
    <>
      <Notice tone="neutral" message={t('books.opening.lockedMessage')} />
      <RowGroup>
        {balances.map(({ account, balance }) => (
          <ListRow
            key={account}
            title={getAccountName(account)}
            subtitle={account}
            trailing={
              <Amount
                value={applyNormalSign(account, balance)}
                variant="body"
                showsCurrency={false}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
