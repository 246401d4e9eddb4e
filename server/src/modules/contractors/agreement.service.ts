import { Injectable } from '@nestjs/common';
import type { FileContent, ParsedInput } from '@wirehand/core';
import { DataSource, IsNull } from 'typeorm';
import {
  getTenantScope,
  type MemberCaller,
  type UserCaller,
} from '../../platform/access/caller.ts';
import { ConflictError, NotFoundError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { contractorRecords } from '../accounts/contractor.entity.ts';
import { User } from '../accounts/user.entity.ts';
import { AGREEMENT_FILE, renderAgreementPdf } from './agreement-pdf.ts';
import { AGREEMENT, AGREEMENT_TEXT_HASH } from './agreement-text.ts';
import { ContractorWriter } from './contractor-writer.ts';
import { Signature } from './signature.entity.ts';

@Injectable()
export class AgreementService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly contractorWriter: ContractorWriter,
  ) {}

  async signAgreement(
    owner: MemberCaller,
    { version, signerName }: ParsedInput<'signAgreement'>,
    ipAddress: string,
  ): Promise<void> {
    if (version !== AGREEMENT.version)
      throw new ConflictError('The agreement has changed. Read the new version before you sign.');
    await this.dataSource.transaction(async (manager) => {
      const contractor = await contractorRecords.lock(manager, { id: owner.contractor.id });
      if (!contractor.legalName)
        throw new ConflictError('Save your business profile before you sign.');
      if (contractor.agreementSignedAt) return;

      const signature = {
        contractorId: contractor.id,
        revision: (await manager.countBy(Signature, { contractorId: contractor.id })) + 1,
        userId: owner.userId,
        email: owner.email,
        signerName,
        ipAddress,
        agreementVersion: version,
        textHash: AGREEMENT_TEXT_HASH,
        signedAt: this.clock.now(),
      };
      await manager.insert(Signature, {
        ...signature,
        pdf: await renderAgreementPdf(contractor, signature),
      });
      await manager.update(User, { id: owner.userId, name: IsNull() }, { name: signerName });
      await this.contractorWriter.applyChange(manager, contractor, {
        actor: owner,
        action: 'contractor.agreement_signed',
        summary: `Signed version ${version} of the agreement`,
        values: { agreementSignedAt: signature.signedAt, agreementVersion: version },
      });
    });
  }

  async downloadAgreement(caller: UserCaller, signatureId: string): Promise<FileContent> {
    const signature = await this.dataSource.manager.findOne(Signature, {
      where: { id: signatureId, ...getTenantScope(caller) },
      select: { pdf: true },
    });
    if (!signature) throw new NotFoundError('agreement');
    return { ...AGREEMENT_FILE, content: signature.pdf };
  }
}
