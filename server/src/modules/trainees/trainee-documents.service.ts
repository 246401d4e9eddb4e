import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  buildRouteRequest,
  type DocumentInput,
  type DocumentKind,
  getCertificatesValidThrough,
  routes,
  toSiteDate,
  type TraineeDocumentView,
} from '@wirehand/core';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import type { UserCaller } from '../../platform/access/caller.ts';
import {
  type Actor,
  type AuditedChange,
  AuditService,
} from '../../platform/audit/audit.service.ts';
import { selectColumns } from '../../platform/database/query-helpers.ts';
import type { UploadedFile } from '../../platform/http/upload.ts';
import { Clock } from '../../ports/clock.ts';
import { deleteFile, saveFile } from '../files/file-store.ts';
import { prepareUpload } from '../files/prepare-upload.ts';
import { StoredFile } from '../files/stored-file.entity.ts';
import { documentRecords, TraineeDocument } from './trainee-document.entity.ts';
import { Trainee, traineeRecords } from './trainee.entity.ts';

type DocumentRow = Omit<TraineeDocumentView, 'isExpired' | 'file'> &
  Pick<StoredFile, 'name' | 'contentType'>;

@Injectable()
export class TraineeDocumentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  /** Lists every document, with a file reference only for those of `viewableKinds`. */
  async listDocuments(
    traineeId: string,
    viewableKinds: readonly DocumentKind[],
  ): Promise<TraineeDocumentView[]> {
    const rows = await this.dataSource
      .createQueryBuilder(TraineeDocument, 'document')
      .innerJoin(StoredFile, 'file', 'file.id = document.fileId')
      .select(selectColumns('document', ['id', 'kind', 'title', 'expiresOn', 'verified']))
      .addSelect(selectColumns('file', ['name', 'contentType']))
      .where({ traineeId })
      .orderBy('document.createdAt', 'DESC')
      .getRawMany<DocumentRow>();
    const today = toSiteDate(this.clock.now());
    return rows.map(({ name, contentType, ...document }) => {
      const { url } = buildRouteRequest(routes.downloadTraineeDocument, {
        documentId: document.id,
      });
      return {
        ...document,
        isExpired: document.expiresOn !== null && document.expiresOn < today,
        file: viewableKinds.includes(document.kind) ? { url, name, contentType } : null,
      };
    });
  }

  async uploadDocument(
    actor: Actor,
    input: DocumentInput & { traineeId: string },
    upload: UploadedFile,
  ): Promise<{ id: string }> {
    // The title replaces the uploaded name, which may hold the trainee's full name.
    const file = await prepareUpload({
      ...upload,
      name: `${input.title.replaceAll('/', '-')}.upload`,
    });
    const id = randomUUID();
    await this.dataSource.transaction(async (manager) => {
      await traineeRecords.lock(manager, { id: input.traineeId });
      const createdAt = this.clock.now();
      const fileId = await saveFile(manager, file, { contractorId: null, createdAt });
      await manager.insert(TraineeDocument, { ...input, id, fileId, createdAt });
      await this.recordDocumentChange(manager, actor, {
        action: 'trainee.document_uploaded',
        summary: `Uploaded ${input.title}`,
        subjectId: input.traineeId,
      });
    });
    return { id };
  }

  async verifyDocument(admin: UserCaller, documentId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const { traineeId, title, kind } = await documentRecords.find(manager, { id: documentId });
      await traineeRecords.lock(manager, { id: traineeId });
      await manager.update(TraineeDocument, documentId, { verified: true });
      if (kind === 'safety_course') {
        await manager.update(
          Trainee,
          { id: traineeId, safetyCourseDoneAt: IsNull() },
          { safetyCourseDoneAt: this.clock.now() },
        );
      }
      await this.recordDocumentChange(manager, admin, {
        action: 'trainee.document_verified',
        summary: `Verified ${title}`,
        subjectId: traineeId,
      });
    });
  }

  async deleteDocument(admin: UserCaller, documentId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const { traineeId, title, fileId } = await documentRecords.find(manager, { id: documentId });
      await traineeRecords.lock(manager, { id: traineeId });
      await manager.delete(TraineeDocument, documentId);
      await deleteFile(manager, fileId);
      await this.recordDocumentChange(manager, admin, {
        action: 'trainee.document_deleted',
        summary: `Deleted ${title}`,
        subjectId: traineeId,
      });
    });
  }

  /** Audits the change and recomputes the locked trainee's `certificatesValidThrough`. */
  private async recordDocumentChange(
    manager: EntityManager,
    actor: Actor,
    change: Omit<AuditedChange, 'contractorId'>,
  ): Promise<void> {
    const certificates = await manager.findBy(TraineeDocument, {
      traineeId: change.subjectId,
      kind: 'certificate',
    });
    await manager.update(Trainee, change.subjectId, {
      certificatesValidThrough: getCertificatesValidThrough(certificates),
    });
    await this.audit.recordChange(manager, actor, { ...change, contractorId: null });
  }
}
