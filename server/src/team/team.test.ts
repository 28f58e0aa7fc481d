import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  addMember,
  createOwner,
  createUserClient,
  generateEmail,
  selectCompany,
} from '../../../dev/accounts';
import { createApiClient } from '../../../dev/apiClient';
import { createSampleImage } from '../../../dev/sampleImage';
import { createCustomer, createDraft } from '../../../dev/sampleRecords';
import { waitForJobs } from '../../../dev/waitForJobs';
import { startTestServer, TEST_DATE } from '../../test/testServer';
import { createLogger } from '../logger';

const INVITE_RATE_LIMIT = { count: 4, windowSeconds: 3600 };
const FORBIDDEN = { status: 403, code: 'forbidden' };
const NOT_A_MEMBER = { status: 403, code: 'not_a_member' };
const LAST_OWNER = { status: 409, code: 'last_owner' };

const server = await startTestServer({
  runsJobs: true,
  logger: createLogger('silent'),
  rateLimits: { invitesPerUser: INVITE_RATE_LIMIT },
});

let owner;

beforeEach(async () => {
  server.clock.setDate(TEST_DATE);
  owner = await createOwner(server);
});

function createInvite(role = 'member', email = generateEmail('invitee')) {
  return owner.call('inviteMember', { email, role });
}

async function createRejectedInvite() {
  server.mailCatcher.setRejectionCode(550);
  onTestFinished(() => server.mailCatcher.setRejectionCode(null));
  const invite = await createInvite();
  await waitForJobs(server);
  return invite;
}

async function getMembershipId(client) {
  const { memberships } = await client.call('getProfile');
  return memberships.find(({ companyId }) => companyId === client.companyId).id;
}

async function getProfileOf(email) {
  const client = await createUserClient(server, email);
  return client.call('getProfile');
}

async function getDeliveredMails(email) {
  await waitForJobs(server);
  return server.getMailsTo(email);
}

async function listActivityTypes(client) {
  const { items } = await client.call('listActivities');
  return items.map(activity => activity.type);
}

describe('invites', () => {
  it('mails the invite in the inviter’s language', async () => {
    await owner.call('updateProfile', { language: 'fr' });
    const [mail] = await getDeliveredMails((await createInvite('operator')).email);
    expect(mail.subject).toBe('Invitation à rejoindre Muster AG sur Treuva');
    expect(mail.text).toMatch(/Fiduciaire\nExpire le: 21\.01\.2027/);
  });

  it('escapes the inviter’s name in the mail', async () => {
    await owner.call('updateProfile', { displayName: '<b>Anna</b>' });
    const [mail] = await getDeliveredMails((await createInvite()).email);
    expect(mail.html).toContain('&lt;b&gt;Anna&lt;/b&gt;');
  });

  it('retries the mail after a temporary SMTP failure', async () => {
    server.mailCatcher.setRejectionCode(451);
    onTestFinished(() => server.mailCatcher.setRejectionCode(null));
    const { email } = await createInvite();
    expect(await getDeliveredMails(email)).toHaveLength(0);

    server.mailCatcher.setRejectionCode(null);
    await sql`
      select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
    `.execute(server.db);
    expect(await getDeliveredMails(email)).toHaveLength(1);
  });

  it('is marked when the mail server rejects its address', async () => {
    const { id } = await createRejectedInvite();
    const { items } = await owner.call('listMembers', {});
    expect(items.filter(member => member.mailFailedAt !== null)).toMatchObject([{ id }]);
  });

  it('loses the mail failure mark when it is resent', async () => {
    const { id } = await createRejectedInvite();
    expect(await owner.call('resendInvite', { id })).toMatchObject({ mailFailedAt: null });
  });

  it('is accepted by signing in, whatever the letter case', async () => {
    const email = generateEmail();
    await createInvite('viewer', email.toUpperCase());
    const anonymous = createApiClient(server.url);
    await waitForJobs(server);
    await anonymous.call('requestCode', { email });
    const [code] = server.getMailsTo(email).at(-1).text.match(/\d{6}/);
    const session = await anonymous.call('verifyCode', { email, code });
    expect(await createApiClient(server.url, session).call('getCompany')).toMatchObject({
      id: owner.companyId,
    });
  });

  it('is accepted once by concurrent profile reads', async () => {
    const invitee = await createUserClient(server);
    await createInvite('admin', invitee.user.email);
    const profiles = await Promise.all([1, 2, 3].map(() => invitee.call('getProfile')));
    expect(profiles.map(profile => profile.memberships[0].role)).toEqual([
      'admin',
      'admin',
      'admin',
    ]);
    expect(await listActivityTypes(owner)).toEqual([
      'member_joined',
      'member_invited',
      'company_created',
    ]);
  });

  it('does not reveal whether the address has an account', async () => {
    const { user } = await createUserClient(server);
    expect(await createInvite('member', user.email)).toMatchObject({
      userId: null,
      displayName: null,
    });
  });

  it('is reported as expired to both sides after 14 days', async () => {
    const { id, email } = await createInvite();
    server.clock.setDate('2027-01-22');
    expect(await getProfileOf(email)).toMatchObject({
      memberships: [],
      expiredInvites: [{ companyName: 'Muster AG', expiryDate: '2027-01-21' }],
    });
    const { items } = await owner.call('listMembers');
    expect(items.find(member => member.id === id)).toMatchObject({
      status: 'invited',
      isExpired: true,
    });
  });

  it('restarts the 14 days when it is resent', async () => {
    const { id, email } = await createInvite();
    server.clock.setDate('2027-02-01');
    expect(await owner.call('resendInvite', { id })).toMatchObject({ expiryDate: '2027-02-15' });
    expect(await getDeliveredMails(email)).toHaveLength(2);
    expect((await getProfileOf(email)).memberships).toHaveLength(1);
  });

  it('cannot be accepted once revoked', async () => {
    const { id, email } = await createInvite();
    await owner.call('removeMember', { id });
    expect(await getProfileOf(email)).toMatchObject({ memberships: [], expiredInvites: [] });
  });

  it('cannot be resent once accepted', async () => {
    const { id, email } = await createInvite();
    await getProfileOf(email);
    await expect(owner.call('resendInvite', { id })).rejects.toMatchObject({
      code: 'invite_already_accepted',
    });
  });

  it('rejects the address of an active member', async () => {
    await expect(createInvite('viewer', owner.user.email)).rejects.toMatchObject({
      status: 409,
      code: 'already_member',
    });
  });

  it('brings a removed person back with the new role', async () => {
    const admin = await addMember(server, owner.companyId, 'admin');
    await owner.call('removeMember', { id: await getMembershipId(admin) });
    await createInvite('viewer', admin.user.email);
    expect((await admin.call('getProfile')).memberships).toMatchObject([{ role: 'viewer' }]);
  });

  it('counts resends towards the rate limit', async () => {
    const { id } = await createInvite();
    for (let count = 1; count < INVITE_RATE_LIMIT.count; count++)
      await owner.call('resendInvite', { id });
    await expect(createInvite()).rejects.toMatchObject({ status: 429 });
  });

  it('limits a team to 200 members and invites', async () => {
    const invites = Array.from({ length: 199 }, () => ({
      id: crypto.randomUUID(),
      companyId: owner.companyId,
      email: generateEmail(),
      role: 'viewer',
      status: 'invited',
      invitedAt: owner.company.createdAt,
    }));
    await server.db.insertInto('memberships').values(invites).execute();
    await expect(createInvite()).rejects.toMatchObject({ status: 409, code: 'team_too_large' });
  });
});

describe('an Admin', () => {
  let admin;

  beforeEach(async () => {
    admin = await addMember(server, owner.companyId, 'admin');
  });

  it('manages another Admin', async () => {
    const id = await getMembershipId(await addMember(server, owner.companyId, 'admin'));
    expect(await admin.call('changeRole', { id, role: 'operator' })).toMatchObject({
      role: 'operator',
    });
  });

  it('cannot invite an Owner', async () => {
    await expect(
      admin.call('inviteMember', { email: generateEmail(), role: 'owner' }),
    ).rejects.toMatchObject(FORBIDDEN);
  });

  it('cannot promote themselves to Owner', async () => {
    const id = await getMembershipId(admin);
    await expect(admin.call('changeRole', { id, role: 'owner' })).rejects.toMatchObject(FORBIDDEN);
  });

  it.each(['changeRole', 'removeMember'])('cannot call %s on an Owner', async name => {
    const id = await getMembershipId(await addMember(server, owner.companyId, 'owner'));
    await expect(admin.call(name, { id, role: 'viewer' })).rejects.toMatchObject(FORBIDDEN);
  });

  it.each(['changeRole', 'removeMember', 'resendInvite', 'inviteMember'])(
    'cannot call %s on an Owner invite',
    async name => {
      const { id, email } = await createInvite('owner');
      await expect(admin.call(name, { id, email, role: 'viewer' })).rejects.toMatchObject(
        FORBIDDEN,
      );
    },
  );
});

describe.each(['changeRole', 'removeMember', 'leaveCompany'])('the last Owner and %s', name => {
  it('is rejected although another Owner is invited', async () => {
    await createInvite('owner');
    const id = await getMembershipId(owner);
    await expect(owner.call(name, { id, role: 'admin' })).rejects.toMatchObject(LAST_OWNER);
  });

  it('keeps one of two Owners whose requests were both authorized', async () => {
    const partner = await addMember(server, owner.companyId, 'owner');
    const [ownerId, partnerId] = await Promise.all([owner, partner].map(getMembershipId));

    const results = await runAgainstCompanyLock([
      () => owner.call(name, { id: partnerId, role: 'admin' }),
      () => partner.call(name, { id: ownerId, role: 'admin' }),
    ]);

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
    const profiles = await Promise.all([owner, partner].map(client => client.call('getProfile')));
    expect(profiles.filter(profile => profile.memberships[0]?.role === 'owner')).toHaveLength(1);
  });
});

async function countBlockedQueries() {
  const { rows } = await sql`
    select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like '%companies%'
  `.execute(server.db);
  return rows.length;
}

/** Holds the company's lock until every request has passed authorization and waits for it. */
async function runAgainstCompanyLock(requests) {
  let results;
  await server.db.transaction().execute(async db => {
    await db
      .selectFrom('companies')
      .select('id')
      .where('id', '=', owner.companyId)
      .forNoKeyUpdate()
      .execute();
    results = Promise.allSettled(requests.map(sendRequest => sendRequest()));
    await expect.poll(countBlockedQueries, { timeout: 60_000 }).toBe(requests.length);
  });
  return results;
}

describe('a change of access', () => {
  let member;
  let id;

  beforeEach(async () => {
    member = await addMember(server, owner.companyId, 'member');
    id = await getMembershipId(member);
  });

  it('applies a new role to the next request', async () => {
    await createCustomer(member);
    await owner.call('changeRole', { id, role: 'viewer' });
    await expect(createCustomer(member)).rejects.toMatchObject(FORBIDDEN);
  });

  it.each(['downloadFile', 'getFileThumbnail', 'getFilePages', 'listInvoices'])(
    'rejects a removed member’s next %s',
    async name => {
      const { fileId } = await member.upload('uploadFile', await createSampleImage());
      await member.download(name, { id: fileId });
      await owner.call('removeMember', { id });
      await expect(member.download(name, { id: fileId })).rejects.toMatchObject(NOT_A_MEMBER);
    },
  );

  it('keeps a removed member’s records', async () => {
    const draft = await createDraft(member);
    await owner.call('removeMember', { id });
    expect(await owner.call('getInvoice', { id: draft.id })).toMatchObject({
      createdBy: member.user.id,
    });
  });

  it('keeps the other companies of someone who leaves', async () => {
    const company = await member.call('createCompany', { legalName: 'Zweite GmbH' });
    await member.call('leaveCompany');
    await expect(member.call('getCompany')).rejects.toMatchObject(NOT_A_MEMBER);
    expect(await selectCompany(server, member, company.id).call('getCompany')).toMatchObject({
      id: company.id,
    });
  });

  it.each(['changeRole', 'removeMember', 'resendInvite'])(
    'answers %s on another company’s member with 404',
    async name => {
      const otherOwner = await createOwner(server);
      await expect(otherOwner.call(name, { id, role: 'viewer' })).rejects.toMatchObject({
        status: 404,
      });
    },
  );
});

describe('the activity log', () => {
  it('records who changed which role', async () => {
    const { id, email } = await createInvite('member');
    await owner.call('changeRole', { id, role: 'admin' });
    expect((await owner.call('listActivities')).items[0]).toMatchObject({
      type: 'role_changed',
      createdByName: 'Anna Meier',
      details: { subject: email, previousRole: 'member', role: 'admin' },
    });
  });

  it('hides team entries from a Viewer', async () => {
    await createInvite();
    const viewer = await addMember(server, owner.companyId, 'viewer');
    expect(await listActivityTypes(viewer)).toEqual(['company_created']);
  });

  it('pages from newest to oldest', async () => {
    await createInvite();
    const { nextCursor: cursor } = await owner.call('listActivities', { limit: 1 });
    expect(await owner.call('listActivities', { cursor })).toMatchObject({
      items: [{ type: 'company_created' }],
      nextCursor: null,
    });
  });

  it('cannot be changed even in the database', async () => {
    await expect(server.db.deleteFrom('activities').execute()).rejects.toThrow('append-only');
  });
});

describe('a change of bank details', () => {
  const QR_IBAN = 'CH4431999123000889012';

  it('is logged with the previous and the new account', async () => {
    await owner.call('updateCompany', { iban: null, qrIban: QR_IBAN });
    const { items } = await owner.call('listActivities');
    expect(items.find(({ type }) => type === 'bank_details_changed').details.subject).toBe(
      'IBAN: CH93 0076 2011 6238 5295 7 → –\nQR-IBAN: – → CH44 3199 9123 0008 8901 2',
    );
  });

  it.each([
    [{}, ['bank_details_changed', 'company_created']],
    [{ reminderFeeChf: '20.00' }, ['bank_details_changed', 'settings_changed', 'company_created']],
  ])('with the other settings %j logs %j', async (settings, expectedTypes) => {
    await owner.call('updateCompany', { qrIban: QR_IBAN, ...settings });
    expect(await listActivityTypes(owner)).toEqual(expectedTypes);
  });

  it('is mailed to each Owner in their language, and to nobody else', async () => {
    const partner = await addMember(server, owner.companyId, 'owner');
    const admin = await addMember(server, owner.companyId, 'admin');
    await partner.call('updateProfile', { language: 'en' });
    await admin.call('updateCompany', { qrIban: QR_IBAN });

    expect(await getDeliveredMails(owner.user.email)).toMatchObject([
      {
        subject: 'Bankverbindung von Muster AG geändert',
        text: expect.stringContaining('CH44 3199'),
      },
    ]);
    expect(await getDeliveredMails(partner.user.email)).toMatchObject([
      { subject: 'Bank details of Muster AG changed' },
    ]);
    expect(await getDeliveredMails(admin.user.email)).toEqual([]);
  });

  it('is not reported when the same IBAN is saved again', async () => {
    await owner.call('updateCompany', { iban: 'CH93 0076 2011 6238 5295 7' });
    expect(await getDeliveredMails(owner.user.email)).toEqual([]);
  });
});
