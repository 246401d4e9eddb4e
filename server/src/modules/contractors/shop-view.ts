import {
  buildRouteRequest,
  type FileReference,
  routes,
  type Shop,
  toSiteTimestamp,
} from '@wirehand/core';
import type { EntityManager } from 'typeorm';
import type { Contractor } from '../accounts/contractor.entity.ts';
import { describeFile } from '../files/file-store.ts';
import { AGREEMENT_FILE } from './agreement-pdf.ts';
import { Signature } from './signature.entity.ts';

function describeLicense(
  manager: EntityManager,
  contractorId: string,
  fileId: string,
): Promise<FileReference> {
  return describeFile(
    manager,
    fileId,
    buildRouteRequest(routes.downloadLicense, { contractorId, fileId }),
  );
}

async function readLatestSignature(
  manager: EntityManager,
  contractorId: string,
): Promise<Shop['signature']> {
  const signature = await manager.findOne(Signature, {
    where: { contractorId },
    order: { revision: 'DESC' },
  });
  if (!signature) return null;
  return {
    signerName: signature.signerName,
    signedAt: toSiteTimestamp(signature.signedAt),
    version: signature.agreementVersion,
    file: {
      ...AGREEMENT_FILE,
      url: buildRouteRequest(routes.downloadAgreement, { signatureId: signature.id }).url,
    },
  };
}

export async function buildShopView(manager: EntityManager, contractor: Contractor): Promise<Shop> {
  const { id, licenseFileId, renewalFileId, renewalExpiry } = contractor;
  return {
    id,
    legalName: contractor.legalName,
    licenseNo: contractor.licenseNo,
    licenseExpiry: contractor.licenseExpiry,
    address: contractor.address,
    phone: contractor.phone,
    timeZone: contractor.timeZone,
    status: contractor.status,
    reviewNote: contractor.reviewNote,
    suspensionCause: contractor.suspensionCause,
    submittedAt: toSiteTimestamp(contractor.submittedAt),
    hasPaymentMethod: contractor.paymentMethodId !== null,
    licenseFile: licenseFileId ? await describeLicense(manager, id, licenseFileId) : null,
    renewal:
      renewalFileId && renewalExpiry
        ? { licenseExpiry: renewalExpiry, file: await describeLicense(manager, id, renewalFileId) }
        : null,
    renewalRejectionNote: contractor.renewalRejectionNote,
    signature: contractor.agreementSignedAt ? await readLatestSignature(manager, id) : null,
  };
}
