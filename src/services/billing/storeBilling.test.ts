import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeNetworkMonitor } from '../../../dev/networkMonitor.fake';
import * as nativeModules from '../../../modules/billing';
import { createStoreBilling } from './storeBilling';
import { buildPurchase, createFakePlayModule } from './testing/fakePlayModule';
import { buildTransaction, createFakeStoreKitModule, NOW } from './testing/fakeStoreKitModule';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { playLicenseKey: 'configured-key' } },
}));

const createBilling = () =>
  createStoreBilling({ networkMonitor: createFakeNetworkMonitor(), clock: createFakeClock(NOW) });

afterEach(() => jest.restoreAllMocks());

describe('createStoreBilling', () => {
  it('uses StoreKit when its module is linked', async () => {
    const { storeKit } = createFakeStoreKitModule();
    storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction('lifetime')]);
    jest.spyOn(nativeModules, 'findStoreKitModule').mockReturnValue(storeKit);
    expect((await createBilling().getEntitlement()).product).toBe('lifetime');
  });

  it("uses Play, with the app config's license key, when its module is linked", async () => {
    const purchase = buildPurchase('annual');
    const { play } = createFakePlayModule([purchase]);
    jest.spyOn(nativeModules, 'findPlayModule').mockReturnValue(play);
    await createBilling().getEntitlement();
    expect(play.verifySignature).toHaveBeenCalledWith(
      'configured-key',
      purchase.originalJson,
      purchase.signature,
    );
  });

  it('gives no answer when no module is linked', async () => {
    await expect(createBilling().getEntitlement()).rejects.toMatchObject({ code: 'notAllowed' });
  });
});
