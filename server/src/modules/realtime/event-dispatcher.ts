import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { getAccessDenial, SOCKET_UNAUTHENTICATED_CODE } from '@wirehand/core';
import { InstanceEventListener } from '../../platform/events/event-listener.ts';
import type { InstanceEvent } from '../../platform/events/publish-event.ts';
import { type Settings, SETTINGS } from '../../platform/settings.ts';
import { SessionsService } from '../accounts/sessions.service.ts';
import { type Connection, sendFrame, SocketRegistry } from './socket-registry.ts';

/** Forwards the events of all instances to the entitled sockets of this one. */
@Injectable()
export class EventDispatcher implements OnModuleInit, OnModuleDestroy {
  private readonly listener: InstanceEventListener;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    registry: SocketRegistry,
    private readonly sessions: SessionsService,
  ) {
    this.listener = new InstanceEventListener(settings.DATABASE_URL, {
      onConnect: (): void => {
        for (const { socket } of registry.listConnections()) sendFrame(socket, { type: 'ready' });
      },
      onEvent: (event): void => {
        for (const connection of registry.listAudience(event)) {
          // A terminated client reconnects and refetches, so it misses nothing.
          this.deliverEvent(connection, event).catch(() => {
            connection.socket.terminate();
          });
        }
      },
    });
  }

  onModuleInit(): Promise<void> {
    return this.listener.connect();
  }

  onModuleDestroy(): Promise<void> {
    return this.listener.disconnect();
  }

  /** Access is checked at delivery, because a socket outlives suspensions and removals. */
  private async deliverEvent(
    { socket, sessionId }: Connection,
    instanceEvent: InstanceEvent,
  ): Promise<void> {
    const caller = await this.sessions.findCaller(sessionId);
    if (!caller) {
      socket.close(SOCKET_UNAUTHENTICATED_CODE);
      return;
    }
    if (instanceEvent.kind === 'sessions_revoked') return;
    if (instanceEvent.kind === 'contractor' && getAccessDenial(instanceEvent.access, caller))
      return;
    sendFrame(socket, instanceEvent.event);
  }
}
