import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Opens a bundled asset. A release build copies it out of the app package, with no request. */
export async function openAssetFile(assetId: number): Promise<File> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`assetId ${assetId} has no localUri`);
  return new File(localUri);
}
