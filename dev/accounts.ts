import type { User } from '@treuva/domain/contract/auth';
import type { Company } from '@treuva/domain/contract/company';
import type { Input } from '@treuva/domain/contract/endpoints';
import type { Role } from '@treuva/domain/roles';
import { createSession } from '../server/src/auth/sessions';
import { findOrCreateUser } from '../server/src/auth/users';
import type { PooledDb } from '../server/src/db/transactions';
import { createApiClient, type ApiClient } from './apiClient';

/** A running server, in this process or another, and a connection to its database. */
export interface ServerAccess {
  url: string;
  db: PooledDb;
}

export interface UserClient extends ApiClient {
  user: User;
  token: string;
  refreshToken: string;
}

export interface MemberClient extends UserClient {
  companyId: string;
}

/** Sessions dated this far ahead stay valid wherever the server's clock is set. */
const SESSION_START = '2190-01-01T00:00:00.000Z';

export const SAMPLE_COMPANY = {
  legalName: 'Muster AG',
  legalForm: 'AG',
  uid: 'CHE-123.456.788',
  vatRegistered: true,
  address: { street: 'Bahnhofstrasse', buildingNumber: '1a', zip: '8001', city: 'Zürich' },
  iban: 'CH9300762011623852957',
} satisfies Input<'createCompany'>;

export function generateEmail(name = 'user'): string {
  return `${name}+${crypto.randomUUID().slice(0, 8)}@example.test`;
}

/** Writes the session to the database, which skips the mailed code. */
export async function createUserClient(
  { url, db }: ServerAccess,
  email = generateEmail(),
): Promise<UserClient> {
  const user = await findOrCreateUser({ db, now: new Date().toISOString() }, email);
  const tokens = await createSession({ db, now: SESSION_START }, user.id);
  return { ...createApiClient(url, tokens), ...tokens, user };
}

export function selectCompany(
  server: ServerAccess,
  client: UserClient,
  companyId: string,
): MemberClient {
  return {
    ...client,
    ...createApiClient(server.url, { token: client.token, companyId }),
    companyId,
  };
}

/** Creates a company from SAMPLE_COMPANY and `overrides`, and returns its Owner. */
export async function createOwner(
  server: ServerAccess,
  overrides: Partial<Input<'createCompany'>> = {},
  email = generateEmail('anna.meier'),
): Promise<MemberClient & { company: Company }> {
  const client = await createUserClient(server, email);
  const company = await client.call('createCompany', { ...SAMPLE_COMPANY, ...overrides });
  return { ...selectCompany(server, client, company.id), company };
}

/** Writes an active membership to the database, which skips the invite. */
export async function addMember(
  server: ServerAccess,
  companyId: string,
  role: Role,
  email = generateEmail(role),
): Promise<MemberClient> {
  const client = await createUserClient(server, email);
  const { id: userId, createdAt } = client.user;
  await server.db
    .insertInto('memberships')
    .values({
      id: crypto.randomUUID(),
      companyId,
      userId,
      email,
      role,
      status: 'active',
      invitedAt: createdAt,
      acceptedAt: createdAt,
    })
    .execute();
  return selectCompany(server, client, companyId);
}
