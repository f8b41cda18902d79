import { createBilling } from './device/billing';
import { deviceServices } from './device/deviceServices';
import { createWidgetHost } from './device/widgetHost';
import type { Services } from './Services';

const SPACE = 'paidmark';

/** The release's services. Other builds swap this module in metro.config.js. */
export function createServices(): Services {
  return { ...deviceServices(SPACE), widgetHost: createWidgetHost(SPACE), billing: createBilling() };
}
