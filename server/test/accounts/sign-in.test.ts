import { SignInCode } from '@wirehand/server/modules/accounts/sign-in-code.entity';
import { createUniqueEmail } from '@wirehand/test/fixtures/accounts';
import { startTestServer } from '@wirehand/test/test-server';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const PASSWORD = 'correct horse battery';
const INVALID_CODE_ERROR = {
  status: 400,
  fieldErrors: { code: 'This code no longer works. Send a new one.' },
};

let server;
let api;

beforeAll(async () => {
  server = await startTestServer();
  api = server.createClient();
});
afterAll(() => server.stop());

async function requestCode(email = createUniqueEmail()) {
  await api.call('requestSignInCode', { email });
  return { email, code: await server.inbox.readSignInCode(email) };
}

describe('emailed codes', () => {
  it('registers an unknown email as the owner of an onboarding shop', async () => {
    const { session } = await api.call('signInWithCode', await requestCode());

    expect(session).toMatchObject({ role: 'owner', contractor: { status: 'onboarding' } });
  });

  it('accepts an email and a code as people type them', async () => {
    const { email, code } = await requestCode();

    const { session } = await api.call('signInWithCode', {
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(session.email).toBe(email);
  });

  it('rejects a used code', async () => {
    const credentials = await requestCode();
    await api.call('signInWithCode', credentials);

    await expect(api.call('signInWithCode', credentials)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it('rejects an expired code', async () => {
    const credentials = await requestCode();
    await server.manager.update(SignInCode, credentials.email, {
      expiresAt: new Date(Date.now() - 1),
    });

    await expect(api.call('signInWithCode', credentials)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it('rejects the correct code after five failed attempts', async () => {
    const { email, code } = await requestCode();
    const incorrectCode = code === '000000' ? '000001' : '000000';
    await Promise.allSettled(
      Array.from({ length: 5 }, () => api.call('signInWithCode', { email, code: incorrectCode })),
    );

    await expect(api.call('signInWithCode', { email, code })).rejects.toMatchObject(
      INVALID_CODE_ERROR,
    );
  });

  it('shares the per-email request limit between instances', async () => {
    const secondInstance = await server.startInstance();
    const email = createUniqueEmail();
    for (let requestCount = 0; requestCount < 5; requestCount++) await requestCode(email);

    await expect(
      secondInstance.createClient().call('requestSignInCode', { email }),
    ).rejects.toMatchObject({ status: 429 });
  });
});

describe('passwords', () => {
  it('signs in with the password chosen at sign-up', async () => {
    const credentials = await requestCode();
    await api.call('signInWithCode', { ...credentials, newPassword: PASSWORD });

    const { session } = await api.call('signInWithPassword', {
      email: credentials.email,
      password: PASSWORD,
    });

    expect(session.email).toBe(credentials.email);
  });

  it('returns the same error for an incorrect password and an unknown email', async () => {
    const credentials = await requestCode();
    await api.call('signInWithCode', { ...credentials, newPassword: PASSWORD });
    const expectedError = { status: 400, message: "That email and password don't match." };

    for (const email of [credentials.email, createUniqueEmail()]) {
      await expect(
        api.call('signInWithPassword', { email, password: 'incorrect' }),
      ).rejects.toMatchObject(expectedError);
    }
  });

  it('revokes existing tokens on a password reset', async () => {
    const credentials = await requestCode();
    const { token } = await api.call('signInWithCode', credentials);

    await api.call('signInWithCode', {
      ...(await requestCode(credentials.email)),
      newPassword: PASSWORD,
    });

    await expect(server.createClient(token).call('getSession', {})).rejects.toMatchObject({
      status: 401,
    });
  });
});
