import { Logger } from '@nestjs/common';
import pg from 'pg';
import { EVENT_CHANNEL, type InstanceEvent } from './publish-event.ts';

const RECONNECT_DELAY_MS = 1000;

interface EventHandlers {
  onEvent: (event: InstanceEvent) => void;
  /** Events published while the connection was down are lost. */
  onConnect: () => void;
}

/** Receives the events of every server instance on a dedicated LISTEN connection. */
export class InstanceEventListener {
  private readonly logger = new Logger(InstanceEventListener.name);
  private client: pg.Client | null = null;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(
    private readonly databaseUrl: string,
    private readonly handlers: EventHandlers,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
      connectionTimeoutMillis: 10_000,
    });
    this.client = client;
    client.on('error', (error) => {
      this.scheduleReconnect(client, error);
    });
    client.on('notification', ({ payload }) => {
      if (payload) this.handlers.onEvent(JSON.parse(payload) as InstanceEvent);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
      this.handlers.onConnect();
    } catch (error) {
      this.scheduleReconnect(client, error);
    }
  }

  async disconnect(): Promise<void> {
    const { client } = this;
    this.client = null;
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }

  private scheduleReconnect(failedClient: pg.Client, error: unknown): void {
    if (failedClient !== this.client) return;
    this.logger.warn(
      `LISTEN connection failed, reconnecting in ${RECONNECT_DELAY_MS} ms: ${String(error)}`,
    );
    void this.disconnect();
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
