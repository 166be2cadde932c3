import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { HashFunction } from '@/services/sync/syncStore';

/** Hashes outside the JavaScript thread, where SHA-256 is slow without a JIT. */
export const calculateNativeSha256: HashFunction = (text) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
