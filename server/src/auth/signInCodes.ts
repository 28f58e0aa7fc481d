import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { SIGN_IN_CODE_LENGTH } from '@treuva/domain/contract/auth';
import type { Input, Output } from '@treuva/domain/contract/endpoints';
import { addSeconds } from '@treuva/domain/dates';
import { ApiError } from '@treuva/domain/errors/apiError';
import { DEFAULT_LANGUAGE } from '@treuva/domain/languages';
import { runInTransaction, type PublicContext } from '../context';
import { acceptInvites } from '../team/acceptInvites';
import { createSession } from './sessions';
import { createSignInMail } from './signInMail';
import { findOrCreateUser } from './users';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

/** A slow hash, because a six-digit code has only a million possible values. */
async function hashCode(code: string, salt: string): Promise<string> {
  const key = (await promisify(scrypt)(code, salt, 32)) as Buffer;
  return key.toString('hex');
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code');
}

/** Never reads `users`, so neither the response nor its timing reveals a known address. */
export async function requestCode(
  { db, services, now, ip }: PublicContext,
  { email, language = DEFAULT_LANGUAGE }: Input<'requestCode'>,
): Promise<void> {
  await services.rateLimiter.consume('codesPerIp', ip);
  await services.rateLimiter.consume('codesPerAddress', email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(16).toString('hex');
  const columns = {
    salt,
    codeHash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: addSeconds(now, CODE_LIFETIME_MINUTES * 60),
  };
  await db
    .insertInto('signInCodes')
    .values({ email, ...columns })
    .onConflict(conflict => conflict.column('email').doUpdateSet(columns))
    .execute();

  // Sent directly: a queued job would store the code in plain text.
  try {
    await services.mailer.send(createSignInMail(email, language, code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    services.logger.error({ error }, 'sign-in mail failed');
    throw new ApiError('mail_unavailable');
  }
}

export async function verifyCode(
  context: PublicContext,
  { email, code, language }: Input<'verifyCode'>,
): Promise<Output<'verifyCode'>> {
  // Committed before the comparison, so concurrent guesses all count.
  const { salt } = await context.db
    .updateTable('signInCodes')
    .set(eb => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>', context.now)
    .returning('salt')
    .executeTakeFirstOrThrow(createInvalidCodeError);
  const codeHash = await hashCode(code.replaceAll(' ', ''), salt);

  return runInTransaction(context, async transaction => {
    await transaction.db
      .deleteFrom('signInCodes')
      .where(eb => eb.and({ email, codeHash }))
      .returning('email')
      .executeTakeFirstOrThrow(createInvalidCodeError);
    const user = await findOrCreateUser(transaction, email, language);
    await acceptInvites({ ...transaction, user });
    return { ...(await createSession(transaction, user.id)), user };
  });
}
