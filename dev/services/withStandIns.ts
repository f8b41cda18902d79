import { deviceServices } from '@/services/device/deviceServices';
import { storeSnapshot } from '@/services/device/storedSnapshot';
import type { Services } from '@/services/Services';
import { createStandInBilling } from './standInBilling';

/** The real services, but for the two that a browser and Expo Go lack: an app store and a home screen. */
export function withStandIns(space: string): Services {
  return {
    ...deviceServices(space),
    billing: createStandInBilling(),
    widgetHost: { publish: (snapshot) => storeSnapshot(space, snapshot) },
  };
}
