import { Module } from '@nestjs/common';
import { AttentionReader } from './attention-reader.ts';
import { BadgeReader } from './badge-reader.ts';
import { HomeReader } from './home-reader.ts';
import { OverviewController } from './overview.controller.ts';

@Module({
  controllers: [OverviewController],
  providers: [AttentionReader, BadgeReader, HomeReader],
})
export class OverviewModule {}
