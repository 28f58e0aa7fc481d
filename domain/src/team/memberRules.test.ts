import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ROLES } from '../roles';
import { getInviteExpiryDate, isInviteExpired } from './invites';
import { listGrantableRoles, listMemberActions } from './memberRules';

const entryArbitrary = fc.record({
  role: fc.constantFrom(...ROLES),
  status: fc.constantFrom('active', 'invited'),
});

const teamArbitrary = fc
  .array(entryArbitrary, { maxLength: 5 })
  .map(entries => [{ role: 'owner', status: 'active' }, ...entries])
  .map(entries => entries.map((entry, index) => ({ ...entry, id: String(index) })));

const caseArbitrary = teamArbitrary.chain(team =>
  fc.record({
    team: fc.constant(team),
    actor: fc.constantFrom(...team.filter(({ status }) => status === 'active')),
    member: fc.constantFrom(...team),
  }),
);

it.each([
  ['owner', ['owner', 'admin', 'member', 'viewer', 'operator']],
  ['admin', ['admin', 'member', 'viewer', 'operator']],
  ['member', []],
  ['viewer', []],
  ['operator', []],
])('lets the %s role grant %j', (role, expected) => {
  expect(listGrantableRoles(role)).toEqual(expected);
});

it('offers no action that could leave a team without an active Owner', () => {
  const property = fc.property(caseArbitrary, ({ team, actor, member }) => {
    fc.pre(listMemberActions(actor, member, team).length > 0);
    expect(team.filter(({ id }) => id !== member.id)).toContainEqual(
      expect.objectContaining({ role: 'owner', status: 'active' }),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('offers actions on an Owner or an Owner invite only to Owners', () => {
  const property = fc.property(caseArbitrary, ({ team, actor, member }) => {
    fc.pre(member.role === 'owner' && actor.role !== 'owner');
    expect(listMemberActions(actor, member, team)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('expires an invite after exactly 14 days', () => {
  const invitedAt = '2027-01-07T10:00:00.000Z';
  expect(isInviteExpired(invitedAt, '2027-01-21T09:59:59.999Z')).toBe(false);
  expect(isInviteExpired(invitedAt, '2027-01-21T10:00:00.000Z')).toBe(true);
});

it('states the expiry date in Zurich time', () => {
  expect(getInviteExpiryDate('2027-01-07T23:30:00.000Z')).toBe('2027-01-22');
});
