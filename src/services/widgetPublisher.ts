import type { WidgetSnapshot } from '@/domain/widgetSnapshot';

export interface WidgetPublisher {
  /** Stores `snapshot` where the home screen widgets read it, and redraws them. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
