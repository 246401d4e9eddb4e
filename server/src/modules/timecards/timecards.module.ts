import { Module } from '@nestjs/common';
import { Timecard } from './timecard.entity.ts';

export const timecardEntities = [Timecard];

@Module({})
export class TimecardsModule {}
