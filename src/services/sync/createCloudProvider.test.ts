import { Platform } from 'react-native';

import { createCloudProvider } from './createCloudProvider';

describe('createCloudProvider', () => {
  it("returns the platform's own cloud", () => {
    const expectedName = Platform.select({ ios: 'icloud', android: 'googleDrive' });
    expect(createCloudProvider().name).toBe(expectedName);
  });

  it('rejects with failed on use when the native module is absent', async () => {
    await expect(createCloudProvider().blobStore.getAccount()).rejects.toMatchObject({
      name: 'CloudError',
      code: 'failed',
      message: expect.stringContaining('is not linked'),
    });
  });
});
