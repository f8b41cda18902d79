import type { Billing } from './Billing';
import type { Files } from './Files';
import type { Notifier } from './Notifier';
import type { Repo } from './Repo';
import type { WidgetHost } from './WidgetHost';

export interface DeviceLocale {
  tag: string;
  currency?: string;
}

export type Haptic = 'saved' | 'settled';

/** All that the app needs from the device. */
export interface Services {
  repo: Repo;
  notifier: Notifier;
  billing: Billing;
  widgetHost: WidgetHost;
  files: Files;
  locale(): DeviceLocale;
  /** The one clock. */
  now(): Date;
  /** May restart the app, so it is called only when nothing is being edited. */
  followZone(): void;
  newId(): string;
  haptic(kind: Haptic): void;
}
