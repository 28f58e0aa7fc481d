import type { Membership } from '@treuva/domain/contract/team';

export interface TeamTables {
  memberships: Membership;
}
