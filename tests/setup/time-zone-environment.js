const { TestEnvironment } = require('jest-environment-node');

// Tests receive a copy of process.env, so TZ takes effect only when the environment sets it.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }

  async teardown() {
    process.env.TZ = 'UTC';
    await super.teardown();
  }
};
