import type { User } from '@treuva/domain/contract/auth';
import { DEFAULT_LANGUAGE, type Language } from '@treuva/domain/languages';
import type { BaseContext } from '../context';

/** Turns `anna.meier@example.ch` into `Anna Meier`. The user can change it in their profile. */
function deriveDisplayName(email: string): string {
  const words = email
    .replace(/[+@].*/, '')
    .split(/[._-]+/)
    .filter(Boolean);
  return words.map(word => word.charAt(0).toUpperCase() + word.slice(1)).join(' ') || email;
}

export function findOrCreateUser(
  { db, now }: Pick<BaseContext, 'db' | 'now'>,
  email: string,
  language: Language = DEFAULT_LANGUAGE,
): Promise<User> {
  const displayName = deriveDisplayName(email);
  return (
    db
      .insertInto('users')
      .values({ id: crypto.randomUUID(), email, displayName, language, createdAt: now })
      // The no-op update makes RETURNING yield the existing row.
      .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}
