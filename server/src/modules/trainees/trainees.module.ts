import { Module } from '@nestjs/common';
import { TimeOff } from './time-off.entity.ts';
import { TraineeAuthenticator } from './trainee-authenticator.ts';
import { TraineeDocument } from './trainee-document.entity.ts';
import { TraineeDocumentsController } from './trainee-documents.controller.ts';
import { TraineeDocumentsService } from './trainee-documents.service.ts';
import { TraineeReader } from './trainee-reader.ts';
import { Trainee } from './trainee.entity.ts';
import { TraineesController } from './trainees.controller.ts';
import { TraineesService } from './trainees.service.ts';

export const traineeEntities = [TimeOff, TraineeDocument, Trainee];

@Module({
  controllers: [TraineeDocumentsController, TraineesController],
  providers: [TraineeAuthenticator, TraineeDocumentsService, TraineeReader, TraineesService],
  exports: [TraineeAuthenticator, TraineeDocumentsService],
})
export class TraineesModule {}
