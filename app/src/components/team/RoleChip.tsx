import type { Role } from '@treuva/domain/roles';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/themes';
import { Chip } from '../common';

const TONES: Record<Role, Tone> = {
  owner: 'brand',
  admin: 'brand',
  member: 'neutral',
  viewer: 'neutral',
  operator: 'good',
};

export function RoleChip({ role }: { role: Role }) {
  const { t } = useTranslation();
  return <Chip label={t(`team.roles.${role}`)} tone={TONES[role]} />;
}
