import { teamEndpoints } from '@treuva/domain/contract/team';
import type { Feature } from '../features';
import { bindRoutes } from '../http/route';
import { changeRole, leaveCompany, removeMember } from './editMembers';
import { inviteMember, resendInvite } from './invites';
import { listMembers } from './queries';
import { teamMailJob } from './teamMailJob';

export const teamFeature: Feature = {
  routes: bindRoutes(teamEndpoints, {
    listMembers,
    inviteMember,
    resendInvite,
    changeRole,
    removeMember,
    leaveCompany,
  }),
  jobs: [teamMailJob],
};
