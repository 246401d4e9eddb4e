import { createActionHook, createPagesHook } from './hook-factories';

export const useNotifications = createPagesHook('listNotifications');

export const useMarkNotificationsRead = createActionHook('markNotificationsRead');
