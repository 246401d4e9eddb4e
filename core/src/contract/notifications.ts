import { z } from 'zod';
import { NOTIFICATION_CATEGORIES } from '../notification-categories.ts';
import { createPageSchema, timestampSchema } from './common.ts';
import { idField, pageFields } from './fields.ts';
import type { Route } from './route.ts';

const notificationSchema = z.object({
  id: z.uuid(),
  category: z.enum(NOTIFICATION_CATEGORIES),
  title: z.string(),
  body: z.string(),
  link: z.string(),
  createdAt: timestampSchema,
  isRead: z.boolean(),
});
export type NotificationView = z.infer<typeof notificationSchema>;

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List notifications, newest first',
    access: 'user',
    input: z.object({ ...pageFields, filter: z.enum(['all', 'unread']).default('all') }),
    output: createPageSchema(notificationSchema),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read-marks',
    summary: 'Mark one notification as read, or all when no id is given',
    access: 'user',
    input: z.object({ notificationId: idField.optional() }),
    output: 'none',
  },
  markAlertSeen: {
    method: 'POST',
    path: '/alerts/:alertId/seen-mark',
    summary: 'Clear a one-off alert from Attention',
    access: 'admin',
    input: z.object({ alertId: idField }),
    output: 'none',
  },
} as const satisfies Record<string, Route>;
