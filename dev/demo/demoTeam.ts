import type { Role } from '@treuva/domain/roles';
import {
  createOwner,
  createUserClient,
  selectCompany,
  type MemberClient,
  type ServerAccess,
} from '../accounts';
import { COMPANY, TEAM } from './masterData';

export type DemoTeam = Record<Role, MemberClient>;

export async function inviteDemoUser(
  server: ServerAccess,
  owner: MemberClient,
  role: Role,
): Promise<MemberClient> {
  const { email, displayName } = TEAM[role];
  await owner.call('inviteMember', { email, role });
  const client = await createUserClient(server, email);
  await client.call('updateProfile', { displayName, language: 'en' });
  // Reading the profile accepts the invite.
  await client.call('getProfile');
  return selectCompany(server, client, owner.companyId);
}

export async function createDemoTeam(server: ServerAccess): Promise<DemoTeam> {
  const owner = await createOwner(server, COMPANY, TEAM.owner.email);
  await owner.call('updateProfile', { displayName: TEAM.owner.displayName, language: 'en' });
  return {
    owner,
    admin: await inviteDemoUser(server, owner, 'admin'),
    member: await inviteDemoUser(server, owner, 'member'),
    viewer: await inviteDemoUser(server, owner, 'viewer'),
    operator: await inviteDemoUser(server, owner, 'operator'),
  };
}
