import type { Provider } from '@nestjs/common';
import type { Geocoder } from '@wirehand/core';
import { CardProcessor } from './card-processor.ts';
import { Clock } from './clock.ts';
import { Mailer } from './mailer.ts';

/** The injection token of the `Geocoder`. */
export const GEOCODER = Symbol('Geocoder');

/** The external dependencies that an entry point passes to `createServer`. */
export interface ServerAdapters {
  clock: Clock;
  mailer: Mailer;
  geocoder: Geocoder;
  cardProcessor: CardProcessor;
}

export function createAdapterProviders(adapters: ServerAdapters): Provider[] {
  return [
    { provide: Clock, useValue: adapters.clock },
    { provide: Mailer, useValue: adapters.mailer },
    { provide: GEOCODER, useValue: adapters.geocoder },
    { provide: CardProcessor, useValue: adapters.cardProcessor },
  ];
}
