import { DOCUMENT_KINDS, type DocumentKind } from '@wirehand/core';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { EnumColumn, InstantColumn, ReferenceColumn } from '../../platform/database/columns.ts';
import { RecordLoader } from '../../platform/database/records.ts';
import { StoredFile } from '../files/stored-file.entity.ts';
import { Trainee } from './trainee.entity.ts';

@Entity('trainee_documents')
@Index('trainee_documents_by_trainee', ['traineeId'])
@Index('trainee_documents_unverified', ['createdAt'], { where: 'NOT verified' })
export class TraineeDocument {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @ReferenceColumn(() => Trainee) traineeId!: string;
  @EnumColumn(DOCUMENT_KINDS) kind!: DocumentKind;
  @Column('text') title!: string;
  @ReferenceColumn(() => StoredFile) fileId!: string;
  @Column('date', { nullable: true }) expiresOn!: string | null;
  @Column('boolean', { default: false }) verified!: boolean;
  @InstantColumn() createdAt!: Date;
}

export const documentRecords = new RecordLoader(TraineeDocument, 'document');
