import { createActionHook, createQueryHook } from './hook-factories';

export const useHome = createQueryHook('getHome');
export const useBadgeCounts = createQueryHook('getBadgeCounts');
export const useAttention = createQueryHook('listAttention');

export const useMarkAlertSeen = createActionHook('markAlertSeen');
