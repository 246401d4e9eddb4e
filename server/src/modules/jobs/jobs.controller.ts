import { Controller } from '@nestjs/common';
import type { FileContent, ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type MemberCaller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { JobInterruptionsService } from './job-interruptions.service.ts';
import { JobPostingService } from './job-posting.service.ts';
import { JobReader } from './job-reader.ts';
import { ShopTraineesService } from './shop-trainees.service.ts';

@Controller()
export class JobsController {
  constructor(
    private readonly reader: JobReader,
    private readonly posting: JobPostingService,
    private readonly interruptions: JobInterruptionsService,
    private readonly shopTrainees: ShopTraineesService,
  ) {}

  @Endpoint('listJobs')
  listJobs(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'listJobs'>,
  ): Promise<RouteOutput<'listJobs'>> {
    return this.reader.listJobs(caller, input);
  }

  @Endpoint('getJob')
  getJob(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'getJob'>,
  ): Promise<RouteOutput<'getJob'>> {
    return this.reader.getJob(caller, input.jobId);
  }

  @Endpoint('saveJob')
  saveJob(@Caller() caller: MemberCaller, @Input() input: ParsedInput<'saveJob'>): Promise<void> {
    return this.posting.saveJob(caller, input);
  }

  @Endpoint('deleteDraftJob')
  deleteDraftJob(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'deleteDraftJob'>,
  ): Promise<void> {
    return this.posting.deleteDraft(caller, input.jobId);
  }

  @Endpoint('cancelJob')
  cancelJob(@Caller() caller: UserCaller, @Input() input: ParsedInput<'cancelJob'>): Promise<void> {
    return this.interruptions.cancelJob(caller, input.jobId);
  }

  @Endpoint('reportNoShow')
  reportNoShow(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'reportNoShow'>,
  ): Promise<void> {
    return this.interruptions.reportNoShow(caller, input);
  }

  @Endpoint('endAssignment')
  endAssignment(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'endAssignment'>,
  ): Promise<void> {
    return this.interruptions.endAssignment(caller, input);
  }

  @Endpoint('getTraineeCredentials')
  getTraineeCredentials(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'getTraineeCredentials'>,
  ): Promise<RouteOutput<'getTraineeCredentials'>> {
    return this.shopTrainees.getCredentials(caller, input.traineeId);
  }

  @Endpoint('downloadTraineeDocument')
  downloadTraineeDocument(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'downloadTraineeDocument'>,
  ): Promise<FileContent> {
    return this.shopTrainees.downloadDocument(caller, input.documentId);
  }

  @Endpoint('setTraineePreference')
  setTraineePreference(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'setTraineePreference'>,
  ): Promise<void> {
    return this.shopTrainees.setPreference(caller, input);
  }
}
