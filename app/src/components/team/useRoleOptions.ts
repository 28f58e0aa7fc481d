import type { Role } from '@treuva/domain/roles';
import { listGrantableRoles } from '@treuva/domain/team/memberRules';
import { useTranslation } from 'react-i18next';
import { useRole } from '../../hooks/usePermission';
import type { Option } from '../common';

/** The roles that the user may grant, each with its explanation. */
export function useRoleOptions(): Option<Role>[] {
  const { t } = useTranslation();
  return listGrantableRoles(useRole()).map(role => ({
    value: role,
    label: t(`team.roles.${role}`),
    description: t(`team.roleDescriptions.${role}`),
  }));
}
