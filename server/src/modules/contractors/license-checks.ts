import { getShopName, toSiteDate } from '@wirehand/core';
import { type EntityManager, Not } from 'typeorm';
import { acquireTransactionLock } from '../../platform/database/advisory-lock.ts';
import { ConflictError, InvalidInputError } from '../../platform/http/errors.ts';
import { Contractor } from '../accounts/contractor.entity.ts';

/** A license is valid through its expiry date, in site time. */
export function isLicenseExpired(licenseExpiry: string | null, now: Date): boolean {
  return licenseExpiry === null || licenseExpiry < toSiteDate(now);
}

export function assertFutureExpiry(licenseExpiry: string, now: Date): void {
  if (isLicenseExpired(licenseExpiry, now))
    throw new InvalidInputError({
      licenseExpiry: 'This date has passed. Enter the expiry of a current license.',
    });
}

/** Refuses to approve a second holder of one license number. */
export async function assertSoleLicenseHolder(
  manager: EntityManager,
  { id, licenseNo }: Contractor,
): Promise<void> {
  if (licenseNo === null) return;
  await acquireTransactionLock(manager, `license ${licenseNo}`);
  const holder = await manager.findOneBy(Contractor, {
    licenseNo,
    status: 'approved',
    id: Not(id),
  });
  if (holder)
    throw new ConflictError(
      `${getShopName(holder)} is already approved with this license number. Suspend that account first.`,
    );
}
