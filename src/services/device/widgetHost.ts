import type { WidgetHost } from '../WidgetHost';
import { storeSnapshot } from './storedSnapshot';

/** A browser has no home screen, so it only keeps the snapshot. Each phone has its own file beside this one. */
export function createWidgetHost(space: string): WidgetHost {
  return { publish: (snapshot) => storeSnapshot(space, snapshot) };
}
