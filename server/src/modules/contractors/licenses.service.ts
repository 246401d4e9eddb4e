import { Injectable } from '@nestjs/common';
import {
  appPaths,
  type FileContent,
  formatDate,
  getShopName,
  isApplicationOpen,
  type ParsedInput,
} from '@wirehand/core';
import { DataSource } from 'typeorm';
import {
  assertShopAccess,
  type MemberCaller,
  type UserCaller,
} from '../../platform/access/caller.ts';
import { ConflictError, NotFoundError } from '../../platform/http/errors.ts';
import type { UploadedFile } from '../../platform/http/upload.ts';
import { Clock } from '../../ports/clock.ts';
import { contractorRecords } from '../accounts/contractor.entity.ts';
import { deleteFile, readFileContent, saveFile } from '../files/file-store.ts';
import { prepareUpload } from '../files/prepare-upload.ts';
import { APPROVED_VALUES, ContractorWriter } from './contractor-writer.ts';
import { assertFutureExpiry, assertSoleLicenseHolder, isLicenseExpired } from './license-checks.ts';

const NO_RENEWAL = { renewalExpiry: null, renewalFileId: null };

/** License files and renewals. */
@Injectable()
export class LicensesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly contractorWriter: ContractorWriter,
  ) {}

  async uploadLicense(owner: MemberCaller, upload: UploadedFile): Promise<void> {
    const file = await prepareUpload(upload);
    await this.dataSource.transaction(async (manager) => {
      const contractor = await contractorRecords.lock(manager, { id: owner.contractor.id });
      if (!isApplicationOpen(contractor.status))
        throw new ConflictError('Submit a renewal to replace the license on file.');
      const licenseFileId = await saveFile(manager, file, {
        contractorId: contractor.id,
        createdAt: this.clock.now(),
      });
      await this.contractorWriter.applyChange(manager, contractor, {
        actor: owner,
        action: 'contractor.license_uploaded',
        summary: 'Uploaded the license',
        values: { licenseFileId },
      });
      await deleteFile(manager, contractor.licenseFileId);
    });
  }

  async submitRenewal(
    owner: MemberCaller,
    renewalExpiry: string,
    upload: UploadedFile,
  ): Promise<void> {
    assertFutureExpiry(renewalExpiry, this.clock.now());
    const file = await prepareUpload(upload);
    await this.dataSource.transaction(async (manager) => {
      const contractor = await contractorRecords.lock(manager, { id: owner.contractor.id });
      if (isApplicationOpen(contractor.status))
        throw new ConflictError('Update the license in your application instead.');
      const renewalFileId = await saveFile(manager, file, {
        contractorId: contractor.id,
        createdAt: this.clock.now(),
      });
      await this.contractorWriter.applyChange(manager, contractor, {
        actor: owner,
        action: 'contractor.renewal_submitted',
        summary: `Submitted a renewal through ${formatDate(renewalExpiry)}`,
        values: { renewalFileId, renewalExpiry, renewalRejectionNote: null },
        adminNotification: {
          title: `${getShopName(contractor)} renewed its license`,
          body: 'Check the new file and its expiry date.',
        },
      });
      await deleteFile(manager, contractor.renewalFileId);
    });
  }

  async approveRenewal(
    admin: UserCaller,
    { contractorId, licenseExpiry }: ParsedInput<'approveLicenseRenewal'>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const contractor = await contractorRecords.lock(manager, { id: contractorId });
      if (contractor.renewalExpiry !== licenseExpiry)
        throw new ConflictError('This renewal was replaced or already reviewed.');
      if (isLicenseExpired(licenseExpiry, this.clock.now()))
        throw new ConflictError(
          'The renewed license has expired too. Reject it and ask for a current one.',
        );
      const liftsSuspension = contractor.suspensionCause === 'license_expired';
      if (liftsSuspension) await assertSoleLicenseHolder(manager, contractor);

      await this.contractorWriter.applyChange(manager, contractor, {
        actor: admin,
        action: 'contractor.renewal_approved',
        summary: 'Approved the license renewal',
        values: {
          ...NO_RENEWAL,
          licenseExpiry,
          licenseFileId: contractor.renewalFileId,
          licenseReminderDays: null,
          ...(liftsSuspension && APPROVED_VALUES),
        },
        ownerNotification: {
          category: 'license',
          title: 'Your license renewal is approved',
          body: `Your license is on file through ${formatDate(licenseExpiry)}.${liftsSuspension ? ' Your account is active again.' : ''}`,
          link: appPaths.license,
        },
      });
      await deleteFile(manager, contractor.licenseFileId);
    });
  }

  async rejectRenewal(
    admin: UserCaller,
    { contractorId, note }: ParsedInput<'rejectLicenseRenewal'>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const contractor = await contractorRecords.lock(manager, { id: contractorId });
      if (!contractor.renewalFileId) throw new ConflictError('This renewal was already reviewed.');
      await this.contractorWriter.applyChange(manager, contractor, {
        actor: admin,
        action: 'contractor.renewal_rejected',
        summary: 'Rejected the license renewal',
        note,
        values: { ...NO_RENEWAL, renewalRejectionNote: note },
        ownerNotification: {
          category: 'license',
          title: 'Your license renewal needs another look',
          body: note,
          link: appPaths.license,
        },
      });
      await deleteFile(manager, contractor.renewalFileId);
    });
  }

  async downloadLicense(
    caller: UserCaller,
    { contractorId, fileId }: ParsedInput<'downloadLicense'>,
  ): Promise<FileContent> {
    assertShopAccess(caller, contractorId);
    const { manager } = this.dataSource;
    const { licenseFileId, renewalFileId } = await contractorRecords.find(manager, {
      id: contractorId,
    });
    if (fileId !== licenseFileId && fileId !== renewalFileId) throw new NotFoundError('file');
    return readFileContent(manager, fileId);
  }
}
