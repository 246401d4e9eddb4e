import type { AttentionItem } from '@wirehand/core';
import type { EntityManager } from 'typeorm';

/** Lists one kind of waiting work, most urgent first. */
export type AttentionSource = (manager: EntityManager, now: Date) => Promise<AttentionItem[]>;

/** Further rows of a kind appear as the first ones are settled. */
export const MAX_ITEMS_PER_SOURCE = 10;
