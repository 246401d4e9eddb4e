import type { RouteInput } from '@wirehand/core';
import { endSession, startSession } from '../stores/auth-store';
import { EMPTY_DRAFTS, useDraftsStore } from '../stores/drafts-store';
import { callApi } from './client';

export async function requestSignInCode(email: string): Promise<void> {
  await callApi('requestSignInCode', { email });
}

export async function signInWithCode(input: RouteInput<'signInWithCode'>): Promise<void> {
  startSession(await callApi('signInWithCode', input));
}

export async function signInWithPassword(input: RouteInput<'signInWithPassword'>): Promise<void> {
  startSession(await callApi('signInWithPassword', input));
}

/** Signing out of this device also works offline. Signing out everywhere needs the server. */
export async function signOut({ isEverywhere }: { isEverywhere: boolean }): Promise<void> {
  const revocation = callApi('signOut', { isEverywhere });
  if (isEverywhere) await revocation;
  else revocation.catch(() => undefined);
  useDraftsStore.setState(EMPTY_DRAFTS);
  endSession();
}
