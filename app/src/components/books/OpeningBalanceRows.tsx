import { acceptsOpeningBalance } from '@treuva/domain/books/openingBalances';
import type { CalendarDate } from '@treuva/domain/dates';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, Card, Fill, IconButton, OptionSheet, Row } from '../common';
import { TextField } from '../form';
import { useAccountLabel, useAccountOptions } from './useAccountName';

export interface OpeningBalanceValues {
  date: CalendarDate;
  balances: { account: string; balance: string }[];
}

/** One field per account. An account that has a field is not offered again. */
export function OpeningBalanceRows<Output>({
  control,
}: {
  control: Control<OpeningBalanceValues, unknown, Output>;
}) {
  const { t } = useTranslation();
  const getAccountLabel = useAccountLabel();
  const accountSheet = useDisclosure();
  const { fields, append, remove } = useFieldArray({ control, name: 'balances' });
  const accountOptions = useAccountOptions(
    account => acceptsOpeningBalance(account) && fields.every(field => field.account !== account),
  );
  return (
    <Card>
      {fields.map(({ id, account }, index) => (
        <Row key={id} $gap={0} $align="flex-end">
          <Fill>
            <TextField
              control={control}
              name={`balances.${index}.balance`}
              label={getAccountLabel(account)}
              kind="signedDecimal"
              suffix="CHF"
            />
          </Fill>
          <IconButton
            icon={Trash}
            label={t('common.removeNamed', { name: getAccountLabel(account) })}
            color="secondary"
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      <Button
        label={t('books.opening.addAccount')}
        variant="secondary"
        icon={Plus}
        onPress={accountSheet.open}
      />
      {accountSheet.isOpen && (
        <OptionSheet
          title={t('books.opening.addAccount')}
          options={accountOptions}
          onSelect={account => append({ account, balance: '' })}
          onClose={accountSheet.close}
        />
      )}
    </Card>
  );
}
