import { z } from 'zod';
import { USER_ROLES } from '../statuses.ts';
import { emptySchema, timestampSchema } from './common.ts';
import { emailField, idField } from './fields.ts';
import type { Route } from './route.ts';

export const INVITE_LIFETIME_DAYS = 7;

const inviteIdSchema = z.object({ inviteId: idField });

export const teamRoutes = {
  getTeam: {
    method: 'GET',
    path: '/team',
    summary: 'List members and open invites',
    access: 'owner',
    input: emptySchema,
    output: z.object({
      members: z.array(
        z.object({
          id: z.uuid(),
          name: z.string().nullable(),
          email: z.string().nullable(),
          role: z.enum(USER_ROLES),
        }),
      ),
      invites: z.array(
        z.object({
          id: z.uuid(),
          email: z.string(),
          expiresAt: timestampSchema,
          isExpired: z.boolean(),
        }),
      ),
    }),
  },
  inviteMember: {
    method: 'POST',
    path: '/team/invites',
    summary: 'Invite a staff member, or renew their invite',
    access: 'activeOwner',
    input: z.object({ email: emailField }),
    output: 'none',
  },
  revokeInvite: {
    method: 'DELETE',
    path: '/team/invites/:inviteId',
    summary: 'Revoke an invite',
    access: 'owner',
    input: inviteIdSchema,
    output: 'none',
  },
  removeMember: {
    method: 'DELETE',
    path: '/team/members/:userId',
    summary: 'Remove a staff member and revoke their tokens',
    access: 'owner',
    input: z.object({ userId: idField }),
    output: 'none',
  },
  listReceivedInvites: {
    method: 'GET',
    path: '/user/invites',
    summary: 'List invites that arrived after the user signed up',
    access: 'owner',
    input: emptySchema,
    output: z.array(z.object({ id: z.uuid(), contractorName: z.string() })),
  },
  acceptInvite: {
    method: 'POST',
    path: '/user/invites/:inviteId/acceptance',
    summary: "Leave the user's empty shop and join another as staff",
    access: 'owner',
    input: inviteIdSchema,
    output: 'none',
  },
} as const satisfies Record<string, Route>;
