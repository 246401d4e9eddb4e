import type { z } from 'zod';
import { accountRoutes } from './accounts.ts';
import { companionRoutes } from './companion.ts';
import { contractorRoutes } from './contractors.ts';
import { deletionRoutes } from './deletion.ts';
import { invoiceRoutes } from './invoices.ts';
import { jobRoutes } from './jobs.ts';
import { matchingRoutes } from './matching.ts';
import { messageRoutes } from './messages.ts';
import { notificationRoutes } from './notifications.ts';
import { overviewRoutes } from './overview.ts';
import { paymentMethodRoutes } from './payment-methods.ts';
import { payrollRoutes } from './payroll.ts';
import { systemRoutes } from './system.ts';
import { teamRoutes } from './team.ts';
import { timecardRoutes } from './timecards.ts';
import { traineeRoutes } from './trainees.ts';

// Spelled out because the inferred type exceeds the size that tsc serializes.
type Routes = typeof accountRoutes &
  typeof contractorRoutes &
  typeof teamRoutes &
  typeof traineeRoutes &
  typeof systemRoutes &
  typeof jobRoutes &
  typeof matchingRoutes &
  typeof messageRoutes &
  typeof notificationRoutes &
  typeof companionRoutes &
  typeof timecardRoutes &
  typeof invoiceRoutes &
  typeof paymentMethodRoutes &
  typeof payrollRoutes &
  typeof overviewRoutes &
  typeof deletionRoutes;

/** Every API route by name. The server, the app's client and the OpenAPI document derive from it. */
export const routes: Routes = {
  ...accountRoutes,
  ...contractorRoutes,
  ...teamRoutes,
  ...traineeRoutes,
  ...systemRoutes,
  ...jobRoutes,
  ...matchingRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...companionRoutes,
  ...timecardRoutes,
  ...invoiceRoutes,
  ...paymentMethodRoutes,
  ...payrollRoutes,
  ...overviewRoutes,
  ...deletionRoutes,
};

export type RouteName = keyof Routes;

/** What a client passes. */
export type RouteInput<Name extends RouteName> = z.input<Routes[Name]['input']>;

/** What a handler receives, after validation and defaults. */
export type ParsedInput<Name extends RouteName> = z.output<Routes[Name]['input']>;

export interface FileContent {
  name: string;
  contentType: string;
  content: Uint8Array;
}

export type RouteOutput<Name extends RouteName> = Routes[Name]['output'] extends 'file'
  ? FileContent
  : Routes[Name]['output'] extends 'none'
    ? unknown
    : z.output<Routes[Name]['output']>;
