import { createBilling } from './device/billing';
import { deviceServices } from './device/deviceServices';
import type { Services } from './Services';

/** The release's services. Other builds swap this module in metro.config.js. */
export function createServices(): Services {
  return { ...deviceServices('paidmark'), billing: createBilling() };
}
