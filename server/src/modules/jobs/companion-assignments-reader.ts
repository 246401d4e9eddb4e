import { Injectable } from '@nestjs/common';
import { companionJobSchema, type Page, type ParsedInput, type RouteOutput } from '@wirehand/core';
import { DataSource } from 'typeorm';
import { mapPage, readPage } from '../../platform/database/pagination.ts';
import { selectColumns } from '../../platform/database/query-helpers.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { Assignment } from './assignment.entity.ts';
import { Job } from './job.entity.ts';

type OwnAssignment = RouteOutput<'listOwnAssignments'>['items'][number];
type OwnAssignmentRow = Omit<OwnAssignment, 'job'> & OwnAssignment['job'];

@Injectable()
export class CompanionAssignmentsReader {
  constructor(private readonly dataSource: DataSource) {}

  async listOwnAssignments(
    traineeId: string,
    input: ParsedInput<'listOwnAssignments'>,
  ): Promise<Page<OwnAssignment>> {
    const builder = this.dataSource
      .createQueryBuilder(Assignment, 'assignment')
      .innerJoin(Job, 'job', 'job.id = assignment.jobId')
      .innerJoin(Contractor, 'contractor', 'contractor.id = job.contractorId')
      .select(selectColumns('assignment', ['id', 'status']))
      .addSelect(selectColumns('job', companionJobSchema.keyof().options))
      .addSelect('contractor.legalName', 'contractorName')
      .where({ traineeId, ...(input.status && { status: input.status }) });
    const page = await readPage<OwnAssignmentRow>(builder, input, {
      direction: 'DESC',
      key: { 'assignment.offeredAt': 'instant', 'assignment.id': 'uuid' },
    });
    return mapPage(page, ({ id, status, contractorName, ...job }) => ({
      id,
      status,
      contractorName,
      job,
    }));
  }
}
