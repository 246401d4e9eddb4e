import { Controller } from '@nestjs/common';
import type { ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type TraineeCaller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { Upload, type UploadedFile } from '../../platform/http/upload.ts';
import { TraineeDocumentsService } from './trainee-documents.service.ts';

@Controller()
export class TraineeDocumentsController {
  constructor(private readonly documents: TraineeDocumentsService) {}

  @Endpoint('uploadTraineeDocument')
  uploadTraineeDocument(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'uploadTraineeDocument'>,
    @Upload() upload: UploadedFile,
  ): Promise<RouteOutput<'uploadTraineeDocument'>> {
    return this.documents.uploadDocument(caller, input, upload);
  }

  @Endpoint('verifyTraineeDocument')
  verifyTraineeDocument(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'verifyTraineeDocument'>,
  ): Promise<void> {
    return this.documents.verifyDocument(caller, input.documentId);
  }

  @Endpoint('deleteTraineeDocument')
  deleteTraineeDocument(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'deleteTraineeDocument'>,
  ): Promise<void> {
    return this.documents.deleteDocument(caller, input.documentId);
  }

  @Endpoint('listOwnDocuments')
  listOwnDocuments(@Caller() caller: TraineeCaller): Promise<RouteOutput<'listOwnDocuments'>> {
    return this.documents.listDocuments(caller.traineeId, []);
  }

  @Endpoint('uploadOwnDocument')
  uploadOwnDocument(
    @Caller() caller: TraineeCaller,
    @Input() input: ParsedInput<'uploadOwnDocument'>,
    @Upload() upload: UploadedFile,
  ): Promise<RouteOutput<'uploadOwnDocument'>> {
    return this.documents.uploadDocument(caller, { ...input, traineeId: caller.traineeId }, upload);
  }
}
