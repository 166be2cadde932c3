import type { PlayModule } from '../../../../modules/billing';

export const ACKNOWLEDGE_RETRY_DELAYS_MS = [2_000, 10_000, 60_000];

interface PlayAcknowledger {
  /** Runs in the background, so that a failure never withholds a paid purchase. */
  acknowledgePurchase(purchaseToken: string): void;
}

/** Play refunds a purchase that is not acknowledged within three days. */
export function createPlayAcknowledger(play: PlayModule): PlayAcknowledger {
  const activeTokens = new Set<string>();

  async function attemptAcknowledgement(purchaseToken: string, retryCount: number): Promise<void> {
    try {
      await play.acknowledgePurchase(purchaseToken);
    } catch {
      const delayMs = ACKNOWLEDGE_RETRY_DELAYS_MS[retryCount];
      // After the last retry, the next query finds the purchase unacknowledged and starts again.
      if (delayMs === undefined) return;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      await attemptAcknowledgement(purchaseToken, retryCount + 1);
    }
  }

  return {
    acknowledgePurchase(purchaseToken) {
      if (activeTokens.has(purchaseToken)) return;
      activeTokens.add(purchaseToken);
      void attemptAcknowledgement(purchaseToken, 0).then(() => activeTokens.delete(purchaseToken));
    },
  };
}
