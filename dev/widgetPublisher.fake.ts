import type { WidgetSnapshot } from '@/domain/widgetSnapshot';
import type { WidgetPublisher } from '@/services/widgetPublisher';

interface FakeWidgetPublisher extends WidgetPublisher {
  /** Oldest first. */
  publishedSnapshots: WidgetSnapshot[];
  shouldFail: boolean;
}

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  const publisher: FakeWidgetPublisher = {
    publishedSnapshots: [],
    shouldFail: false,
    async publishSnapshot(snapshot) {
      if (publisher.shouldFail) throw new Error('publishSnapshot failed: shouldFail is true');
      publisher.publishedSnapshots.push(snapshot);
    },
  };
  return publisher;
}
