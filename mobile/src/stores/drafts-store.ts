import AsyncStorage from '@react-native-async-storage/async-storage';
import type { JobFields, RouteInput } from '@wirehand/core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Unsent text that survives leaving a screen, a restart and an expired sign-in. */
interface Drafts {
  userId: string | null;
  shopProfile: Partial<RouteInput<'saveShopProfile'>> | null;
  /** Jobs that the server has not seen yet, by the id that they will have. */
  jobs: Record<string, JobFields>;
  messages: Record<string, { messageId: string; text: string } | undefined>;
}

export const EMPTY_DRAFTS: Drafts = { userId: null, shopProfile: null, jobs: {}, messages: {} };

export const useDraftsStore = create(
  persist(() => EMPTY_DRAFTS, {
    name: 'wirehand.drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function removeJobDraft(jobId: string): void {
  const { [jobId]: _removedDraft, ...jobs } = useDraftsStore.getState().jobs;
  useDraftsStore.setState({ jobs });
}

export function setJobDraft(jobId: string, fields: JobFields): void {
  useDraftsStore.setState(({ jobs }) => ({ jobs: { ...jobs, [jobId]: fields } }));
}

export function setMessageDraft(threadId: string, draft: Drafts['messages'][string]): void {
  useDraftsStore.setState(({ messages }) => ({ messages: { ...messages, [threadId]: draft } }));
}
