import { z } from 'zod';
import { CONTRACTOR_STATUSES, SUSPENSION_CAUSES } from '../statuses.ts';
import {
  createPageSchema,
  emptySchema,
  fileReferenceSchema,
  historyEntrySchema,
  timestampSchema,
} from './common.ts';
import {
  createTextField,
  dateField,
  idField,
  pageFields,
  phoneField,
  searchField,
} from './fields.ts';
import type { Route } from './route.ts';

const LICENSE_NUMBER_MESSAGE = 'Enter the license number: 1 to 8 digits.';

const licenseNumberField = z
  .string(LICENSE_NUMBER_MESSAGE)
  // Leading zeros are dropped so that one license cannot be registered under two spellings.
  .overwrite((text) => text.replace(/[\s#]/g, '').replace(/^(C-?10[-:]?)?0*/i, ''))
  .regex(/^\d{1,8}$/, LICENSE_NUMBER_MESSAGE);

const noteField = createTextField({
  maxLength: 1000,
  requiredMessage: 'Write a note for the shop.',
});
const contractorIdSchema = z.object({ contractorId: idField });
const reviewNoteSchema = contractorIdSchema.extend({ note: noteField });

const shopSchema = z.object({
  id: z.uuid(),
  legalName: z.string().nullable(),
  licenseNo: z.string().nullable(),
  licenseExpiry: z.iso.date().nullable(),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  timeZone: z.string(),
  status: z.enum(CONTRACTOR_STATUSES),
  reviewNote: z.string().nullable(),
  suspensionCause: z.enum(SUSPENSION_CAUSES).nullable(),
  submittedAt: timestampSchema.nullable(),
  hasPaymentMethod: z.boolean(),
  licenseFile: fileReferenceSchema.nullable(),
  renewal: z.object({ licenseExpiry: z.iso.date(), file: fileReferenceSchema }).nullable(),
  renewalRejectionNote: z.string().nullable(),
  signature: z
    .object({
      signerName: z.string(),
      signedAt: timestampSchema,
      version: z.string(),
      file: fileReferenceSchema,
    })
    .nullable(),
});
export type Shop = z.infer<typeof shopSchema>;

const contractorSummarySchema = shopSchema
  .pick({ id: true, legalName: true, licenseNo: true, licenseExpiry: true, status: true })
  .extend({ ownerEmail: z.string().nullable(), hasRenewal: z.boolean() });
export type ContractorSummary = z.infer<typeof contractorSummarySchema>;

const agreementSchema = z.object({
  version: z.string(),
  sections: z.array(z.object({ heading: z.string(), text: z.string() })),
});
export type Agreement = z.infer<typeof agreementSchema>;

export const contractorRoutes = {
  getShop: {
    method: 'GET',
    path: '/shop',
    summary: "Read the caller's shop",
    access: 'member',
    input: emptySchema,
    output: shopSchema,
  },
  saveShopProfile: {
    method: 'PUT',
    path: '/shop/profile',
    summary: 'Save the business profile',
    access: 'owner',
    input: z.object({
      legalName: createTextField({
        maxLength: 120,
        requiredMessage: 'Enter the legal name on the license.',
      }),
      licenseNo: licenseNumberField,
      licenseExpiry: dateField,
      address: createTextField({ maxLength: 200, requiredMessage: 'Enter the business address.' }),
      phone: phoneField,
      timeZone: createTextField({ maxLength: 60, requiredMessage: 'Choose a time zone.' }),
    }),
    output: 'none',
  },
  uploadLicense: {
    method: 'POST',
    path: '/shop/license',
    summary: 'Upload the license during onboarding',
    access: 'owner',
    isUpload: true,
    input: emptySchema,
    output: 'none',
  },
  submitLicenseRenewal: {
    method: 'POST',
    path: '/shop/license-renewal',
    summary: 'Submit a renewed license for review',
    access: 'owner',
    isUpload: true,
    input: z.object({ licenseExpiry: dateField }),
    output: 'none',
  },
  getAgreement: {
    method: 'GET',
    path: '/agreement',
    summary: 'Read the current services agreement',
    access: 'user',
    input: emptySchema,
    output: agreementSchema,
  },
  signAgreement: {
    method: 'POST',
    path: '/shop/signature',
    summary: 'Sign the services agreement',
    access: 'owner',
    input: z.object({
      version: z.string(),
      signerName: createTextField({
        maxLength: 100,
        minLength: 2,
        requiredMessage: 'Type your full name.',
      }),
    }),
    output: 'none',
  },
  submitShop: {
    method: 'POST',
    path: '/shop/submission',
    summary: 'Submit the shop for review',
    access: 'owner',
    input: emptySchema,
    output: 'none',
  },
  downloadLicense: {
    method: 'GET',
    path: '/contractors/:contractorId/licenses/:fileId',
    summary: 'Download a license or its pending renewal',
    access: 'user',
    input: contractorIdSchema.extend({ fileId: idField }),
    output: 'file',
  },
  downloadAgreement: {
    method: 'GET',
    path: '/signatures/:signatureId/pdf',
    summary: 'Download a signed agreement',
    access: 'user',
    input: z.object({ signatureId: idField }),
    output: 'file',
  },
  listContractors: {
    method: 'GET',
    path: '/contractors',
    summary: 'List shops by status',
    access: 'admin',
    input: z.object({
      ...pageFields,
      status: z.enum(CONTRACTOR_STATUSES).optional(),
      search: searchField,
    }),
    output: createPageSchema(contractorSummarySchema),
  },
  countContractors: {
    method: 'GET',
    path: '/contractor-counts',
    summary: 'Count shops by status',
    access: 'admin',
    input: emptySchema,
    output: z.partialRecord(z.enum(CONTRACTOR_STATUSES), z.int()),
  },
  getContractor: {
    method: 'GET',
    path: '/contractors/:contractorId',
    summary: 'Read a shop for review',
    access: 'admin',
    input: contractorIdSchema,
    output: shopSchema.extend({
      ownerEmail: z.string().nullable(),
      otherLicenseHolders: z.array(shopSchema.pick({ id: true, legalName: true, status: true })),
      history: z.array(historyEntrySchema),
    }),
  },
  approveContractor: {
    method: 'POST',
    path: '/contractors/:contractorId/approval',
    summary: 'Approve a shop, or reinstate a suspended one',
    access: 'admin',
    input: contractorIdSchema,
    output: 'none',
  },
  requestContractorChanges: {
    method: 'POST',
    path: '/contractors/:contractorId/change-request',
    summary: 'Send a shop back with a note',
    access: 'admin',
    input: reviewNoteSchema,
    output: 'none',
  },
  suspendContractor: {
    method: 'POST',
    path: '/contractors/:contractorId/suspension',
    summary: 'Suspend a shop',
    access: 'admin',
    input: reviewNoteSchema,
    output: 'none',
  },
  approveLicenseRenewal: {
    method: 'POST',
    path: '/contractors/:contractorId/renewal-approval',
    summary: 'Approve the pending renewal, naming the expiry date that was reviewed',
    access: 'admin',
    input: contractorIdSchema.extend({ licenseExpiry: dateField }),
    output: 'none',
  },
  rejectLicenseRenewal: {
    method: 'POST',
    path: '/contractors/:contractorId/renewal-rejection',
    summary: 'Reject the pending renewal with a note',
    access: 'admin',
    input: reviewNoteSchema,
    output: 'none',
  },
} as const satisfies Record<string, Route>;
