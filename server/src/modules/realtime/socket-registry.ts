import { Injectable } from '@nestjs/common';
import type { ServerFrame } from '@wirehand/core';
import type { WebSocket } from 'ws';
import type { UserCaller } from '../../platform/access/caller.ts';
import type { InstanceEvent } from '../../platform/events/publish-event.ts';

export interface Connection {
  socket: WebSocket;
  sessionId: string;
}

const ADMINS_KEY = 'admins';

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
}

/** This instance's authenticated sockets, indexed by user and by shop. */
@Injectable()
export class SocketRegistry {
  private readonly connectionsByKey = new Map<string, Set<Connection>>();

  addSocket(socket: WebSocket, { userId, sessionId, contractor }: UserCaller): void {
    const connection = { socket, sessionId };
    for (const key of [userId, contractor?.id ?? ADMINS_KEY]) {
      const connections = this.connectionsByKey.get(key) ?? new Set();
      this.connectionsByKey.set(key, connections.add(connection));
      socket.once('close', () => {
        connections.delete(connection);
        if (connections.size === 0) this.connectionsByKey.delete(key);
      });
    }
  }

  listAudience(event: InstanceEvent): Connection[] {
    const keys = event.kind === 'contractor' ? [event.contractorId, ADMINS_KEY] : [event.userId];
    return keys.flatMap((key) => [...(this.connectionsByKey.get(key) ?? [])]);
  }

  listConnections(): Set<Connection> {
    return new Set([...this.connectionsByKey.values()].flatMap((connections) => [...connections]));
  }
}
