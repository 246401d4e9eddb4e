import { Module } from '@nestjs/common';
import { Assignment } from './assignment.entity.ts';
import { Job } from './job.entity.ts';

export const jobEntities = [Assignment, Job];

@Module({})
export class JobsModule {}
