import { describe, expect, it } from 'vitest';
import { addMember, createOwner, selectCompany } from '../../../dev/accounts';
import { createApiClient } from '../../../dev/apiClient';
import { createCustomer } from '../../../dev/sampleRecords';
import { createExpense } from '../expenses';
import { startTestServer } from '../testServer';
import { getMembershipId, populateCompany } from './populatedCompany';
import { ENDPOINT_NAMES, rollBackWrites, sendRequest } from './requests';
import { ROLE_EXPECTATIONS } from './roleExpectations';
import { getSampleInput } from './sampleInputs';

const server = await startTestServer();
const company = await populateCompany(server);
const { team, ids } = company;

const removedMember = await addMember(server, ids.company, 'admin');
await team.owner.call('removeMember', { id: await getMembershipId(removedMember) });
const otherMember = await addMember(server, ids.company, 'member');
const otherProposal = await createExpense(otherMember, { supplier: 'Bäckerei Huber' });
const archivedContact = await createCustomer(team.owner);
await team.owner.call('updateContact', { id: archivedContact.id, archived: true });

const clients = {
  ...team,
  removedMember,
  otherCompanyOwner: selectCompany(server, await createOwner(server), ids.company),
  anonymous: createApiClient(server.url, { companyId: ids.company }),
};
rollBackWrites(server);

const REJECTIONS = {
  owner: '403 forbidden',
  admin: '403 forbidden',
  member: '403 forbidden',
  viewer: '403 forbidden',
  operator: '403 forbidden',
  removedMember: '403 not_a_member',
  otherCompanyOwner: '403 not_a_member',
  anonymous: '401 not_signed_in',
};

/** Sends the sample request of `name`, changed by `overrides`, as each of the eight callers. */
async function expectAllowedCallers(allowedCallers, name, overrides = {}) {
  const outcomes = {};
  for (const [caller, client] of Object.entries(clients)) {
    const input = { ...(await getSampleInput(server, company, name)), ...overrides };
    const { status, code } = await sendRequest(client, name, input);
    outcomes[caller] = code ? `${status} ${code}` : 'success';
  }
  const successes = Object.fromEntries(allowedCallers.map(caller => [caller, 'success']));
  expect(outcomes).toEqual({ ...REJECTIONS, ...successes });
}

it('has exactly one expectation for every endpoint', () => {
  const expectedNames = ROLE_EXPECTATIONS.flatMap(row => row.calls);
  expect(ENDPOINT_NAMES.toSorted()).toEqual(expectedNames.toSorted());
});

describe.each(ROLE_EXPECTATIONS)('$action', ({ allowed, calls }) => {
  it.each(calls)(`%s succeeds only for ${allowed.join(', ')}`, name =>
    expectAllowedCallers(allowed, name),
  );
});

describe('rights that depend on the input', () => {
  it.each([
    ['archive a contact', 'updateContact', { archived: true }],
    ['restore a contact', 'updateContact', { id: archivedContact.id, archived: false }],
    ['archive an item', 'updateItem', { archived: true }],
    ["delete another user's draft", 'deleteInvoice', { id: ids.ownerDraft }],
    ['issue and share an invoice', 'sendInvoice', { delivery: 'share' }],
  ])('only an Owner or Admin can %s', (_action, name, overrides) =>
    expectAllowedCallers(['owner', 'admin'], name, overrides),
  );

  it.each([
    ['invite an Owner', 'inviteMember', { role: 'owner' }],
    ['make a member an Owner', 'changeRole', { role: 'owner' }],
    ['change an invite to Owner', 'changeRole', { id: ids.invite, role: 'owner' }],
    ['demote an Owner', 'changeRole', { id: ids.ownerMembership }],
    ['remove an Owner', 'removeMember', { id: ids.ownerMembership }],
  ])('only an Owner can %s', (_action, name, overrides) =>
    expectAllowedCallers(['owner'], name, overrides),
  );

  it.each(['updateContact', 'updateItem'])('a Member can repeat `archived` in %s', name =>
    expectAllowedCallers(['owner', 'admin', 'member'], name, { archived: false }),
  );

  it("a Member cannot delete another user's proposal", () =>
    expectAllowedCallers(['owner', 'admin', 'operator'], 'deleteExpense', {
      id: otherProposal.id,
    }));

  it.each([
    ['owner', 'paid'],
    ['admin', 'paid'],
    ['operator', 'paid'],
    ['member', 'proposed'],
  ])('an expense entered by the %s is %s, whatever status it claims', async (role, status) => {
    expect(await createExpense(team[role], { supplier: 'Kiosk', status: 'unpaid' })).toMatchObject({
      status,
    });
  });

  it('a Member cannot issue a draft by setting its status', async () => {
    const input = { id: ids.memberDraft, status: 'sent', number: '1' };
    expect(await team.member.call('updateInvoice', input)).toMatchObject({
      status: 'draft',
      number: null,
    });
  });
});
