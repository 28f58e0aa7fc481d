import type { User } from '@treuva/domain/contract/auth';
import type { Timestamp } from '@treuva/domain/dates';

export interface AuthTables {
  users: User;
  signInCodes: {
    email: string;
    salt: string;
    codeHash: string;
    attemptCount: number;
    expiresAt: Timestamp;
  };
  sessions: {
    id: string;
    userId: string;
    tokenHash: string;
    tokenExpiresAt: Timestamp;
    refreshTokenHash: string;
    /** Stays valid until the tokens that replaced it are first used. */
    previousRefreshTokenHash: string | null;
    expiresAt: Timestamp;
  };
}
