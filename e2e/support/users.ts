import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';

import type { CreateProfileRequest, Tokens, User } from '../../src/services/api/generated';
import { controlClient, createUserClient, type ApiClient } from './apiClient';

export interface TestUser extends User {
  accessToken: string;
  /** Calls the API as this user. */
  api: ApiClient;
}

export function createHandle(prefix = 'user'): string {
  return `${prefix}_${randomBytes(3).toString('hex')}`;
}

export function createEmail(): string {
  return `${createHandle()}@example.com`;
}

/** Each call is a separate sign-in, as on another device. An unknown address gets an account. */
export function createTokens(email: string): Promise<Tokens> {
  return controlClient.post('/tokens', { email });
}

/** Creates an account that has completed profile setup. */
export async function createUser(profile: Partial<CreateProfileRequest> = {}): Promise<TestUser> {
  const { accessToken } = await createTokens(createEmail());
  const api = createUserClient(accessToken);
  const user = await api.post<User>('/me/profile', {
    handle: createHandle(),
    displayName: 'Robin Park',
    isPrivate: false,
    termsAccepted: true,
    ...profile,
  });
  return { ...user, accessToken, api };
}

/** Only screenshot runs have demo data. Their tests share it, so they must not change it. */
export async function getDemoUser(loginIndex = 0): Promise<TestUser> {
  const logins = await controlClient.get<{ email: string }[]>('/logins');
  const { accessToken } = await createTokens(logins[loginIndex].email);
  const api = createUserClient(accessToken);
  return { ...(await api.get<User>('/me')), accessToken, api };
}

/** Waits until a sign-in code has been sent to `email`, and returns the newest one. */
export async function readSignInCode(email: string): Promise<string> {
  async function findCode(): Promise<string> {
    const codes = await controlClient.get<{ email: string; code: string }[]>('/codes');
    return codes.find(sentCode => sentCode.email === email)?.code ?? '';
  }
  await expect.poll(findCode, `sign-in code for email=${email}`).not.toBe('');
  return findCode();
}
