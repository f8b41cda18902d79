const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const SERVICES = {
  release: 'src/services/createServices',
  dev: 'dev/services/dev',
  demo: 'dev/services/demo',
  bench: 'dev/services/bench',
  e2e: 'test/e2e/support/services',
};

const setting = process.env.PAIDMARK_SERVICES ?? 'release';
if (!(setting in SERVICES)) {
  throw new Error(`PAIDMARK_SERVICES must be one of: ${Object.keys(SERVICES).join(', ')}`);
}

const config = getDefaultConfig(__dirname);
config.cacheVersion = `services-${setting}`;
// Metro keeps one core free, which on two cores doubles the time of a build.
config.maxWorkers = Math.max(config.maxWorkers, 2);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === '@/services/createServices' ? path.join(__dirname, SERVICES[setting]) : name,
    platform,
  );

module.exports = config;
