import { formatAddressLines } from '@treuva/domain/address';
import { registerSearchSchema, type RegisterRecord } from '@treuva/domain/contract/register';
import Building from 'lucide-react-native/icons/building';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingAction } from '../../hooks/usePendingAction';
import { translateError } from '../../i18n/i18n';
import { useLazySearchRegisterQuery } from '../../services/register';
import { Button, Column, DividedRows, IconTile, ListRow, Notice } from '../common';
import { createSubmitAction, TextField, useSchemaForm } from '../form';

interface RegisterLookupProps {
  defaultQuery: string;
  onSearch?: (query: string) => void;
  onSelect: (record: RegisterRecord) => void;
}

/** Searches on submit, not per keystroke, because the register allows few calls a minute. */
export function RegisterLookup({ defaultQuery, onSearch, onSelect }: RegisterLookupProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [searchRegister, { currentData, error }] = useLazySearchRegisterQuery();
  const form = useSchemaForm(registerSearchSchema, { q: defaultQuery });
  const { runAction: runSearch, isPending } = usePendingAction(
    createSubmitAction(form, input => {
      onSearch?.(input.q);
      return searchRegister(input);
    }),
  );
  const records = error ? undefined : currentData?.items;

  return (
    <Column>
      <TextField
        control={form.control}
        name="q"
        label={t('onboarding.register.query')}
        hint={t('onboarding.register.hint')}
        kind="name"
        enterKeyHint="search"
        onSubmitEditing={runSearch}
      />
      <Button
        label={t('onboarding.register.search')}
        icon={Search}
        isBusy={isPending}
        requiresServer
        onPress={runSearch}
      />
      {!isOnline && <Notice tone="attention" message={t('onboarding.register.offline')} />}
      {isOnline && error && <Notice tone="danger" message={translateError(error)} />}
      {records?.length === 0 && (
        <Notice tone="neutral" message={t('onboarding.register.noMatch')} />
      )}
      {records && records.length > 0 && (
        <View>
          <DividedRows>
            {records.map(record => (
              <ListRow
                key={record.uid}
                title={record.legalName}
                subtitle={`${formatAddressLines(record.address).join(', ')}\n${record.uid}`}
                leading={<IconTile icon={Building} />}
                onPress={() => onSelect(record)}
              />
            ))}
          </DividedRows>
        </View>
      )}
    </Column>
  );
}
