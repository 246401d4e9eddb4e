import { Module } from '@nestjs/common';
import { StoredFile } from './stored-file.entity.ts';

export const fileEntities = [StoredFile];

@Module({})
export class FilesModule {}
