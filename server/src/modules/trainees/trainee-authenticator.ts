import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { formatTraineeName } from '@wirehand/core';
import { DataSource } from 'typeorm';
import type { TraineeCaller } from '../../platform/access/caller.ts';
import { Trainee } from './trainee.entity.ts';

export function hashTraineeToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

@Injectable()
export class TraineeAuthenticator {
  constructor(private readonly dataSource: DataSource) {}

  async authenticateToken(token: string): Promise<TraineeCaller | null> {
    const trainee = await this.dataSource.manager.findOneBy(Trainee, {
      tokenHash: hashTraineeToken(token),
    });
    return trainee && { traineeId: trainee.id, displayName: formatTraineeName(trainee) };
  }
}
