import { Injectable } from '@nestjs/common';
import { DiscoveryService, MetadataScanner, Reflector } from '@nestjs/core';
import { DataSource } from 'typeorm';
import { Clock } from '../../ports/clock.ts';
import { runWithAdvisoryLock } from '../database/advisory-lock.ts';
import { processEach } from './process-each.ts';
import { SWEEP_METADATA, SWEEP_STAGES, type SweepStage } from './sweep.ts';

type SweepMethod = (now: Date) => Promise<void>;

export interface RegisteredSweep {
  name: string;
  stage: SweepStage;
  run: SweepMethod;
}

@Injectable()
export class SweepRunner {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
    private readonly reflector: Reflector,
  ) {}

  /** Runs every sweep, on one instance at a time. A failing sweep does not stop the others. */
  async runSweeps(): Promise<void> {
    await runWithAdvisoryLock(this.dataSource, 'sweeps', () => {
      const now = this.clock.now();
      return processEach(this.listSweeps(), (sweep) => sweep.run(now));
    });
  }

  /** Returns the methods marked with `@Sweep`, in stage order. */
  listSweeps(): RegisteredSweep[] {
    const sweeps: RegisteredSweep[] = [];
    for (const provider of this.discovery.getProviders()) {
      if (provider.isNotMetatype || !provider.instance) continue;
      const instance = provider.instance as Record<string, SweepMethod>;
      for (const name of this.scanner.getAllMethodNames(
        Object.getPrototypeOf(instance) as object,
      )) {
        const method = instance[name];
        const stage = method && this.reflector.get<SweepStage | undefined>(SWEEP_METADATA, method);
        if (stage) sweeps.push({ name, stage, run: method.bind(instance) });
      }
    }
    return SWEEP_STAGES.flatMap((stage) => sweeps.filter((sweep) => sweep.stage === stage));
  }
}
