import { getDisplayStatus } from './displayStatus';

const EMPTY_RETURN = {
  status: 'due',
  to: '2027-03-31',
  dueDate: '2027-05-30',
  figures: { 200: '0.00' },
};

it.each([
  ['2027-05-30', 'due'],
  ['2027-05-31', 'overdue'],
])('on %s an unfiled return is %s', (today, expected) => {
  expect(getDisplayStatus(EMPTY_RETURN, { today, signUpDate: '2027-01-07' })).toBe(expected);
});

it('does not show an empty period before sign-up as overdue', () => {
  const dates = { today: '2027-07-05', signUpDate: '2027-07-05' };
  expect(getDisplayStatus(EMPTY_RETURN, dates)).toBe('beforeSignUp');
});

it('shows a period with backdated turnover as overdue', () => {
  const dates = { today: '2027-07-05', signUpDate: '2027-07-05' };
  expect(getDisplayStatus({ ...EMPTY_RETURN, figures: { 200: '270.00' } }, dates)).toBe('overdue');
});
