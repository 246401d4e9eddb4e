import { createParamDecorator } from '@nestjs/common';
import type { ContractorStanding, Principal } from '@wirehand/core';
import type { FastifyRequest } from 'fastify';
import { NotFoundError } from '../http/errors.ts';

export interface UserCaller extends Principal {
  userId: string;
  sessionId: string;
  email: string;
  /** The name shown in histories and messages. */
  displayName: string;
  contractor: (ContractorStanding & { id: string }) | null;
}

/** The caller of a route whose access admits only owners and staff. */
export interface MemberCaller extends UserCaller {
  contractor: NonNullable<UserCaller['contractor']>;
}

export interface TraineeCaller {
  traineeId: string;
  displayName: string;
}

export interface AuthenticatedRequest extends FastifyRequest {
  caller?: UserCaller | TraineeCaller;
}

/** Injects the caller that `AccessGuard` authenticated. */
export const Caller = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().caller,
);

/** Returns the `where` condition that limits a member to their own shop. Admins are not limited. */
export function getTenantScope(caller: UserCaller): { contractorId?: string } {
  if (caller.role === 'admin') return {};
  if (!caller.contractor)
    throw new Error(`User ${caller.userId} has role ${caller.role} but no contractor`);
  return { contractorId: caller.contractor.id };
}

/** Answers 404 when a member names a shop other than their own. */
export function assertShopAccess(caller: UserCaller, contractorId: string): void {
  if (caller.role !== 'admin' && caller.contractor?.id !== contractorId)
    throw new NotFoundError('shop');
}
