import { createTextField, phoneField, routes } from '@wirehand/core';
import { expect, it } from 'vitest';

const { licenseNo: licenseNumberField } = routes.saveShopProfile.input.shape;

it.each(['987654', '#987654', 'C-10 987654', 'c10 # 987 654', '0987654'])(
  'normalizes the license number %j',
  (text) => {
    expect(licenseNumberField.parse(text)).toBe('987654');
  },
);

it.each(['', '123456789', 'B-12345'])('rejects the license number %j', (text) => {
  expect(licenseNumberField.safeParse(text).success).toBe(false);
});

it.each(['(415) 555-0134', '415.555.0134', '1 415 555 0134', '+14155550134'])(
  'normalizes the phone number %j',
  (text) => {
    expect(phoneField.parse(text)).toBe('+14155550134');
  },
);

it('composes decomposed accents', () => {
  expect(createTextField({ maxLength: 10 }).parse('Nguyễn'.normalize('NFD'))).toBe('Nguyễn');
});
