import type { RealtimeEvent, UserAccess } from '@wirehand/core';
import type { EntityManager } from 'typeorm';

export const EVENT_CHANNEL = 'wirehand_events';

/** A message between server instances, carried by LISTEN/NOTIFY. */
export type InstanceEvent =
  /** Delivers `event` to one user's sockets. */
  | { kind: 'user'; userId: string; event: RealtimeEvent }
  /** Delivers `event` to the shop's members and to admins, if they have `access`. */
  | { kind: 'contractor'; contractorId: string; access: UserAccess; event: RealtimeEvent }
  /** Closes the user's sockets whose session no longer exists. */
  | { kind: 'sessions_revoked'; userId: string };

/** PostgreSQL delivers the events only if, and when, `manager`'s transaction commits. */
export async function publishEvents(
  manager: EntityManager,
  events: InstanceEvent[],
): Promise<void> {
  if (events.length === 0) return;
  await manager.query('SELECT pg_notify($1, event::text) FROM json_array_elements($2) AS event', [
    EVENT_CHANNEL,
    JSON.stringify(events),
  ]);
}
