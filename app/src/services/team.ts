import { MAX_TEAM_SIZE } from '@treuva/domain/team/memberRules';
import { usePermission } from '../hooks/usePermission';
import { baseService, defineMutation, defineQuery } from './baseService';

const teamService = baseService.injectEndpoints({
  endpoints: build => ({
    listMembers: defineQuery(build, 'listMembers'),
    inviteMember: defineMutation(build, 'inviteMember'),
    resendInvite: defineMutation(build, 'resendInvite'),
    changeRole: defineMutation(build, 'changeRole'),
    removeMember: defineMutation(build, 'removeMember'),
    // A refetch after leaving would only be rejected.
    leaveCompany: defineMutation(build, 'leaveCompany', { changesRecords: false }),
  }),
});

/** The whole team with its invites. The query is skipped for a role that may not see it. */
export function useListMembersQuery() {
  const canReadTeam = usePermission('team.read');
  return teamService.useListMembersQuery({ limit: MAX_TEAM_SIZE }, { skip: !canReadTeam });
}

export const {
  useInviteMemberMutation,
  useResendInviteMutation,
  useChangeRoleMutation,
  useRemoveMemberMutation,
  useLeaveCompanyMutation,
} = teamService;
