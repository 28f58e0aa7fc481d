import { useTranslation } from 'react-i18next';
import { Card, Fill, Row } from '../common';
import { AddressFields, TextField, UidField } from '../form';
import type { CompanyFormControl } from './companyForm';

export function CompanyIdentityFields({ control }: { control: CompanyFormControl }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="legalName"
          label={t('onboarding.company.legalName')}
          kind="name"
        />
        <Row $align="flex-start">
          <Fill $weight={3}>
            <TextField
              control={control}
              name="legalForm"
              label={t('onboarding.company.legalForm')}
              kind="name"
            />
          </Fill>
          <Fill $weight={2}>
            <TextField
              control={control}
              name="seat"
              label={t('onboarding.company.seat')}
              kind="name"
            />
          </Fill>
        </Row>
        <UidField control={control} name="uid" label={t('onboarding.company.uid')} />
      </Card>
      <Card>
        <AddressFields control={control} />
      </Card>
    </>
  );
}
