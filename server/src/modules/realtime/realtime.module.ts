import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { EventDispatcher } from './event-dispatcher.ts';
import { RealtimeGateway } from './realtime.gateway.ts';
import { SocketRegistry } from './socket-registry.ts';

@Module({
  imports: [AccountsModule],
  providers: [EventDispatcher, SocketRegistry, RealtimeGateway],
})
export class RealtimeModule {}
