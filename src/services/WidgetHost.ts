import type { WidgetSnapshot } from '@/domain/widget/snapshot';

export interface WidgetHost {
  /** Stores the snapshot where the widgets read it, and redraws them. If it rejects, the old one stays. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
