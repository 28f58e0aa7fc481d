import { ROLES, type Role } from '@treuva/domain/roles';
import { addMember, createOwner } from '../accounts';
import type { LocalServer } from '../localServer';

export const DEMO_LOGINS: Record<Role, string> = {
  owner: 'owner@treuva.test',
  admin: 'admin@treuva.test',
  member: 'member@treuva.test',
  viewer: 'viewer@treuva.test',
  operator: 'operator@treuva.test',
};

export async function seedDemoCompanyOnce(server: LocalServer): Promise<void> {
  const existingOwner = await server.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', DEMO_LOGINS.owner)
    .executeTakeFirst();
  if (existingOwner) return;

  const owner = await createOwner(server, {}, DEMO_LOGINS.owner);
  for (const role of ROLES.filter(role => role !== 'owner')) {
    await addMember(server, owner.companyId, role, DEMO_LOGINS[role]);
  }
}
