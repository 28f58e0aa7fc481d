import type { Membership } from '../contract/team';
import {
  addSeconds,
  countDaysBetween,
  toZurichDate,
  type CalendarDate,
  type Timestamp,
} from '../dates';

export const INVITE_LIFETIME_DAYS = 14;

const EXPIRY_NOTICE_DAYS = 30;
const SECONDS_PER_DAY = 86_400;

function getInviteExpiry(invitedAt: Timestamp): Timestamp {
  return addSeconds(invitedAt, INVITE_LIFETIME_DAYS * SECONDS_PER_DAY);
}

export function getInviteExpiryDate(invitedAt: Timestamp): CalendarDate {
  return toZurichDate(new Date(getInviteExpiry(invitedAt)));
}

export function isInviteExpired(invitedAt: Timestamp, now: Timestamp): boolean {
  return getInviteExpiry(invitedAt) <= now;
}

/** A user who already has a company is told about an expired invite only for a while. */
export function isRecentExpiry(expiryDate: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(expiryDate, today) <= EXPIRY_NOTICE_DAYS;
}

export function hasInviteMailFailed({ status, mailFailedAt }: Membership): boolean {
  return status === 'invited' && mailFailedAt !== null;
}
