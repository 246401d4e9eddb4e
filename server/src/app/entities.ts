import { accountEntities } from '../modules/accounts/accounts.module.ts';
import { contractorEntities } from '../modules/contractors/contractors.module.ts';
import { fileEntities } from '../modules/files/files.module.ts';
import { invoiceEntities } from '../modules/invoices/invoices.module.ts';
import { jobEntities } from '../modules/jobs/jobs.module.ts';
import { messageEntities } from '../modules/messages/messages.module.ts';
import { notificationEntities } from '../modules/notifications/notifications.module.ts';
import { payrollEntities } from '../modules/payroll/payroll.module.ts';
import { timecardEntities } from '../modules/timecards/timecards.module.ts';
import { traineeEntities } from '../modules/trainees/trainees.module.ts';
import { platformEntities } from '../platform/platform.module.ts';

export const entities = [
  ...platformEntities,
  ...fileEntities,
  ...notificationEntities,
  ...accountEntities,
  ...contractorEntities,
  ...traineeEntities,
  ...jobEntities,
  ...messageEntities,
  ...timecardEntities,
  ...invoiceEntities,
  ...payrollEntities,
];
