import { expect, it } from 'vitest';
import { getAllowedActions } from './actions';

const BASE = {
  createdBy: 'author',
  reminderLevel: 0,
  openAmount: '0.00',
  paidAmount: '0.00',
  feeTotal: '0.00',
  writtenOffAmount: '0.00',
};
const INVOICES = {
  draft: { status: 'draft' },
  "another user's draft": { status: 'draft', createdBy: 'other' },
  sent: { status: 'sent', openAmount: '100.00' },
  'only fees open': {
    status: 'overdue',
    paidAmount: '100.00',
    feeTotal: '20.00',
    openAmount: '20.00',
  },
  paid: { status: 'paid', paidAmount: '100.00' },
  'written off': { status: 'paid', writtenOffAmount: '100.00' },
  cancelled: { status: 'cancelled' },
};

it.each([
  ['owner', 'draft', ['send', 'edit', 'duplicate', 'cancel', 'delete']],
  ['member', 'draft', ['markReady', 'edit', 'duplicate', 'delete']],
  ['member', "another user's draft", ['markReady', 'edit', 'duplicate']],
  ['admin', 'sent', ['recordPayment', 'applyCredit', 'writeOff', 'duplicate', 'cancel']],
  ['owner', 'paid', ['reversePayment', 'duplicate']],
  ['owner', 'cancelled', ['duplicate']],
  ['operator', 'only fees open', ['reversePayment', 'writeOff']],
  ['operator', 'written off', ['undoWriteOff']],
  ...Object.keys(INVOICES).map(name => ['viewer', name, []]),
])('allows the role %s on "%s" exactly %j', (role, name, expected) => {
  const allowed = getAllowedActions({ ...BASE, ...INVOICES[name] }, { role, userId: 'author' });
  expect(Object.keys(allowed).filter(action => allowed[action])).toEqual(expected);
});
