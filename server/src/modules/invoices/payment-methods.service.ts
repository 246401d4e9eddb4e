import { Injectable } from '@nestjs/common';
import type { RouteOutput } from '@wirehand/core';
import { DataSource, IsNull } from 'typeorm';
import type { MemberCaller } from '../../platform/access/caller.ts';
import { ConflictError } from '../../platform/http/errors.ts';
import { RateLimiter } from '../../platform/rate-limits/rate-limiter.ts';
import { CardProcessor, ignoreProcessorError } from '../../ports/card-processor.ts';
import { Contractor, contractorRecords } from '../accounts/contractor.entity.ts';
import { ContractorWriter } from '../contractors/contractor-writer.ts';

@Injectable()
export class PaymentMethodsService {
  // Anyone can sign up, so setups are limited to keep the sheet from being used to test stolen cards.
  private readonly setupLimiter: RateLimiter;

  constructor(
    private readonly dataSource: DataSource,
    private readonly processor: CardProcessor,
    private readonly contractorWriter: ContractorWriter,
  ) {
    this.setupLimiter = new RateLimiter(dataSource, {
      name: 'card-setups',
      maxAttempts: 20,
      windowMinutes: 60,
    });
  }

  async getPaymentMethod(contractorId: string): Promise<RouteOutput<'getPaymentMethod'>> {
    const { cardBrand: brand, cardLastFour: lastFour } = await contractorRecords.find(
      this.dataSource.manager,
      { id: contractorId },
    );
    return { card: brand && lastFour ? { brand, lastFour } : null };
  }

  async startCardSetup(contractorId: string): Promise<RouteOutput<'startCardSetup'>> {
    await this.setupLimiter.consumeAttempt(contractorId);
    const setup = await this.processor.createCardSetup(
      await this.findOrCreateCustomer(contractorId),
    );
    return { ...setup, publishableKey: this.processor.publishableKey };
  }

  async completeCardSetup(owner: MemberCaller, setupId: string): Promise<void> {
    const card = await this.processor.findSavedCard(setupId);
    const replacedPaymentMethodId = await this.dataSource.transaction(async (manager) => {
      const contractor = await contractorRecords.lock(manager, { id: owner.contractor.id });
      if (card?.customerId !== contractor.paymentCustomerId)
        throw new ConflictError("The card wasn't saved. Add it again.");
      if (card.paymentMethodId === contractor.paymentMethodId) return null;
      await this.contractorWriter.applyChange(manager, contractor, {
        actor: owner,
        action: 'contractor.card_saved',
        summary: 'Saved a card',
        values: {
          paymentMethodId: card.paymentMethodId,
          cardBrand: card.brand,
          cardLastFour: card.lastFour,
        },
      });
      return contractor.paymentMethodId;
    });
    // A card that stays attached is never charged, and is deleted with the customer.
    if (replacedPaymentMethodId)
      await ignoreProcessorError(this.processor.detachCard(replacedPaymentMethodId));
  }

  private async findOrCreateCustomer(contractorId: string): Promise<string> {
    const { manager } = this.dataSource;
    const contractor = await contractorRecords.find(manager, { id: contractorId });
    if (contractor.paymentCustomerId) return contractor.paymentCustomerId;
    if (!contractor.legalName)
      throw new ConflictError('Save your business profile before you add a card.');

    const paymentCustomerId = await this.processor.createCustomer({
      contractorId,
      name: contractor.legalName,
    });
    // Of two concurrent calls the first write wins, and both read it back.
    await manager.update(
      Contractor,
      { id: contractorId, paymentCustomerId: IsNull() },
      { paymentCustomerId },
    );
    return this.findOrCreateCustomer(contractorId);
  }
}
