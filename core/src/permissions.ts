import type { ContractorStatus, UserRole } from './statuses.ts';

export interface ContractorStanding {
  status: ContractorStatus;
  hasSignedAgreement: boolean;
  hasPaymentMethod: boolean;
}

/** The facts about a signed-in user that decide access. `contractor` is null for admins. */
export interface Principal {
  role: UserRole;
  contractor: ContractorStanding | null;
}

/** Returns the user-facing reason for a refusal, or null when access is granted. */
type AccessRule = (principal: Principal) => string | null;

const LOCK_REASONS: Record<Exclude<ContractorStatus, 'approved'>, string> = {
  onboarding: 'This is locked until you finish setting up your shop.',
  pending_review: 'This is locked until an admin approves your account.',
  changes_requested: 'This is locked until you make the requested changes and are approved.',
  suspended: 'This is locked while your account is suspended.',
};

/** The access gate on jobs, timecards and invoices. */
export function getLockReason(contractor: ContractorStanding): string | null {
  if (contractor.status !== 'approved') return LOCK_REASONS[contractor.status];
  if (!contractor.hasSignedAgreement) return 'This is locked until the owner signs the agreement.';
  if (!contractor.hasPaymentMethod) return 'This is locked until the owner adds a payment method.';
  return null;
}

const CONTRACTORS_ONLY = 'This is only for contractor accounts.';

function checkActiveMember({ contractor }: Principal): string | null {
  return contractor ? getLockReason(contractor) : CONTRACTORS_ONLY;
}

function checkActiveMemberOrAdmin(principal: Principal): string | null {
  return principal.role === 'admin' ? null : checkActiveMember(principal);
}

function checkOwner({ role }: Principal): string | null {
  return role === 'owner' ? null : 'Only the shop owner can do this.';
}

/** A suspended shop's owner keeps access to invoices in order to pay what is owed. */
function checkInvoiceViewer(principal: Principal): string | null {
  const isSuspendedOwner =
    principal.role === 'owner' && principal.contractor?.status === 'suspended';
  return isSuspendedOwner ? null : checkActiveMemberOrAdmin(principal);
}

const ACCESS_RULES = {
  user: () => null,
  admin: ({ role }) => (role === 'admin' ? null : 'Only Wirehand admins can do this.'),
  member: ({ contractor }) => (contractor ? null : CONTRACTORS_ONLY),
  owner: checkOwner,
  activeOwner: (principal) => checkOwner(principal) ?? checkActiveMember(principal),
  activeMember: checkActiveMember,
  activeMemberOrAdmin: checkActiveMemberOrAdmin,
  invoiceViewer: checkInvoiceViewer,
  invoicePayer: (principal) => checkOwner(principal) ?? checkInvoiceViewer(principal),
} satisfies Record<string, AccessRule>;

export type UserAccess = keyof typeof ACCESS_RULES;

/** Applied by the server to each request and by the app to each screen. */
export function getAccessDenial(access: UserAccess, principal: Principal): string | null {
  const rule: AccessRule = ACCESS_RULES[access];
  return rule(principal);
}
