import { Module } from '@nestjs/common';

export const invoiceEntities = [];

@Module({})
export class InvoicesModule {}
