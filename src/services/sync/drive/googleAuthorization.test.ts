import { createGoogleAuthorization, type GoogleAuthorizationModule } from './googleAuthorization';

function createFakeModule(overrides: Partial<GoogleAuthorizationModule> = {}) {
  return {
    getAccessToken: jest.fn(async () => 'token'),
    requestConsent: jest.fn(async () => true),
    clearAccessToken: jest.fn(async () => {}),
    ...overrides,
  };
}

function createRejection(code: string) {
  return () => Promise.reject(Object.assign(new Error('Native call failed'), { code }));
}

describe('getAccessToken', () => {
  it('returns the token of an earlier grant', async () => {
    expect(await createGoogleAuthorization(createFakeModule()).getAccessToken()).toBe('token');
  });

  it('rejects with signedOut instead of prompting when there is no grant', async () => {
    const nativeModule = createFakeModule({ getAccessToken: async () => null });
    await expect(createGoogleAuthorization(nativeModule).getAccessToken()).rejects.toMatchObject({
      code: 'signedOut',
    });
    expect(nativeModule.requestConsent).not.toHaveBeenCalled();
  });

  it.each([
    ['offline', 'offline'],
    ['signedOut', 'signedOut'],
    ['failed', 'failed'],
    ['ERR_UNEXPECTED', 'failed'],
  ])('maps the native code %s to %s', async (nativeCode, expectedCode) => {
    const nativeModule = createFakeModule({ getAccessToken: createRejection(nativeCode) });
    await expect(createGoogleAuthorization(nativeModule).getAccessToken()).rejects.toMatchObject({
      name: 'CloudError',
      code: expectedCode,
    });
  });
});

describe('clearAccessToken', () => {
  it('passes the token to the native module', async () => {
    const nativeModule = createFakeModule();
    await createGoogleAuthorization(nativeModule).clearAccessToken('expired');
    expect(nativeModule.clearAccessToken).toHaveBeenCalledWith('expired');
  });
});

describe('connectAccount', () => {
  it('resolves true when the user consents', async () => {
    expect(await createGoogleAuthorization(createFakeModule()).connectAccount()).toBe(true);
  });

  it.each([
    ['closes without a result', async () => false],
    ['reports a cancellation', createRejection('cancelled')],
  ])('resolves false when the consent screen %s', async (_, requestConsent) => {
    const authorization = createGoogleAuthorization(createFakeModule({ requestConsent }));
    expect(await authorization.connectAccount()).toBe(false);
  });

  it('rejects with offline without a network', async () => {
    const nativeModule = createFakeModule({ requestConsent: createRejection('offline') });
    await expect(createGoogleAuthorization(nativeModule).connectAccount()).rejects.toMatchObject({
      name: 'CloudError',
      code: 'offline',
    });
  });
});
