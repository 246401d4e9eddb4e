import { expect } from '@playwright/test';
import { createImageFile } from '../support/fixtures/files.ts';

export const JOB_FORM_VALUES = {
  Title: 'Office rough-in',
  'Work details': 'Pull wire on the second floor.',
  'Start date': '2027-01-08',
  'End date': '2027-01-08',
  'Hourly rate': '$30',
};

export async function enterEmailedCode(app, server, email) {
  await app.expectTexts('Check your email');
  await app.fillFields({ Code: await server.inbox.readSignInCode(email) });
  await app.pressButtons('Verify code');
}

export async function signInByCode(app, server, email) {
  await app.fillFields({ Email: email });
  await app.pressButtons('Email me a code');
  await enterEmailedCode(app, server, email);
}

export async function completeOnboarding(app) {
  await app.fillFields({
    'Legal name': 'Nguyễn Electric',
    'License number': 'C-10 #987654',
    'License expiry': '2028-05-31',
    'Business address': '12 Oak St, Oakland, CA',
    Phone: '(415) 555-0134',
  });
  await app.selectChoice('Pacific');
  await app.pressButtons('Save and continue');
  await app.chooseFile(await createImageFile());
  await app.pressButtons('Continue');
  await expect(app.getButton('Scroll to the end to sign')).toBeDisabled();
  await app.page.getByRole('region', { name: 'Agreement text' }).press('End');
  await expect(app.getButton('Sign')).toBeEnabled();
  await app.fillFields({ 'Your full name': 'Linh Nguyễn' });
  await app.pressButtons('Sign', 'Add a card', /Visa 4242/, 'Submit for review');
  await app.expectTexts('Pending review');
}

export async function fillJobForm(app, overrides = {}) {
  await app.fillFields({ ...JOB_FORM_VALUES, ...overrides, Address: '1400 Folsom St' });
  await app.pressButtons('1400 Folsom St, San Francisco, CA 94103');
}
