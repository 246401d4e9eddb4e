import { Injectable } from '@nestjs/common';
import {
  findUnfinishedStep,
  getShopName,
  isApplicationOpen,
  type ParsedInput,
  type Shop,
} from '@wirehand/core';
import { DataSource } from 'typeorm';
import type { MemberCaller } from '../../platform/access/caller.ts';
import { ConflictError, InvalidInputError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { type Contractor, contractorRecords } from '../accounts/contractor.entity.ts';
import { ContractorWriter } from './contractor-writer.ts';
import { assertFutureExpiry, isLicenseExpired } from './license-checks.ts';
import { buildShopView } from './shop-view.ts';

type Profile = ParsedInput<'saveShopProfile'>;

const IDENTITY_CHANGED_NOTE =
  'Your legal name or license number changed. Sign the agreement again and resubmit.';

function toCanonicalTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new InvalidInputError({ timeZone: 'Choose a time zone from the list.' });
  }
}

/** A changed legal name or license number voids the signature and, once submitted, the review. */
function getIdentityChangeValues(contractor: Contractor, profile: Profile): Partial<Contractor> {
  if (contractor.legalName === profile.legalName && contractor.licenseNo === profile.licenseNo)
    return {};
  if (contractor.status === 'suspended')
    throw new ConflictError(
      'Message support to change your legal name or license number while suspended.',
    );
  const voidedSignature = { agreementSignedAt: null, agreementVersion: null };
  if (isApplicationOpen(contractor.status)) return voidedSignature;
  return { ...voidedSignature, status: 'changes_requested', reviewNote: IDENTITY_CHANGED_NOTE };
}

@Injectable()
export class ShopProfileService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly contractorWriter: ContractorWriter,
  ) {}

  async getShop(contractorId: string): Promise<Shop> {
    const { manager } = this.dataSource;
    return buildShopView(manager, await contractorRecords.find(manager, { id: contractorId }));
  }

  async saveProfile(owner: MemberCaller, profile: Profile): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const contractor = await contractorRecords.lock(manager, { id: owner.contractor.id });
      if (isApplicationOpen(contractor.status)) {
        assertFutureExpiry(profile.licenseExpiry, this.clock.now());
      } else if (profile.licenseExpiry !== contractor.licenseExpiry) {
        throw new ConflictError('Submit a license renewal to change the expiry date.');
      }
      await this.contractorWriter.applyChange(manager, contractor, {
        actor: owner,
        action: 'contractor.profile_saved',
        summary: 'Saved the business profile',
        values: {
          ...profile,
          timeZone: toCanonicalTimeZone(profile.timeZone),
          ...getIdentityChangeValues(contractor, profile),
        },
      });
    });
  }

  async submitShop(owner: MemberCaller): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const contractor = await contractorRecords.lock(manager, { id: owner.contractor.id });
      if (contractor.status === 'pending_review') return;
      if (!isApplicationOpen(contractor.status))
        throw new ConflictError('Your account has already been reviewed.');
      const unfinishedStep = findUnfinishedStep(await buildShopView(manager, contractor));
      if (unfinishedStep)
        throw new ConflictError(`Finish the ${unfinishedStep} step before you submit.`);
      if (isLicenseExpired(contractor.licenseExpiry, this.clock.now()))
        throw new ConflictError('Your license has expired. Update it in the profile step.');

      await this.contractorWriter.applyChange(manager, contractor, {
        actor: owner,
        action: 'contractor.submitted',
        summary: 'Submitted for review',
        values: {
          status: 'pending_review',
          reviewNote: null,
          submittedAt: this.clock.now(),
          licenseReminderDays: null,
        },
        adminNotification: {
          title: `${getShopName(contractor)} is ready for review`,
          body: 'Check the license and the signed agreement.',
        },
      });
    });
  }
}
