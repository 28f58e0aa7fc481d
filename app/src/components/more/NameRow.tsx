import { profileSchema } from '@treuva/domain/contract/auth';
import type { Input } from '@treuva/domain/contract/endpoints';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useUpdateProfileMutation } from '../../services/auth';
import { useAppDispatch } from '../../store/hooks';
import { refreshProfile } from '../../store/sessionThunks';
import { IconTile, ListRow } from '../common';
import { FormSheet, TextField, useSchemaForm } from '../form';

function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useSchemaForm(profileSchema, { displayName });

  async function saveName(values: Input<'updateProfile'>) {
    await updateProfile(values).unwrap();
    await dispatch(refreshProfile());
    onClose();
  }

  return (
    <FormSheet
      title={t('more.profile.changeName')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveName}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('more.profile.name')}
        hint={t('more.profile.nameHint')}
        kind="name"
        autoComplete="name"
        autoFocus
      />
    </FormSheet>
  );
}

export function NameRow({ displayName }: { displayName: string }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        title={t('more.profile.name')}
        subtitle={displayName}
        leading={<IconTile icon={UserPen} />}
        requiresServer
        onPress={sheet.open}
      />
      {sheet.isOpen && <NameSheet displayName={displayName} onClose={sheet.close} />}
    </>
  );
}
