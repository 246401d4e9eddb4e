import { Module } from '@nestjs/common';

export const payrollEntities = [];

@Module({})
export class PayrollModule {}
