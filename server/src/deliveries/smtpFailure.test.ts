import { expect, test } from 'vitest';
import { classifySmtpError } from './smtpFailure';

function classifyResponse(command, response) {
  return classifySmtpError({ command, response, responseCode: Number.parseInt(response) });
}

test.each([
  ['AUTH PLAIN', '535 5.7.8 Authentication credentials invalid'],
  ['MAIL FROM', '550 5.7.1 Sender not allowed'],
  ['RCPT TO', '530 5.7.0 Authentication required'],
  ['RCPT TO', '553 5.7.1 <no-reply@treuva.test>: Sender address rejected: not owned by user'],
  ['RCPT TO', '554 5.7.1 <anna@example.test>: Relay access denied'],
])(
  "a rejection of the server's own account does not blame the recipient: %s, %s",
  (command, response) => {
    expect(classifyResponse(command, response)).toEqual({
      reason: 'sender_rejected',
      detail: null,
      isPermanent: true,
    });
  },
);

test('an unknown recipient is a permanent failure', () => {
  const response = '550 5.1.1 <anna@example.test>: Recipient address rejected: User unknown';
  expect(classifyResponse('RCPT TO', response)).toEqual({
    reason: 'recipient_rejected',
    detail: response,
    isPermanent: true,
  });
});
