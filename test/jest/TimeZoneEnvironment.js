const { TestEnvironment } = require('jest-environment-node');

const HOST_TIME_ZONE = process.env.TZ;

function setProcessTimeZone(timeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

/**
 * Node changes zone when `process.env.TZ` is assigned, but a test sees only a copy of
 * `process.env`. An environment runs outside that sandbox, so it can assign the real one.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setProcessTimeZone(HOST_TIME_ZONE);
  }
};
