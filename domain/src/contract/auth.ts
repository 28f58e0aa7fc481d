import { object } from 'yup';
import type { CalendarDate, Timestamp } from '../dates';
import type { Language } from '../languages';
import { emptyInputSchema, languageSchema } from '../schemas/primitives';
import { createRequiredTextSchema, emailSchema } from '../schemas/text';
import { declareJson, EMPTY_OUTPUT, type Endpoints } from './endpoint';
import type { Membership } from './team';

export const SIGN_IN_CODE_LENGTH = 6;

export interface User {
  id: string;
  email: string;
  displayName: string;
  language: Language;
  createdAt: Timestamp;
}

export interface Tokens {
  token: string;
  refreshToken: string;
}

export interface OwnMembership extends Membership {
  companyName: string;
}

interface ExpiredInvite {
  id: string;
  companyName: string;
  expiryDate: CalendarDate;
}

export interface Profile {
  user: User;
  /** Active memberships only. */
  memberships: OwnMembership[];
  expiredInvites: ExpiredInvite[];
}

export const codeRequestSchema = object({
  email: emailSchema.required('required'),
  language: languageSchema,
});

export const profileSchema = object({
  displayName: createRequiredTextSchema(100),
  language: languageSchema,
});

export const authEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    summary: 'Mail a six-digit sign-in code.',
    input: codeRequestSchema,
    output: EMPTY_OUTPUT,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    summary: 'Exchange a sign-in code for a session.',
    input: codeRequestSchema.shape({ code: createRequiredTextSchema(20) }),
    output: declareJson<Tokens & { user: User }>(),
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Exchange a refresh token for a new pair of tokens.',
    input: object({ refreshToken: createRequiredTextSchema(200) }),
    output: declareJson<Tokens>(),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'user',
    summary: 'Revoke this session.',
    input: emptyInputSchema,
    output: EMPTY_OUTPUT,
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    access: 'user',
    summary: 'Revoke every session of the user, this one included.',
    input: emptyInputSchema,
    output: EMPTY_OUTPUT,
  },
  getProfile: {
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'Accept pending invites, then read the user and their memberships.',
    input: emptyInputSchema,
    output: declareJson<Profile>(),
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: 'Change the user’s name or language.',
    input: profileSchema.partial(),
    output: declareJson<User>(),
  },
} satisfies Endpoints;
