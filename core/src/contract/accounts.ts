import { z } from 'zod';
import { MAX_RATE_CENTS } from '../limits.ts';
import { MANDATORY_EMAIL_CATEGORIES, NOTIFICATION_CATEGORIES } from '../notification-categories.ts';
import { CONTRACTOR_STATUSES, USER_ROLES } from '../statuses.ts';
import { emptySchema, timestampSchema } from './common.ts';
import { createCentsField, createTextField, emailField, phoneField } from './fields.ts';
import type { Route } from './route.ts';

export const CODE_RESEND_SECONDS = 60;
export const CODE_LIFETIME_MINUTES = 10;

const CODE_MESSAGE = 'Enter the 6-digit code from the email.';
const codeField = z
  .string(CODE_MESSAGE)
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, CODE_MESSAGE);

const passwordField = z
  .string('Enter a password.')
  .normalize('NFKC')
  .max(200, 'Use at most 200 characters.');
export const newPasswordField = passwordField.min(10, 'Use at least 10 characters.');

const linkField = createTextField({ maxLength: 500 })
  .overwrite((text) => (text.includes(':') ? text : `https://${text}`))
  .pipe(z.httpUrl('Enter a web address, like https://example.com.'));

const platformSettingsSchema = z.object({
  minimumRateCents: z.int(),
  safetyCourseUrl: z.string().nullable(),
  helpUrl: z.string().nullable(),
  supportEmail: z.string().nullable(),
  supportPhone: z.string().nullable(),
});

const sessionSchema = z.object({
  userId: z.uuid(),
  role: z.enum(USER_ROLES),
  email: z.string(),
  name: z.string().nullable(),
  hasPassword: z.boolean(),
  contractor: z
    .object({
      id: z.uuid(),
      legalName: z.string().nullable(),
      status: z.enum(CONTRACTOR_STATUSES),
      hasSignedAgreement: z.boolean(),
      hasPaymentMethod: z.boolean(),
      isPostingBlocked: z.boolean(),
    })
    .nullable(),
  platform: platformSettingsSchema,
  mapTiles: z.object({ urlTemplate: z.string(), attribution: z.string() }).nullable(),
  deletionRequestedAt: timestampSchema.nullable(),
  today: z.iso.date(),
  earliestJobStart: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;

const signInResultSchema = z.object({ token: z.string(), session: sessionSchema });
export type SignInResult = z.infer<typeof signInResultSchema>;

export const accountRoutes = {
  requestSignInCode: {
    method: 'POST',
    path: '/auth/codes',
    summary: 'Email a one-time code',
    access: 'public',
    input: z.object({ email: emailField }),
    output: 'none',
  },
  signInWithCode: {
    method: 'POST',
    path: '/auth/code-sign-in',
    summary: 'Sign in or sign up with an emailed code, optionally setting a new password',
    access: 'public',
    input: z.object({
      email: emailField,
      code: codeField,
      newPassword: newPasswordField.optional(),
    }),
    output: signInResultSchema,
  },
  signInWithPassword: {
    method: 'POST',
    path: '/auth/password-sign-in',
    summary: 'Sign in with a password',
    access: 'public',
    input: z.object({ email: emailField, password: passwordField.min(1, 'Enter your password.') }),
    output: signInResultSchema,
  },
  getSession: {
    method: 'GET',
    path: '/session',
    summary: 'Read the signed-in user, their shop and the platform settings',
    access: 'user',
    input: emptySchema,
    output: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token, or every token of the user',
    access: 'user',
    input: z.object({ isEverywhere: z.boolean().default(false) }),
    output: 'none',
  },
  updateUserName: {
    method: 'PUT',
    path: '/user/name',
    summary: "Change the user's name",
    access: 'user',
    input: z.object({
      name: createTextField({ maxLength: 100, requiredMessage: 'Enter your name.' }),
    }),
    output: 'none',
  },
  changePassword: {
    method: 'PUT',
    path: '/user/password',
    summary: "Set the password and revoke the user's other tokens",
    access: 'user',
    input: z.object({ currentPassword: passwordField.default(''), newPassword: newPasswordField }),
    output: 'none',
  },
  getEmailPreferences: {
    method: 'GET',
    path: '/user/email-preferences',
    summary: 'Read which notifications are not emailed',
    access: 'user',
    input: emptySchema,
    output: z.object({ mutedCategories: z.array(z.enum(NOTIFICATION_CATEGORIES)) }),
  },
  setEmailPreference: {
    method: 'PUT',
    path: '/user/email-preferences/:category',
    summary: 'Turn emails of one category on or off',
    access: 'user',
    input: z.object({
      category: z
        .enum(NOTIFICATION_CATEGORIES)
        .refine(
          (category) => !MANDATORY_EMAIL_CATEGORIES.includes(category),
          "These emails can't be turned off.",
        ),
      isEnabled: z.boolean(),
    }),
    output: 'none',
  },
  updatePlatformSettings: {
    method: 'PUT',
    path: '/platform-settings',
    summary: 'Change the platform settings',
    access: 'admin',
    input: z.object({
      minimumRateCents: createCentsField(500, MAX_RATE_CENTS),
      safetyCourseUrl: linkField.nullable(),
      helpUrl: linkField.nullable(),
      supportEmail: emailField.nullable(),
      supportPhone: phoneField.nullable(),
    }),
    output: 'none',
  },
} as const satisfies Record<string, Route>;
