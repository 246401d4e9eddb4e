import { type EntityManager, Not } from 'typeorm';
import { AuditEntry } from '../../platform/audit/audit-entry.entity.ts';
import { Contractor } from '../accounts/contractor.entity.ts';
import { Invite } from '../accounts/invite.entity.ts';
import { StoredFile } from '../files/stored-file.entity.ts';
import { Invoice } from '../invoices/invoice.entity.ts';
import { Assignment } from '../jobs/assignment.entity.ts';
import { Job } from '../jobs/job.entity.ts';
import { TraineePreference } from '../jobs/trainee-preference.entity.ts';
import { Thread } from '../messages/thread.entity.ts';
import { AdminAlert } from '../notifications/admin-alert.entity.ts';

/** Erases a shop's data, except its invoices, signed agreements, and time and pay records. */
export async function eraseShop(
  manager: EntityManager,
  contractorId: string,
  now: Date,
): Promise<void> {
  await manager.update(Contractor, contractorId, {
    status: 'suspended',
    suspensionCause: 'admin',
    deletedAt: now,
    licenseNo: null,
    licenseExpiry: null,
    licenseFileId: null,
    renewalExpiry: null,
    renewalFileId: null,
    renewalRejectionNote: null,
    address: null,
    phone: null,
    reviewNote: null,
  });
  await manager.delete(Thread, { contractorId });
  await manager.delete(StoredFile, { contractorId });
  await manager.delete(Invite, { contractorId });
  await manager.delete(AdminAlert, { contractorId });
  await manager.delete(TraineePreference, { contractorId });
  await manager.delete(Job, { contractorId, status: 'draft' });

  // Free text can hold names and phone numbers.
  await manager.update(Job, { contractorId }, { siteContact: '', details: '', notes: '', ppe: '' });
  await manager.update(Assignment, { contractorId }, { endReason: null });
  await manager.update(AuditEntry, { contractorId }, { note: null });

  // The debt stays, but there is no one to remind.
  await manager.update(Invoice, { contractorId, status: Not('paid') }, { remindAt: null });
}
