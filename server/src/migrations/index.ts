import { CreatePlatform1799366400000 } from './1799366400000-create-platform.ts';
import { CreateFiles1799366400001 } from './1799366400001-create-files.ts';
import { CreateNotifications1799366400002 } from './1799366400002-create-notifications.ts';
import { CreateAccounts1799366400003 } from './1799366400003-create-accounts.ts';
import { CreateContractors1799366400004 } from './1799366400004-create-contractors.ts';
import { CreateTrainees1799366400005 } from './1799366400005-create-trainees.ts';
import { CreateJobs1799366400006 } from './1799366400006-create-jobs.ts';
import { CreateMessages1799366400007 } from './1799366400007-create-messages.ts';
import { CreateTimecards1799366400008 } from './1799366400008-create-timecards.ts';
import { CreateInvoices1799366400009 } from './1799366400009-create-invoices.ts';
import { CreatePayroll1799366400010 } from './1799366400010-create-payroll.ts';

export const migrations = [
  CreatePlatform1799366400000,
  CreateFiles1799366400001,
  CreateNotifications1799366400002,
  CreateAccounts1799366400003,
  CreateContractors1799366400004,
  CreateTrainees1799366400005,
  CreateJobs1799366400006,
  CreateMessages1799366400007,
  CreateTimecards1799366400008,
  CreateInvoices1799366400009,
  CreatePayroll1799366400010,
];
