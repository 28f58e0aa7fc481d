import type { Input } from '@treuva/domain/contract/endpoints';
import { inviteSchema } from '@treuva/domain/contract/team';
import { INVITE_LIFETIME_DAYS } from '@treuva/domain/team/invites';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useInviteMemberMutation } from '../../services/team';
import { Notice, showSuccessToast } from '../common';
import { FormSheet, SelectField, TextField, useSchemaForm } from '../form';
import { useRoleOptions } from './useRoleOptions';

const DEFAULT_VALUES: Input<'inviteMember'> = { email: '', role: 'member' };

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const roleOptions = useRoleOptions();
  const [inviteMember] = useInviteMemberMutation();
  const form = useSchemaForm(inviteSchema, DEFAULT_VALUES);
  const role = useWatch({ control: form.control, name: 'role' });

  async function sendInvite(values: Input<'inviteMember'>) {
    const { email } = await inviteMember(values).unwrap();
    onClose();
    showSuccessToast(t('team.invite.sent', { email }));
  }

  return (
    <FormSheet
      title={t('team.invite.title')}
      form={form}
      submitLabel={t('team.invite.send')}
      onSubmit={sendInvite}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('team.invite.email')}
        hint={t('team.invite.lifetime', { dayCount: INVITE_LIFETIME_DAYS })}
        kind="email"
        autoFocus
      />
      <SelectField
        control={form.control}
        name="role"
        label={t('team.invite.role')}
        hint={t(`team.roleDescriptions.${role}`)}
        options={roleOptions}
      />
      <Notice tone="attention" message={t('team.invite.warning')} />
    </FormSheet>
  );
}
