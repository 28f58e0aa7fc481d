import { createRequiredTextSchema } from '@treuva/domain/schemas/text';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useEnvironment } from '../../environment';
import { FormSheet, TextField, useSchemaForm } from '../form';

const serverSchema = object({ url: createRequiredTextSchema(200) });

export function ServerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useEnvironment();
  const form = useSchemaForm(serverSchema, { url: api.getServerUrl() });

  async function saveServerUrl({ url }: { url: string }) {
    await api.setServerUrl(url);
    onClose();
  }

  return (
    <FormSheet
      title={t('auth.server.change')}
      form={form}
      submitLabel={t('common.save')}
      worksOffline
      onSubmit={saveServerUrl}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="url"
        label={t('auth.server.address')}
        hint={t('auth.server.hint')}
        kind="url"
      />
    </FormSheet>
  );
}
