import { Injectable } from '@nestjs/common';
import {
  DOCUMENT_KINDS,
  type DocumentKind,
  type FileContent,
  type ParsedInput,
  type RouteOutput,
} from '@wirehand/core';
import { DataSource, In, IsNull, Not } from 'typeorm';
import {
  getTenantScope,
  type MemberCaller,
  type UserCaller,
} from '../../platform/access/caller.ts';
import { NotFoundError } from '../../platform/http/errors.ts';
import { readFileContent } from '../files/file-store.ts';
import { documentRecords } from '../trainees/trainee-document.entity.ts';
import { TraineeDocumentsService } from '../trainees/trainee-documents.service.ts';
import { toTraineeSummary } from '../trainees/trainee-reader.ts';
import { traineeRecords } from '../trainees/trainee.entity.ts';
import { Assignment } from './assignment.entity.ts';
import { TraineePreference } from './trainee-preference.entity.ts';

function getViewableKinds(caller: UserCaller): readonly DocumentKind[] {
  return caller.role === 'admin' ? DOCUMENT_KINDS : ['certificate', 'safety_course'];
}

/** What a shop may see and say about the trainees on its own jobs. */
@Injectable()
export class ShopTraineesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly documents: TraineeDocumentsService,
  ) {}

  async getCredentials(
    caller: UserCaller,
    traineeId: string,
  ): Promise<RouteOutput<'getTraineeCredentials'>> {
    await this.assertTraineeVisible(caller, traineeId);
    const { id, name, eligibility, safetyCourseDoneOn } = toTraineeSummary(
      await traineeRecords.find(this.dataSource.manager, { id: traineeId }),
    );
    return {
      id,
      name,
      eligibility,
      safetyCourseDoneOn,
      documents: await this.documents.listDocuments(traineeId, getViewableKinds(caller)),
    };
  }

  async downloadDocument(caller: UserCaller, documentId: string): Promise<FileContent> {
    const { manager } = this.dataSource;
    const document = await documentRecords.find(manager, {
      id: documentId,
      kind: In(getViewableKinds(caller)),
    });
    await this.assertTraineeVisible(caller, document.traineeId);
    return readFileContent(manager, document.fileId);
  }

  async setPreference(
    member: MemberCaller,
    { traineeId, preference }: ParsedInput<'setTraineePreference'>,
  ): Promise<void> {
    await this.assertTraineeVisible(member, traineeId);
    const key = { contractorId: member.contractor.id, traineeId };
    if (preference)
      await this.dataSource.manager.upsert(TraineePreference, { ...key, kind: preference }, [
        'contractorId',
        'traineeId',
      ]);
    else await this.dataSource.manager.delete(TraineePreference, key);
  }

  private async assertTraineeVisible(caller: UserCaller, traineeId: string): Promise<void> {
    if (caller.role === 'admin') return;
    const scope = { traineeId, ...getTenantScope(caller) };
    const isOnShopJob = await this.dataSource.manager.existsBy(Assignment, [
      { ...scope, status: 'offered' },
      { ...scope, acceptedAt: Not(IsNull()) },
    ]);
    if (!isOnShopJob) throw new NotFoundError('trainee');
  }
}
