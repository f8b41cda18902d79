const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, which the clock does not read. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => void (process.env.TZ = zone);
    this.global.setTimeZone('America/New_York');
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') this.global.setTimeZone('America/New_York');
  }
};
