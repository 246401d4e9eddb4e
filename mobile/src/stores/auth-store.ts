import type { SignInResult } from '@wirehand/core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from '../services/secure-storage';
import { EMPTY_DRAFTS, useDraftsStore } from './drafts-store';

export interface Credentials {
  token: string;
  userId: string;
}

export const useAuthStore = create(
  persist<{ credentials: Credentials | null }>(() => ({ credentials: null }), {
    name: 'wirehand.auth',
    storage: createJSONStorage(() => secureStorage),
  }),
);

export function startSession({ token, session: { userId } }: SignInResult): void {
  if (useDraftsStore.getState().userId !== userId)
    useDraftsStore.setState({ ...EMPTY_DRAFTS, userId });
  useAuthStore.setState({ credentials: { token, userId } });
}

export function endSession(): void {
  useAuthStore.setState({ credentials: null });
}
