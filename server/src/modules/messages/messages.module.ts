import { Module } from '@nestjs/common';

export const messageEntities = [];

@Module({})
export class MessagesModule {}
